import { millisecondsInDay } from 'date-fns/constants';

import type { Attempt } from './attempt';

const INTERVALS_IN_DAYS = [1, 3, 7, 21];

/** When a mistake that was later solved comes back. */
export interface Review {
  /** How many reviews it has passed. */
  readonly step: number;
  readonly dueAt: number;
}

function schedule(step: number, solve: Attempt): Review | undefined {
  if (step === INTERVALS_IN_DAYS.length) return undefined;
  return { step, dueAt: solve.startedAt + INTERVALS_IN_DAYS[step] * millisecondsInDay };
}

export function firstReview(solve: Attempt): Review | undefined {
  return schedule(0, solve);
}

export function isDue(review: Review | undefined, now: number): boolean {
  return review !== undefined && review.dueAt <= now;
}

/** An early solve changes nothing, and a hinted one repeats its interval. */
export function reviewAfter(review: Review | undefined, solve: Attempt): Review | undefined {
  if (!review || !isDue(review, solve.startedAt)) return review;
  return schedule(solve.hinted ? review.step : review.step + 1, solve);
}
