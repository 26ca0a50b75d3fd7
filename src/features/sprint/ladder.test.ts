import { seededRandom } from '../../../test/fakes/seeded';
import { loadExercises } from '../../catalogue/exercises';
import { mateLength, menIn, solverOf } from '../../catalogue/puzzle';
import type { Attempt } from '../../training/attempt';
import { ladderOf } from './ladder';

test('runs rise from easy to hard in one colour, and twenty in a row repeat nothing', () => {
  const random = seededRandom(1);
  const results: Attempt[] = [];
  const sides = new Set<string>();
  for (let run = 0; run < 20; run++) {
    const ladder = ladderOf(loadExercises().all, results, random);
    const climb = ladder.slice(0, 50).map(({ difficulty }) => difficulty);
    expect(climb).toEqual(climb.toSorted((first, second) => first - second));
    expect([climb[0] < 800, climb[49] > 2100]).toEqual([true, true]);
    expect([new Set(ladder.map(solverOf)).size, new Set(ladder).size]).toEqual([1, ladder.length]);
    sides.add(solverOf(ladder[0]));
    results.push(...ladder.slice(0, 30).map(({ id }) => ({ puzzleId: id }) as Attempt));
  }
  expect([sides.size, new Set(results.map(({ puzzleId }) => puzzleId)).size]).toEqual([2, 600]);
});

test.each([1, 2, 3, 4])(
  'a beginner plays White, and starts on mates in 1 on thin boards (seed %i)',
  (seed) => {
    const ladder = ladderOf(loadExercises().all, [], seededRandom(seed), 'giveCheck');
    expect(new Set(ladder.map(solverOf))).toEqual(new Set(['white']));
    expect(ladder.slice(0, 20).filter((each) => mateLength(each) > 1 || menIn(each) > 12)).toEqual([]);
    expect(ladder[49].difficulty).toBeGreaterThan(2100);
  },
);
