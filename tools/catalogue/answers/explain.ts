import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { storedWrongMove } from '../../../src/catalogue/answers';
import type { Problem } from '../../../src/catalogue/puzzle';
import type { Verdict } from '../../../src/chess/coach/answer';
import { parseLine } from '../../../src/chess/line';
import { isCheckmate } from '../../../src/chess/rules';
import { formatUci } from '../../../src/chess/uci';
import { coachLocales } from '../../../src/features/coach/locales';
import { plainText } from '../../../src/features/coach/note';
import { wrongMoveNote } from '../../../src/features/coach/wrongMoveNote';
import { createTranslator } from '../../../src/i18n/translator';
import { messageOf } from '../errors';
import { bundledProblems } from './problems';

const UciMoves = v.union([
  v.array(v.string()),
  v.pipe(
    v.string(),
    v.transform((text) => text.trim().split(/\s+/)),
  ),
]);
const Question = v.object({ id: v.string(), played: UciMoves });

interface Explanation {
  readonly defence: string | null;
  readonly verdict: Exclude<Verdict, 'mated'> | null;
  readonly sentence: string;
}

const t = createTranslator('en', [coachLocales]).getFixedT(null, 'coach');

function explain({ id, fen, moves }: Problem, played: readonly string[]): Explanation {
  const solution = parseLine(fen, moves);
  const line = parseLine(fen, played);
  const step = line.findIndex(({ move }, index) => move !== solution[index].move);
  if (step !== line.length - 1 || step % 2 !== 1 || isCheckmate(line[step].after)) {
    throw new Error(
      "the moves must follow the solution, from the set-up move to one wrong move of the solver's",
    );
  }
  const refutation = storedWrongMove(id, line[step], solution.slice(step));
  if (!refutation) throw new Error(`${id} has no answers: run "catalogue answer"`);
  const { defence, verdict = null } = refutation;
  return {
    defence: defence ? formatUci(defence.move) : null,
    verdict: verdict === 'mated' ? 'loses' : verdict,
    sentence: plainText(wrongMoveNote(t, refutation).text),
  };
}

function located<Result>(place: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new Error(`${place}: ${messageOf(error)}`);
  }
}

/** Throws at the first entry that is not a wrong move of a bundled puzzle or exercise. */
export function explainFile(path: string): Explanation[] {
  const text = new TextDecoder().decode(readFileSync(path));
  const entries = located(path, () => v.parse(v.array(v.unknown()), JSON.parse(text)));
  const problems = new Map(bundledProblems().map((problem) => [problem.id, problem]));
  return entries.map((entry, index) =>
    located(`${path}, entry ${index + 1}`, () => {
      const { success, output } = v.safeParse(Question, entry);
      if (!success) throw new Error('it needs an "id", and UCI moves as "played"');
      const { id, played } = output;
      const problem = problems.get(id);
      if (!problem) throw new Error(`no puzzle or exercise has the id "${id}"`);
      return explain(problem, played);
    }),
  );
}
