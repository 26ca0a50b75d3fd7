import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sum } from 'simple-statistics';

import { RESULTS_FOR_A_DAY, type Day, dayOf } from '../src/training/days';

const SHARE_OF_DAYS_PLAYED = 0.55;
const EVENING = { from: 19 * millisecondsInHour, length: 4 * millisecondsInHour };
const BETWEEN_PUZZLES = 2 * millisecondsInMinute;

/** Oldest first: scattered days, a day off, and then `streak` in a row up to yesterday. */
export function playingDays(span: number, streak: number, now: number, random: () => number): Day[] {
  return Array.from({ length: span - 1 }, (_, index) => span - 1 - index)
    .filter((daysAgo) => daysAgo <= streak || (daysAgo > streak + 1 && random() < SHARE_OF_DAYS_PLAYED))
    .map((daysAgo) => dayOf(now, -daysAgo));
}

/** When each of `count` attempts begins, in sittings of uneven length. Those of the streak are long enough to count. */
export function eveningMoments(
  count: number,
  days: readonly Day[],
  streak: number,
  random: () => number,
): number[] {
  const least = days.map((_, index) => (index >= days.length - streak ? RESULTS_FOR_A_DAY + 2 : 0));
  const appetites = days.map(() => 0.1 + random() ** 2);
  const share = Math.max(0, count - sum(least)) / sum(appetites);
  const wishes = appetites.map((appetite, index) => least[index] + appetite * share);
  const doneBefore = (index: number): number => Math.round(sum(wishes.slice(0, index)));
  return days.flatMap((day, index) => {
    const length = doneBefore(index + 1) - doneBefore(index);
    const gap = Math.min(BETWEEN_PUZZLES, Math.floor(EVENING.length / length));
    return Array.from({ length }, (_, place) => day + EVENING.from + place * gap);
  });
}
