import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import { loadBundledCatalogue } from '../catalogue/bundled';
import { type Level, mateLength, menIn, type Puzzle, solverOf } from '../catalogue/puzzle';
import { bookmarksAfterOpening } from './bookmarks';
import { continuation, placeOnMap } from './continue';
import type { Player } from './player';
import { mapOf, type PracticeSource } from './practiceSource';

const catalogue = fakeCatalogue(4);
const matesInOne = catalogue.group('INT', 'M1');
const matesInTwo = catalogue.group('INT', 'M2');
const fresh = fakePlayer(catalogue, 1390);
const opening = (player: Player, puzzle: Puzzle, source = mapOf(puzzle)) => ({
  ...player,
  bookmarks: bookmarksAfterOpening(player, puzzle, source),
});
const atLevel = (player: Player, level: Level) => ({ ...player, profile: { ...player.profile, level } });
const offered = (player: Player) => continuation(player)?.puzzle;
const left = matesInTwo[1];
const opened = opening(fresh, left);

test('for a new player, Continue and the map agree on the puzzle nearest the rating', () => {
  expect(offered(fresh)).toMatchObject({ theme: 'M1', difficulty: 1400 });
  expect(placeOnMap(fresh, matesInOne[0])).toBe(offered(fresh));
  expect(offered(fakePlayer(catalogue, 2310))).toMatchObject({ theme: 'M2', difficulty: 2300 });
});

test('a beginner who only taps Continue starts as White, and stays on mates in 1 on thin boards', () => {
  let player = fakePlayer(loadBundledCatalogue(), 700);
  expect(placeOnMap(player, { level: 'INT', theme: 'M1' })).toBe(offered(player));
  const served = Array.from({ length: 15 }, () => {
    const { puzzle, source } = continuation(player)!;
    player = afterPlaying(opening(player, puzzle, source), 'failed', [puzzle]);
    return puzzle;
  });
  expect(served.slice(0, 3).map(solverOf)).toEqual(['white', 'white', 'white']);
  expect(served.filter((puzzle) => mateLength(puzzle) > 1 || menIn(puzzle) > 14)).toEqual([]);
});

test('an unfinished puzzle is reopened, even a repeat', () => {
  expect(offered(afterPlaying(opened, 'abandoned', [left]))).toBe(left);
  expect(offered(opening(afterPlaying(opened, 'failed', [left]), left))).toBe(left);
});

test.each(['solved', 'failed'] as const)('a %s puzzle is followed by the next unsolved one', (result) => {
  const player = afterPlaying(afterPlaying(opened, 'solved', [matesInTwo[2]]), result, [left]);
  expect(offered(player)).toBe(matesInTwo[3]);
});

test('a complete map or an unknown puzzle leads to the first unfinished map', () => {
  expect(offered(afterPlaying(opened, 'solved', [...matesInOne, ...matesInTwo]))?.theme).toBe('M3');
  expect(offered(opening(fresh, { ...left, id: 'gone' }))).toBe(matesInOne[2]);
  expect(offered(afterPlaying(opened, 'solved', catalogue.puzzles))).toBeUndefined();
});

test.each(['mistakes', 'review'] as const)('a detour through %s is offered only while unfinished', (kind) => {
  const away = opening(opened, matesInTwo[3], { kind });
  expect(continuation(away)).toEqual({ puzzle: matesInTwo[3], source: { kind } });
  expect(placeOnMap(away, left)).toBe(left);
  expect(continuation(afterPlaying(away, 'solved', [matesInTwo[3]]))).toEqual({
    puzzle: left,
    source: mapOf(left),
  });
});

test('each level keeps its own choice', () => {
  const [advanced] = catalogue.group('ADV', 'M3');
  const away = opening(atLevel(opened, 'ADV'), advanced);
  expect(offered(atLevel(opened, 'ADV'))).toBe(catalogue.group('ADV', 'M1')[0]);
  expect([offered(away), offered(atLevel(away, 'INT'))]).toEqual([advanced, left]);
});

test.each<PracticeSource>([{ kind: 'atMyRating' }, { kind: 'pattern', tag: 'backRankMate' }])(
  'Continue goes on with %j, which moves no map',
  (source) => {
    const player = afterPlaying(opening(opened, matesInTwo[3], source), 'solved', [matesInTwo[3]]);
    expect(continuation(player)?.source).toEqual(source);
    expect(placeOnMap(player, left)).toBe(left);
  },
);

test('each map keeps its own place, in one bookmark', () => {
  const player = [...matesInOne, left].reduce((before, puzzle) => opening(before, puzzle), fresh);
  const places = (['M1', 'M2', 'M3'] as const).map((theme) => placeOnMap(player, { level: 'INT', theme }));
  expect(places.map((puzzle) => puzzle?.indexInGroup)).toEqual([4, 2, 3]);
  expect(player.bookmarks).toHaveLength(2);
});
