import { useMemo, useState } from 'react';
import { parseFen } from '../../../chess/fen';
import { makePly, type Ply } from '../../../chess/line';
import type { Move } from '../../../chess/move';
import { type Answer, type Finding, type Goal, judge, type Question } from './judge';
import { triesIn } from './tries';

interface Effort {
  /** Whose effort it is: the next question starts afresh, on the same board. */
  readonly question: Question;
  readonly hints: number;
  /** Of the answer on show. */
  readonly finding?: Finding;
  readonly ply?: Ply;
}

interface OpenQuestion extends Effort {
  readonly tries: readonly Move[];
  give(answer: Answer): Finding;
  takeBack(): void;
  askHint(): void;
}

export function useQuestion(goal: Goal, fen: string): OpenQuestion {
  const question = useMemo(() => ({ goal, position: parseFen(fen) }), [goal, fen]);
  const tries = useMemo(() => triesIn(question.position), [question]);
  const [latest, setEffort] = useState<Effort>();
  const effort = latest?.question === question ? latest : { question, hints: 0 };
  const { hints } = effort;
  return {
    ...effort,
    tries,
    give(answer) {
      const finding = judge(question, answer);
      const ply = typeof answer === 'string' ? undefined : makePly(question.position, answer);
      setEffort({ question, hints, finding, ply });
      return finding;
    },
    takeBack: () => setEffort({ question, hints }),
    askHint: () => setEffort({ question, hints: hints + 1 }),
  };
}
