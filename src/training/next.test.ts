import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import { loadBundledCatalogue } from '../catalogue/bundled';
import { mateLength, menIn, type Puzzle, THEMES } from '../catalogue/puzzle';
import type { ResultKind } from './attempt';
import { nextPuzzle } from './next';
import type { PracticeSource } from './practiceSource';
import type { Player } from './player';

const catalogue = fakeCatalogue(4);
const [first, second, third, fourth] = catalogue.group('INT', 'M1');
const fresh = fakePlayer(catalogue);

/** The puzzles served to a player who ends each one alike and taps Next. */
function walk(start: Player, source: PracticeSource, result: ResultKind, limit: number, now = 0): Puzzle[] {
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

describe('At my rating', () => {
  const real = loadBundledCatalogue();
  const source: PracticeSource = { kind: 'atMyRating' };

  test('ends with the last unseen puzzle of the level', () => {
    const served = walk(fakePlayer(catalogue, 1400), source, 'failed', 99);
    expect(new Set(served)).toEqual(new Set(catalogue.puzzles.filter((puzzle) => puzzle.level === 'INT')));
    expect(served).toHaveLength(20);
  });

  test('mixes the lengths without marching through them', () => {
    const themes = walk(fakePlayer(real, 1790), source, 'failed', 30).map(({ theme }) =>
      THEMES.indexOf(theme),
    );
    const steps = themes.filter((theme, index) => theme === (themes[index - 1] + 1) % THEMES.length);
    expect(new Set(themes).size).toBeGreaterThanOrEqual(4);
    expect(steps.length).toBeLessThan(12);
  });

  test.each([
    ['easier', 1300],
    ['even', 1500],
    ['harder', 1700],
  ] as const)('at the %s pace serves %i', (pace, difficulty) => {
    const player = fakePlayer(real, 1500);
    const served = nextPuzzle({ ...player, settings: { ...player.settings, pace } }, source, 0);
    expect(served?.difficulty).toBeCloseTo(difficulty, -1);
  });

  test('gives a beginner short mates on thin boards', () => {
    const served = walk(fakePlayer(real, 800), source, 'failed', 20);
    expect(new Set(served.map(mateLength))).toEqual(new Set([1]));
    expect(Math.max(...served.map(menIn))).toBeLessThanOrEqual(16);
  });
});

test('a pattern drill serves new puzzles of the level, then its mistakes, then other levels', () => {
  const player = afterPlaying(fresh, 'failed', [first, second]);
  const served = walk(player, { kind: 'pattern', tag: 'smotheredMate' }, 'solved', 99);

  expect(served.map((puzzle) => puzzle.level[0]).join('')).toBe('IIIIIAAAAAHHHH');
  expect(served[4]).toBe(second);
  expect(served.every((puzzle) => puzzle.tags?.includes('smotheredMate'))).toBe(true);
});
