import { type Puzzle, themesAt } from '../catalogue/puzzle';
import { type Bookmark, withoutDetour } from './bookmarks';
import { type Group, isBeginner, nearestUnsolved } from './nearest';
import { nextAtRating, nextPuzzle, nextUnsolved } from './next';
import type { Player } from './player';
import { mapOf, type PracticeSource } from './practiceSource';
import { resultsOn } from './progress';

export interface Continuation {
  readonly puzzle: Puzzle;
  readonly source: PracticeSource;
}

function leftUnfinished({ progress }: Player, bookmark: Bookmark): Continuation | undefined {
  const puzzle = progress.catalogue.find(bookmark.puzzleId);
  if (!puzzle || resultsOn(progress, puzzle) !== bookmark.results) return undefined;
  return { puzzle, source: bookmark.source };
}

/** The puzzle left there, else the next. A map's last unsolved puzzle follows itself. */
function goOnFrom(player: Player, bookmark: Bookmark): Continuation | undefined {
  const unfinished = leftUnfinished(player, bookmark);
  if (unfinished) return unfinished;
  const { source } = bookmark;
  const last = player.progress.catalogue.find(bookmark.puzzleId);
  if (!last) return undefined;
  // Only Review asks what day it is, and nobody goes on from a detour.
  const puzzle =
    source.kind === 'map' ? nextUnsolved(player.progress, source, last) : nextPuzzle(player, source, 0, last);
  return puzzle && { puzzle, source };
}

/** Only play from that map moves it. Undefined when the map is complete. */
export function placeOnMap(player: Player, group: Group): Puzzle | undefined {
  const bookmark = player.bookmarks.find(
    ({ source }) => source.kind === 'map' && source.level === group.level && source.theme === group.theme,
  );
  return (bookmark && goOnFrom(player, bookmark)?.puzzle) ?? nearestUnsolved(player.progress, group);
}

function firstUnfinishedMap(player: Player): Continuation | undefined {
  const { level } = player.profile;
  for (const theme of themesAt(level)) {
    const puzzle = placeOnMap(player, { level, theme });
    if (puzzle) return { puzzle, source: mapOf(puzzle) };
  }
  return undefined;
}

/** A map goes on by number, which would lead a beginner straight to full boards. */
function gentleStart(player: Player): Continuation | undefined {
  const puzzle = isBeginner(player.progress) ? nextAtRating(player) : undefined;
  return puzzle && { puzzle, source: { kind: 'atMyRating' } };
}

/** What Home's Continue opens. Undefined when the whole level is solved. */
export function continuation(player: Player): Continuation | undefined {
  const isAtLevel = (bookmark: Bookmark): boolean => bookmark.level === player.profile.level;
  const last = player.bookmarks.slice(0, 1).find(isAtLevel);
  const chosen = withoutDetour(player.bookmarks).find(isAtLevel);
  return (
    (last && leftUnfinished(player, last)) ??
    (chosen && goOnFrom(player, chosen)) ??
    gentleStart(player) ??
    firstUnfinishedMap(player)
  );
}
