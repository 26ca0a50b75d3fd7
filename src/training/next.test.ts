import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import type { Puzzle } from '../catalogue/puzzle';
import type { AttemptResult } from './attempt';
import { nextPuzzle } from './next';
import type { PracticeSource } from './practiceSource';
import type { Player } from './player';

const catalogue = fakeCatalogue(4);
const [first, second, third, fourth] = catalogue.group('INT', 'M1');
const fresh = fakePlayer(catalogue);

/** The puzzles served to a player who ends each one alike and taps Next. */
function walk(
  start: Player,
  source: PracticeSource,
  result: AttemptResult,
  limit: number,
  now = 0,
): Puzzle[] {
  const served: Puzzle[] = [];
  for (let player = start; served.length < limit;) {
    const puzzle = nextPuzzle(player, source, now, served.at(-1));
    if (!puzzle) break;
    served.push(puzzle);
    player = afterPlaying(player, result, [puzzle], { startedAt: now });
  }
  return served;
}

test('in a group, Next skips solved puzzles, wraps round and never repeats the last one', () => {
  const source: PracticeSource = { kind: 'map', level: 'INT', theme: 'M1' };
  const player = afterPlaying(afterPlaying(fresh, 'failed', [second]), 'solved', [first, fourth]);

  expect(nextPuzzle(player, source, 0, third)).toBe(second);
  expect(walk(player, source, 'solved', 9)).toEqual([second, third]);
  expect(nextPuzzle(afterPlaying(player, 'solved', [third]), source, 0, second)).toBeUndefined();
});

test('in Mistakes, Next goes down the whole list whether they are solved or failed again', () => {
  const source: PracticeSource = { kind: 'mistakes' };
  const player = afterPlaying(fresh, 'failed', [first, second, third]);

  expect(walk(player, source, 'solved', 9)).toEqual([third, second, first]);
  expect(walk(player, source, 'failed', 5)).toEqual([third, second, first, third, second]);
  expect(nextPuzzle(afterPlaying(player, 'solved', [second]), source, 0, second)).toBe(first);
});

test('Review serves each due puzzle once', () => {
  const player = afterPlaying(afterPlaying(fresh, 'failed', [first, second]), 'solved', [second, first]);

  expect(walk(player, { kind: 'review' }, 'solved', 9)).toEqual([]);
  expect(walk(player, { kind: 'review' }, 'solved', 9, 86_400_000)).toEqual([second, first]);
});

test('At my rating mixes the themes near the rating, and ends with the last unseen puzzle of the level', () => {
  const served = walk(fakePlayer(catalogue, 1400), { kind: 'atMyRating' }, 'failed', 99);

  expect(served.slice(0, 5).map((puzzle) => [puzzle.theme, puzzle.difficulty])).toEqual(
    ['M1', 'M2', 'M3', 'M4', 'M5P'].map((theme) => [theme, 1400]),
  );
  expect(new Set(served)).toEqual(new Set(catalogue.puzzles.filter((puzzle) => puzzle.level === 'INT')));
  expect(served).toHaveLength(20);
});

test('a pattern drill serves new puzzles of the level, then its mistakes, then other levels', () => {
  const player = afterPlaying(fresh, 'failed', [first, second]);
  const served = walk(player, { kind: 'pattern', tag: 'smotheredMate' }, 'solved', 99);

  expect(served.map((puzzle) => puzzle.level[0]).join('')).toBe('IIIIIAAAAAHHHH');
  expect(served[4]).toBe(second);
  expect(served.every((puzzle) => puzzle.tags?.includes('smotheredMate'))).toBe(true);
});
