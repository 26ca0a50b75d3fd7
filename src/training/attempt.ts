import type { Tenths } from './rating';

export type AttemptResult = 'solved' | 'failed' | 'abandoned';

/** What is stored of one go at a puzzle. Statuses, ratings, times and scores are all derived from these. */
export interface Attempt {
  readonly id: string;
  readonly puzzleId: string;
  readonly startedAt: number;
  readonly activeMs: number;
  readonly result: AttemptResult;
  /** True only for a solve that took a hint. */
  readonly hinted: boolean;
  readonly rated: boolean;
  readonly ratingDelta: Tenths;
  /** Undefined in practice. */
  readonly testId: string | undefined;
}
