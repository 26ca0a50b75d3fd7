import { type Theme, THEMES } from '../catalogue/puzzle';
import type { Tag } from '../chess/patterns/tags';
import type { Attempt } from './attempt';
import { type Day, dayOf, weekOf } from './days';
import { diagnose, type PatternDiagnosis } from './diagnosis';
import type { Player } from './player';
import type { Progress } from './progress';
import type { Tenths } from './rating';
import { recordOf } from './recordOf';

export interface RatingPoint {
  readonly at: number;
  readonly rating: Tenths;
}

/** Of first tries only. */
export interface Accuracy {
  readonly tried: number;
  readonly solved: number;
  /** From 0 to 1, and 0 when nothing was tried. */
  readonly accuracy: number;
}

export interface ThemeStatistics extends Accuracy {
  readonly theme: Theme;
  /** Of the first tries that solved the puzzle. */
  readonly medianMs: number | undefined;
}

export interface Statistics {
  /** All five, in order. */
  readonly themes: readonly ThemeStatistics[];
  readonly patterns: readonly PatternDiagnosis[];
  /** Undefined unless the results show a weakness. */
  readonly weakestPattern: Tag | undefined;
}

/** From the starting rating to the present one, evenly spaced by rated puzzle. `maxPoints` is 2 or more. */
export function ratingSeries(
  { profile, progress }: Pick<Player, 'profile' | 'progress'>,
  maxPoints: number,
): RatingPoint[] {
  const series = [{ at: profile.createdAt, rating: profile.startRating }];
  const steps = Math.min(maxPoints - 1, progress.rated.length);
  for (let step = 1; step <= steps; step++) {
    const { at, rating } = progress.rated[Math.round((step * progress.rated.length) / steps) - 1];
    series.push({ at, rating });
  }
  return series;
}

function median(values: readonly number[]): number | undefined {
  if (values.length === 0) return undefined;
  // A typed array sorts natively, with no comparison function for the interpreter to call.
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Only all is 100, and only none is 0. */
export function percentOf(part: number, whole: number): number {
  const percent = (100 * part) / whole;
  return Number.isInteger(percent) ? percent : Math.min(99, Math.max(1, Math.round(percent)));
}

function accuracyOf({ tried, solved }: Omit<Accuracy, 'accuracy'>): Accuracy {
  return { tried, solved, accuracy: tried === 0 ? 0 : solved / tried };
}

export function statisticsOf(progress: Progress): Statistics {
  const byTheme = recordOf(THEMES, () => ({ tried: 0, times: new Array<number>() }));
  for (const { puzzle, solved, activeMs } of progress.rated) {
    if (!puzzle) continue;
    byTheme[puzzle.theme].tried++;
    if (solved) byTheme[puzzle.theme].times.push(activeMs);
  }
  const themes = THEMES.map((theme) => {
    const { tried, times } = byTheme[theme];
    return { theme, ...accuracyOf({ tried, solved: times.length }), medianMs: median(times) };
  });
  const patterns = diagnose(progress);
  return { themes, patterns, weakestPattern: patterns.find(({ grade }) => grade === 'weak')?.tag };
}

/** From Monday to Sunday. */
export function resultsOfWeek(results: readonly Attempt[], day: Day): Attempt[] {
  const [monday] = weekOf(day);
  const nextMonday = dayOf(monday, 7);
  return results.filter(({ endedAt }) => endedAt >= monday && endedAt < nextMonday);
}
