import type { Attempt } from './attempt';
import { dayOf } from './days';

const GAPS_IN_DAYS = [1, 3, 7, 21];

/** When a mistake that was later solved comes back. */
export interface Review {
  /** How many reviews it has passed. */
  readonly step: number;
  /** A moment, since the day that holds it changes with the time zone. */
  readonly solvedAt: number;
}

function schedule(step: number, solve: Attempt): Review | undefined {
  return step === GAPS_IN_DAYS.length ? undefined : { step, solvedAt: solve.endedAt };
}

export function firstReview(solve: Attempt): Review | undefined {
  return schedule(0, solve);
}

/** A solve dated in the future, by a clock that was wrong, must not hide its review until then. */
export function isDueAt(now: number): (review: Review) => boolean {
  // The calendar is slow, so it is asked once for each gap, and only when that is needed.
  const restedBefore: number[] = [];
  return ({ step, solvedAt }) =>
    solvedAt > now
      ? solvedAt >= dayOf(now, 1)
      : solvedAt < (restedBefore[step] ??= dayOf(now, 1 - GAPS_IN_DAYS[step]));
}

/** An early solve changes nothing, and a hinted one repeats its gap. */
export function reviewAfter(review: Review | undefined, solve: Attempt): Review | undefined {
  if (!review || !isDueAt(solve.endedAt)(review)) return review;
  return schedule(solve.hinted ? review.step : review.step + 1, solve);
}
