import { overlookedBy } from '../../catalogue/answers';
import type { Catalogue } from '../../catalogue/catalogue';
import { findProblem } from '../../catalogue/findProblem';
import type { Oversight } from '../../chess/coach/oversight';
import type { Sliced } from '../../chess/coach/slices';
import type { Attempt } from '../../training/attempt';
import type { LessonId } from '../learn/course/course';

const WRONG_MOVES_COUNTED = 60;

export const LESSON_AGAINST: Readonly<Record<Oversight, LessonId>> = {
  escape: 'closeTheDoor',
  capture: 'defenders',
  block: 'blockCheck',
  noThreat: 'checkThenMate',
  parry: 'quietMove',
  counterattack: 'checkThenMate',
  stalemate: 'avoidStalemate',
};

export interface Overlooked {
  readonly oversight: Oversight;
  /** Newest first. */
  readonly attempts: readonly Attempt[];
}

/** The latest wrong moves by what they overlooked, the commonest kind first. */
export function* sortWrongMoves(results: readonly Attempt[], catalogue: Catalogue): Sliced<Overlooked[]> {
  const byKind = new Map<Oversight, Attempt[]>();
  for (let index = results.length - 1, counted = 0; index >= 0 && counted < WRONG_MOVES_COUNTED; index--) {
    const { puzzleId, wrongMove } = results[index];
    const problem = wrongMove && findProblem(catalogue, puzzleId);
    if (!problem) continue;
    yield;
    const oversight = overlookedBy(problem, wrongMove.step, wrongMove.uci);
    if (!oversight) continue;
    byKind.set(oversight, [...(byKind.get(oversight) ?? []), results[index]]);
    counted++;
  }
  return Array.from(byKind, ([oversight, attempts]) => ({ oversight, attempts })).sort(
    (one, other) => other.attempts.length - one.attempts.length,
  );
}
