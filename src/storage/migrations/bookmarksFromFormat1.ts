import * as v from 'valibot';

import type { Catalogue } from '../../catalogue/catalogue';
import type { Puzzle } from '../../catalogue/puzzle';
import { type Attempt, hasResult } from '../../training/attempt';
import type { Bookmark, Bookmarks } from '../../training/bookmarks';
import { continuation } from '../../training/continue';
import { type Player, restorePlayer, withoutHistory } from '../../training/player';
import { mapOf } from '../../training/practiceSource';
import type { Profile } from '../../training/profile';
import { resultsOn } from '../../training/progress';
import { integerWithin } from '../parseStored';

const LastOpened = v.object({ puzzleId: v.string(), results: integerWithin(0, Number.MAX_SAFE_INTEGER) });

/** The last puzzle opened in practice, and how many results it had then. */
export const OldBookmark = v.object({ last: v.nullable(LastOpened) });

const onItsMap = (puzzle: Puzzle, results: number): Bookmark => ({
  source: mapOf(puzzle),
  level: puzzle.level,
  puzzleId: puzzle.id,
  results,
});

/** Newest first: for each map but that of `except`, its last puzzle played outside a test. */
function lastPlayedOnMaps(attempts: readonly Attempt[], catalogue: Catalogue, except?: Puzzle): Bookmark[] {
  const groupOf = ({ level, theme }: Puzzle): unknown => catalogue.group(level, theme);
  const results = attempts.filter(hasResult);
  const placed = new Set([except && groupOf(except)]);
  const bookmarks: Bookmark[] = [];
  for (let index = results.length - 1; index >= 0; index--) {
    const puzzle = results[index].runId === undefined ? catalogue.find(results[index].puzzleId) : undefined;
    if (!puzzle || placed.has(groupOf(puzzle))) continue;
    placed.add(groupOf(puzzle));
    const earlier = results.slice(0, index).filter(({ puzzleId }) => puzzleId === puzzle.id);
    bookmarks.push(onItsMap(puzzle, earlier.length));
  }
  return bookmarks;
}

/** Where the old bookmark led nowhere, Continue opened a puzzle near the rating, whatever its map's place. */
function keepingContinue(player: Player, bookmarks: Bookmarks): Bookmarks {
  const puzzle = continuation(player)?.puzzle;
  if (!puzzle || puzzle === continuation({ ...player, bookmarks })?.puzzle) return bookmarks;
  const left = onItsMap(puzzle, resultsOn(player.progress, puzzle));
  return [{ ...left, source: { kind: 'atMyRating' } }, ...bookmarks];
}

export function bookmarksFromFormat1(
  last: v.InferOutput<typeof LastOpened> | null | undefined,
  profile: Profile | undefined,
  attempts: readonly Attempt[],
  catalogue: Catalogue,
): Bookmarks {
  const lastPuzzle = last ? catalogue.find(last.puzzleId) : undefined;
  const old = last && lastPuzzle ? [onItsMap(lastPuzzle, last.results)] : [];
  const bookmarks = [...old, ...lastPlayedOnMaps(attempts, catalogue, lastPuzzle)];
  if (!profile) return bookmarks;
  return keepingContinue(
    restorePlayer({ ...withoutHistory(profile), attempts, bookmarks: old }, catalogue),
    bookmarks,
  );
}
