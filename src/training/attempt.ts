import type { Tenths } from './rating';

export type ResultKind = 'solved' | 'failed' | 'abandoned';

export interface WrongMove {
  /** The index, in the problem's `moves`, of the move that was missed. */
  readonly step: number;
  readonly uci: string;
}

/** What is stored of one go at a problem. Statuses, ratings, times and scores are all derived from these. */
export interface Attempt {
  readonly id: string;
  /** Or an exercise's id. */
  readonly puzzleId: string;
  readonly startedAt: number;
  /** A result belongs to this moment. */
  readonly endedAt: number;
  readonly activeMs: number;
  readonly result: ResultKind;
  /** True only for a solve that took a hint. */
  readonly hinted: boolean;
  readonly rated: boolean;
  readonly ratingDelta: Tenths;
  /** The run that it answers. */
  readonly runId: string | undefined;
  /** Undefined unless a move failed it. */
  readonly wrongMove: WrongMove | undefined;
}

export const hasResult = (attempt: Attempt): boolean => attempt.result !== 'abandoned';

export interface Tally {
  readonly solved: number;
  readonly activeMs: number;
  /** Undefined when none was rated. */
  readonly ratingDelta: Tenths | undefined;
}

export function tallyOf(attempts: readonly Attempt[]): Tally {
  const rated = attempts.filter((attempt) => attempt.rated);
  return {
    solved: attempts.filter((attempt) => attempt.result === 'solved').length,
    activeMs: attempts.reduce((sum, attempt) => sum + attempt.activeMs, 0),
    ratingDelta: rated.length > 0 ? rated.reduce((sum, attempt) => sum + attempt.ratingDelta, 0) : undefined,
  };
}
