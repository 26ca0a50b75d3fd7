import { type Puzzle, themesAt } from '../catalogue/puzzle';
import { type Group, nearestUnsolved } from './nearest';
import { nextUnsolved } from './next';
import type { Bookmark, Player } from './player';
import { type Progress, progressOn } from './progress';

export function bookmarkAt(progress: Progress, puzzle: Puzzle): Bookmark {
  return { puzzleId: puzzle.id, results: progressOn(progress, puzzle)?.results ?? 0 };
}

/** The last puzzle if it is unfinished, else the next unsolved one of its group. */
function resume({ bookmark, progress }: Player, within: (last: Puzzle) => boolean): Puzzle | undefined {
  const last = bookmark && progress.catalogue.find(bookmark.puzzleId);
  if (!last || !within(last)) return undefined;
  const unfinished = bookmarkAt(progress, last).results === bookmark.results;
  return unfinished ? last : nextUnsolved(progress, last, last);
}

/** What Home's Continue opens. Undefined when the whole level is solved. */
export function continuePuzzle(player: Player): Puzzle | undefined {
  const { level } = player.profile;
  let puzzle = resume(player, (last) => last.level === level);
  for (const theme of themesAt(level)) puzzle ??= nearestUnsolved(player.progress, { level, theme });
  return puzzle;
}

/** The player's place on a map: puzzle 1 in a group never played, undefined in a complete one. */
export function continueInGroup(player: Player, group: Group): Puzzle | undefined {
  const { level, theme } = group;
  return (
    resume(player, (last) => last.level === level && last.theme === theme) ??
    nextUnsolved(player.progress, group, player.progress.groups[level][theme].lastPlayed)
  );
}
