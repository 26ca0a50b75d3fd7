import type { Puzzle } from '../catalogue/puzzle';
import type { Attempt } from './attempt';
import { firstReview, type Review, reviewAfter } from './review';

export type Status = 'unseen' | 'solved' | 'failed' | 'failedThenSolved';

/** Exists once a puzzle has been solved or failed, and from then on the puzzle is never rated. */
export interface PuzzleProgress {
  readonly puzzle: Puzzle;
  readonly status: Exclude<Status, 'unseen'>;
  /** How many times it was solved or failed. */
  readonly results: number;
  readonly bestMs: number | undefined;
  readonly lastAttemptAt: number;
  /** Its turn in entering Mistakes. Neither failing it again nor solving it changes that. */
  readonly mistakeTurn: number;
  readonly review: Review | undefined;
}

export const isUnseen = (status: Status): boolean => status === 'unseen';
export const isUnsolved = (status: Status): boolean => status === 'unseen' || status === 'failed';

export function afterFailure(
  puzzle: Puzzle,
  before: PuzzleProgress | undefined,
  attempt: Attempt,
  turn: number,
): PuzzleProgress {
  return {
    puzzle,
    status: 'failed',
    results: (before?.results ?? 0) + 1,
    bestMs: before?.bestMs,
    lastAttemptAt: attempt.endedAt,
    mistakeTurn: before?.status === 'failed' ? before.mistakeTurn : turn,
    review: undefined,
  };
}

export function afterSolve(
  puzzle: Puzzle,
  before: PuzzleProgress | undefined,
  attempt: Attempt,
): PuzzleProgress {
  return {
    puzzle,
    status: !before || before.status === 'solved' ? 'solved' : 'failedThenSolved',
    results: (before?.results ?? 0) + 1,
    bestMs: attempt.hinted ? before?.bestMs : Math.min(before?.bestMs ?? attempt.activeMs, attempt.activeMs),
    lastAttemptAt: attempt.endedAt,
    mistakeTurn: before?.mistakeTurn ?? 0,
    review: before?.status === 'failed' ? firstReview(attempt) : reviewAfter(before?.review, attempt),
  };
}
