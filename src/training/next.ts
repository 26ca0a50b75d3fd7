import { LEVEL_BANDS, type Puzzle, type Theme, themesAt } from '../catalogue/puzzle';
import type { Tag } from '../chess/patterns/tags';
import type { Mistake } from './mistake';
import { distanceFromRating, type Group, nearest, withStatus } from './nearest';
import type { Player } from './player';
import type { PracticeSource } from './practiceSource';
import { dueReviews, mistakeOn, type Progress, statusOf } from './progress';
import { toPoints } from './rating';
import { isUnseen, isUnsolved } from './status';

/** A theme is in the draw while its best puzzle is at most this much further off than the best of all. */
const THEME_MIX_POINTS = 100;
/** A long mate takes longer, so it comes less often. */
const LOTS: Readonly<Record<Theme, number>> = { M1: 2, M2: 4, M3: 4, M4: 2, M5P: 1 };
/** Points above the rating: about three solves in four, one in two, and one in four. */
const PACE_OFFSETS = { easier: -200, even: 0, harder: 200 };

/** In map order, wrapping round, so `after` itself comes last. */
export function nextUnsolved(
  progress: Progress,
  { level, theme }: Group,
  after?: Puzzle,
): Puzzle | undefined {
  const puzzles = progress.catalogue.group(level, theme);
  const start = after?.indexInGroup ?? 0;
  return puzzles
    .slice(start)
    .concat(puzzles.slice(0, start))
    .find((puzzle) => isUnsolved(statusOf(progress, puzzle)));
}

/**
 * Goes by when each puzzle entered Mistakes. The list's own order won't do: failing again moves a puzzle to
 * its top, and Next would bounce between two hard ones.
 */
function nextMistake(progress: Progress, mistakes: readonly Mistake[], after?: Puzzle): Puzzle | undefined {
  const turn = (after && mistakeOn(progress, after)?.turn) ?? 0;
  const older = mistakes.filter((mistake) => mistake.turn < turn);
  const ahead = older.length > 0 ? older : mistakes;
  if (ahead.length === 0) return undefined;
  return ahead.reduce((newest, mistake) => (mistake.turn > newest.turn ? mistake : newest)).puzzle;
}

/** Not while even the hardest pace asks for less than the easiest puzzle. */
export const paceMatters = ({ rating }: Progress): boolean =>
  toPoints(rating) + PACE_OFFSETS.harder > LEVEL_BANDS.INT.from;

export function nextAtRating(
  { profile: { level }, progress, settings }: Player,
  after?: Puzzle,
): Puzzle | undefined {
  const offset = PACE_OFFSETS[settings.pace];
  const distanceOf = (puzzle: Puzzle): number => distanceFromRating(progress, puzzle, offset);
  const bestOfEachTheme = themesAt(level).flatMap((theme) => {
    const others = withStatus(progress, { level, theme }, isUnseen).filter(
      (puzzle) => puzzle.id !== after?.id,
    );
    return nearest(progress, others, offset) ?? [];
  });
  const best = nearest(progress, bestOfEachTheme, offset);
  if (!best || !after) return best;
  const lots = bestOfEachTheme
    .filter((puzzle) => distanceOf(puzzle) <= distanceOf(best) + THEME_MIX_POINTS)
    .flatMap((puzzle) => new Array<Puzzle>(LOTS[puzzle.theme]).fill(puzzle));
  // An id is a hash, so it serves as a die that Home's Continue and Next both read alike.
  return lots[parseInt(after.id, 36) % lots.length];
}

/** New puzzles of the player's level, then the pattern's mistakes, then new ones of any level. */
function nextWithPattern({ profile, progress }: Player, tag: Tag, after?: Puzzle): Puzzle | undefined {
  const fits = (puzzle: Puzzle): boolean => puzzle.tags?.includes(tag) === true && puzzle.id !== after?.id;
  const unseen = progress.catalogue.puzzles.filter(
    (puzzle) => fits(puzzle) && isUnseen(statusOf(progress, puzzle)),
  );
  const atLevel = unseen.filter((puzzle) => puzzle.level === profile.level);
  const mistakes = progress.mistakes.filter((mistake) => fits(mistake.puzzle));
  return nearest(progress, atLevel) ?? nextMistake(progress, mistakes, after) ?? nearest(progress, unseen);
}

/** The puzzle that follows `after` in a source, or its first without one. Undefined when no other is left. */
export function nextPuzzle(
  player: Player,
  source: PracticeSource,
  now: number,
  after?: Puzzle,
): Puzzle | undefined {
  const { progress } = player;
  const isOther = (entry: Mistake): boolean => entry.puzzle.id !== after?.id;
  switch (source.kind) {
    case 'map': {
      const next = nextUnsolved(progress, source, after);
      return next?.id === after?.id ? undefined : next;
    }
    case 'mistakes':
      return nextMistake(progress, progress.mistakes.filter(isOther), after);
    case 'review':
      return dueReviews(progress, now).find(isOther)?.puzzle;
    case 'atMyRating':
      return nextAtRating(player, after);
    case 'pattern':
      return nextWithPattern(player, source.tag, after);
  }
}
