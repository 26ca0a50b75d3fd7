import type { Catalogue } from '../catalogue/catalogue';
import { type Level, LEVELS, type Puzzle, type Theme, THEMES } from '../catalogue/puzzle';
import type { Mistake } from './mistake';
import type { Tenths } from './rating';
import { recordOf } from './recordOf';
import { isDueAt } from './review';
import type { Status } from './status';

export interface Counts {
  readonly total: number;
  /** Includes those solved after a failure. */
  readonly solved: number;
  readonly failed: number;
  readonly unseen: number;
}

export interface RatedAttempt {
  /** Undefined when the catalogue no longer has it. */
  readonly puzzle: Puzzle | undefined;
  readonly solved: boolean;
  readonly activeMs: number;
  readonly at: number;
  /** The rating after it. */
  readonly rating: Tenths;
}

/** Each is indexed by a puzzle's place in the catalogue, so that a launch makes no object for a plain solve. */
interface ByPuzzle {
  /** Once it has a result, a puzzle is never rated. */
  readonly results: Readonly<Uint32Array>;
  /** Infinite until it is solved without a hint. */
  readonly bestMs: Readonly<Float64Array>;
  readonly mistake: readonly (Mistake | undefined)[];
}

interface GroupCounts {
  readonly seen: number;
  readonly failed: number;
}

/** Immutable: every result gives a new object, and leaves the old one as it was. */
export interface Progress {
  readonly catalogue: Catalogue;
  readonly startRating: Tenths;
  readonly rating: Tenths;
  /** How many times any puzzle was solved or failed. */
  readonly results: number;
  readonly byPuzzle: ByPuzzle;
  readonly groups: Readonly<Record<Level, Readonly<Record<Theme, GroupCounts>>>>;
  /** Those not solved since, newest failure first. */
  readonly mistakes: readonly Mistake[];
  /** Every puzzle with a review ahead of it, due or not, longest unplayed first. */
  readonly inReview: readonly Mistake[];
  /** Oldest first. */
  readonly rated: readonly RatedAttempt[];
}

export function emptyProgress(catalogue: Catalogue, rating: Tenths): Progress {
  const { length } = catalogue.puzzles;
  return {
    catalogue,
    startRating: rating,
    rating,
    results: 0,
    byPuzzle: {
      results: new Uint32Array(length),
      bestMs: new Float64Array(length).fill(Infinity),
      mistake: new Array<undefined>(length).fill(undefined),
    },
    groups: recordOf(LEVELS, () => recordOf(THEMES, () => ({ seen: 0, failed: 0 }))),
    mistakes: [],
    inReview: [],
    rated: [],
  };
}

export function resultsOn({ catalogue, byPuzzle }: Progress, puzzle: Puzzle): number {
  return byPuzzle.results[catalogue.placeOf(puzzle.id)] ?? 0;
}

export function bestMsOn({ catalogue, byPuzzle }: Progress, puzzle: Puzzle): number | undefined {
  const bestMs = byPuzzle.bestMs[catalogue.placeOf(puzzle.id)];
  return bestMs === Infinity ? undefined : bestMs;
}

export function mistakeOn({ catalogue, byPuzzle }: Progress, puzzle: Puzzle): Mistake | undefined {
  return byPuzzle.mistake[catalogue.placeOf(puzzle.id)];
}

export function statusOf({ catalogue, byPuzzle }: Progress, puzzle: Puzzle): Status {
  const place = catalogue.placeOf(puzzle.id);
  return byPuzzle.results[place] > 0 ? (byPuzzle.mistake[place]?.status ?? 'solved') : 'unseen';
}

/** Of one group, of one level, or of the whole catalogue. */
export function countsOf({ catalogue, groups }: Progress, level?: Level, theme?: Theme): Counts {
  let [total, seen, failed] = [0, 0, 0];
  for (const eachLevel of level ? [level] : LEVELS) {
    for (const eachTheme of theme ? [theme] : THEMES) {
      total += catalogue.group(eachLevel, eachTheme).length;
      seen += groups[eachLevel][eachTheme].seen;
      failed += groups[eachLevel][eachTheme].failed;
    }
  }
  return { total, solved: seen - failed, failed, unseen: total - seen };
}

export function dueReviews(progress: Progress, now: number): readonly Mistake[] {
  const isDue = isDueAt(now);
  return progress.inReview.filter(({ review }) => review && isDue(review));
}
