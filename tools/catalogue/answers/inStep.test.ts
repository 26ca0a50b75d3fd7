import { loadBundledAnswers } from '../../../src/catalogue/bundledAnswers';
import { mateLength } from '../../../src/catalogue/puzzle';
import { isRecordOf } from './answersFile';
import { bundledProblems } from './problems';

test('the answers are those of the puzzles and exercises as they stand; if not, run "catalogue answer"', () => {
  const records = loadBundledAnswers();
  const problems = bundledProblems();
  const unanswered = problems.filter(
    (problem) =>
      !isRecordOf(records[problem.id], problem) ||
      records[problem.id].split(' ').length !== 1 + mateLength(problem),
  );
  expect(unanswered.map(({ id }) => id)).toEqual([]);
  expect(Object.keys(records).length).toBe(problems.length);
});
