import type { Catalogue } from '../../src/catalogue/catalogue';
import type { Puzzle } from '../../src/catalogue/puzzle';
import type { ResultKind } from '../../src/training/attempt';
import { type Player, restorePlayer, withoutHistory } from '../../src/training/player';
import { newProfile } from '../../src/training/profile';
import { openAttempt, scoreAttempt } from '../../src/training/scoring';

export const PRACTICE = { rated: true, hints: true };

export function fakePlayer(catalogue: Catalogue, referenceElo = 1500): Player {
  return restorePlayer(
    withoutHistory(newProfile({ id: 'ana', name: 'Ana', referenceElo }, [], 0)),
    catalogue,
  );
}

/** The player after one attempt at each of the puzzles. */
export function afterPlaying(
  player: Player,
  result: ResultKind,
  puzzles: readonly Puzzle[],
  { startedAt = 0, activeMs = 10_000, hinted = false } = {},
): Player {
  return puzzles.reduce((before, puzzle) => {
    const open = openAttempt(before, { id: 'attempt', problem: puzzle, startedAt }, PRACTICE);
    return scoreAttempt(before, open, { result, activeMs, hinted }, startedAt + activeMs).player;
  }, player);
}
