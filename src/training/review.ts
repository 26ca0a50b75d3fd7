import type { Attempt } from './attempt';
import { type Day, dayOf } from './days';

const GAPS_IN_DAYS = [1, 3, 7, 21];

/** When a mistake that was later solved comes back. */
export interface Review {
  /** How many reviews it has passed. */
  readonly step: number;
  readonly restsFrom: Day;
  readonly dueAt: Day;
}

function schedule(step: number, solve: Attempt): Review | undefined {
  if (step === GAPS_IN_DAYS.length) return undefined;
  return { step, restsFrom: dayOf(solve.endedAt), dueAt: dayOf(solve.endedAt, GAPS_IN_DAYS[step]) };
}

export function firstReview(solve: Attempt): Review | undefined {
  return schedule(0, solve);
}

/** A solve dated in the future, by a clock that was wrong, must not hide it until then. */
export function isDue(review: Review | undefined, now: number): boolean {
  return review !== undefined && (review.dueAt <= now || now < review.restsFrom);
}

/** An early solve changes nothing, and a hinted one repeats its gap. */
export function reviewAfter(review: Review | undefined, solve: Attempt): Review | undefined {
  if (!review || !isDue(review, solve.endedAt)) return review;
  return schedule(solve.hinted ? review.step : review.step + 1, solve);
}
