import * as v from 'valibot';
import { LEVELS, type Puzzle } from '../catalogue/puzzle';
import type { Player } from './player';
import { isDetour, PracticeSource } from './practiceSource';
import { resultsOn } from './progress';

/** The puzzle last opened from a source. */
const Bookmark = v.object({
  source: PracticeSource,
  /** A map's own level; otherwise the player's at the time. */
  level: v.picklist(LEVELS),
  puzzleId: v.string(),
  /** How many results the puzzle had then. While it has no more, it is unfinished. */
  results: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});
export type Bookmark = v.InferOutput<typeof Bookmark>;

/** Newest first: one for each map, one for each level's last drill, and ahead of them at most one detour. */
export const Bookmarks = v.pipe(v.array(Bookmark), v.readonly());
export type Bookmarks = v.InferOutput<typeof Bookmarks>;

const slotOf = ({ source, level }: Bookmark): string =>
  source.kind === 'map' ? `${level} ${source.theme}` : level;

export function withoutDetour(bookmarks: Bookmarks): Bookmarks {
  return bookmarks.filter(({ source }) => !isDetour(source));
}

export function bookmarksAfterOpening(player: Player, puzzle: Puzzle, source: PracticeSource): Bookmarks {
  const { level } = source.kind === 'map' ? source : player.profile;
  const opened = { source, level, puzzleId: puzzle.id, results: resultsOn(player.progress, puzzle) };
  return [opened, ...withoutDetour(player.bookmarks)].filter(
    (bookmark) => bookmark === opened || isDetour(source) || slotOf(bookmark) !== slotOf(opened),
  );
}
