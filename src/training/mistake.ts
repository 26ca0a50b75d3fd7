import type { Puzzle } from '../catalogue/puzzle';
import type { Attempt } from './attempt';
import { firstReview, type Review, reviewAfter } from './review';

/** A puzzle that has been failed, whether or not it was solved since. */
export interface Mistake {
  readonly puzzle: Puzzle;
  readonly status: 'failed' | 'failedThenSolved';
  readonly lastFailedAt: number;
  /** Its turn in entering Mistakes. Neither failing it again nor solving it changes that. */
  readonly turn: number;
  readonly review: Review | undefined;
}

export function afterFailure(
  puzzle: Puzzle,
  before: Mistake | undefined,
  failure: Attempt,
  turn: number,
): Mistake {
  return {
    puzzle,
    status: 'failed',
    lastFailedAt: failure.endedAt,
    turn: before?.status === 'failed' ? before.turn : turn,
    review: undefined,
  };
}

export function afterSolve({ puzzle, status, lastFailedAt, turn, review }: Mistake, solve: Attempt): Mistake {
  return {
    puzzle,
    status: 'failedThenSolved',
    lastFailedAt,
    turn,
    review: status === 'failed' ? firstReview(solve) : reviewAfter(review, solve),
  };
}
