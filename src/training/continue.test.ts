import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import type { Puzzle } from '../catalogue/puzzle';
import { bookmarkAt, continueInGroup, continuePuzzle } from './continue';
import type { Player } from './player';

const catalogue = fakeCatalogue(4);
const matesInOne = catalogue.group('INT', 'M1');
const matesInTwo = catalogue.group('INT', 'M2');
const fresh = fakePlayer(catalogue, 1390);
const opening = (player: Player, puzzle: Puzzle) => ({
  ...player,
  bookmark: bookmarkAt(player.progress, puzzle),
});
const opened = opening(fresh, matesInTwo[1]);

test('a new player continues with the mate in 1 nearest the rating', () => {
  expect(continuePuzzle(fresh)).toMatchObject({ theme: 'M1', difficulty: 1400 });
  expect(continuePuzzle(fakePlayer(catalogue, 2310))).toMatchObject({ theme: 'M2', difficulty: 2300 });
});

test('an unfinished puzzle is reopened, even a repeat', () => {
  expect(continuePuzzle(afterPlaying(opened, 'abandoned', [matesInTwo[1]]))).toBe(matesInTwo[1]);
  expect(continuePuzzle(opening(afterPlaying(opened, 'failed', [matesInTwo[1]]), matesInTwo[1]))).toBe(
    matesInTwo[1],
  );
});

test.each(['solved', 'failed'] as const)('a %s puzzle is followed by the next unsolved one', (result) => {
  const player = afterPlaying(afterPlaying(opened, 'solved', [matesInTwo[2]]), result, [matesInTwo[1]]);
  expect(continuePuzzle(player)).toBe(matesInTwo[3]);
});

test('a complete group, another level or an unknown puzzle leads to the first theme with one unsolved', () => {
  expect(continuePuzzle(afterPlaying(opened, 'solved', [...matesInOne, ...matesInTwo]))?.theme).toBe('M3');
  expect(continuePuzzle(opening(fresh, catalogue.group('ADV', 'M2')[0]))).toBe(matesInOne[2]);
  expect(continuePuzzle({ ...fresh, bookmark: { puzzleId: 'gone', results: 0 } })).toBe(matesInOne[2]);
  expect(continuePuzzle(afterPlaying(opened, 'solved', catalogue.puzzles))).toBeUndefined();
});

test('each map keeps its own place', () => {
  const player = opening(afterPlaying(fresh, 'solved', [matesInOne[2]]), matesInTwo[1]);
  const places = (['M1', 'M2', 'M3'] as const).map((theme) =>
    continueInGroup(player, { level: 'INT', theme }),
  );
  expect(places.map((puzzle) => puzzle?.indexInGroup)).toEqual([4, 2, 1]);
});
