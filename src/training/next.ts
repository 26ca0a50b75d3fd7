import { type Puzzle, THEMES, themesAt } from '../catalogue/puzzle';
import type { Tag } from '../chess/patterns/tags';
import { distanceFromRating, type Group, nearest, nearestInGroup } from './nearest';
import type { Player } from './player';
import type { PracticeSource } from './practiceSource';
import { dueReviews, type Progress, progressOn, statusOf } from './progress';
import { isUnseen, isUnsolved, type PuzzleProgress } from './puzzleProgress';

/** A theme takes its turn while its best puzzle is at most this much further off than the best of all. */
const THEME_MIX_POINTS = 100;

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
function nextMistake(
  progress: Progress,
  mistakes: readonly PuzzleProgress[],
  after?: Puzzle,
): Puzzle | undefined {
  const turn = (after && progressOn(progress, after)?.mistakeTurn) ?? 0;
  const older = mistakes.filter((mistake) => mistake.mistakeTurn < turn);
  const ahead = older.length > 0 ? older : mistakes;
  if (ahead.length === 0) return undefined;
  return ahead.reduce((newest, mistake) => (mistake.mistakeTurn > newest.mistakeTurn ? mistake : newest))
    .puzzle;
}

function nextAtRating({ profile: { level }, progress }: Player, after?: Puzzle): Puzzle | undefined {
  const bestOfEachTheme = themesAt(level).flatMap((theme) => {
    const around = nearestInGroup(progress, { level, theme }, isUnseen, 3);
    const others = around.filter((puzzle) => puzzle.id !== after?.id);
    return nearest(progress, others) ?? [];
  });
  const best = nearest(progress, bestOfEachTheme);
  if (!best || !after) return best;
  const reach = distanceFromRating(progress, best) + THEME_MIX_POINTS;
  const close = bestOfEachTheme.filter((puzzle) => distanceFromRating(progress, puzzle) <= reach);
  return close.find((puzzle) => THEMES.indexOf(puzzle.theme) > THEMES.indexOf(after.theme)) ?? close[0];
}

/** New puzzles of the player's level, then the pattern's mistakes, then new ones of any level. */
function nextWithPattern({ profile, progress }: Player, tag: Tag, after?: Puzzle): Puzzle | undefined {
  const fits = (puzzle: Puzzle): boolean => puzzle.tags?.includes(tag) === true && puzzle.id !== after?.id;
  const unseen = progress.catalogue.puzzles.filter((puzzle) => fits(puzzle) && !progressOn(progress, puzzle));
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
  const isOther = (entry: PuzzleProgress): boolean => entry.puzzle.id !== after?.id;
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
