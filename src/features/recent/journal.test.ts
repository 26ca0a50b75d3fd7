import { fakeCatalogue } from '../../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../../test/fakes/fakePlayer';
import { loadExercises } from '../../catalogue/exercises';
import { journalOf, resultsIn } from './journal';

const catalogue = fakeCatalogue(4);
const [one, two] = catalogue.puzzles;
const [exercise] = loadExercises().all;
const [solve] = afterPlaying(fakePlayer(catalogue), 'solved', [one]).results;
const results = (
  [
    [one.id, 4],
    [two.id, 6],
    ['giveCheck-1', 6],
    [exercise.id, 6],
    ['giveCheck-2', 6],
  ] as const
).map(([puzzleId, day], index) => ({
  ...solve,
  id: `${index}`,
  puzzleId,
  endedAt: new Date(2027, 0, day, index).getTime(),
}));

test('results are listed by day, newest first, with those that have no position summed up', () => {
  const lines = journalOf(results, 100, catalogue);
  expect(
    lines.map((line) =>
      line.kind === 'result' ? line.attempts[line.index].puzzleId : `${line.kind} of ${line.attempts.length}`,
    ),
  ).toEqual(['day of 4', 'tasks of 2', exercise.id, two.id, 'day of 1', one.id]);
  expect(new Set(lines.map(({ key }) => key)).size).toBe(lines.length);
});

test('it reads whole days, and no more of them than it must', () => {
  expect([1, 4, 5].map((count) => resultsIn(journalOf(results, count, catalogue)))).toEqual([4, 4, 5]);
});
