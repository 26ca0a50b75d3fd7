import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Attempt } from './attempt';
import { isFinished, type Runs, runsOf } from './runs';

/** A local calendar day, named by the moment that began it. */
export type Day = number;

export const RESULTS_FOR_A_DAY = 5;

export function dayOf(moment: number, daysLater = 0): Day {
  // Hours past 23 roll over by the local calendar, so a day on which the clocks change is still one day.
  return new Date(moment).setHours(24 * daysLater, 0, 0, 0);
}

/** The name under which a day is stored, since it is the same in every time zone. */
export const dateOf = (day: Day): string => lightFormat(day, 'yyyy-MM-dd');

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const monday = startOfISOWeek(day).getTime();
  return Array.from({ length: 7 }, (_, daysLater) => dayOf(monday, daysLater));
}

export interface Activity {
  readonly today: Day;
  /** How many results ended on each day that has any. */
  readonly played: ReadonlyMap<Day, number>;
  /** The dates whose training was played to its end. */
  readonly finished: ReadonlySet<string>;
}

/** It holds only for as long as `today` does: in another time zone every day begins at another moment. */
export function activityOf(
  { results, runs }: { results: readonly Attempt[]; runs: Runs },
  today: Day,
): Activity {
  const played = new Map<Day, number>();
  // Results come in runs of one day, so the calendar is asked once a run.
  for (let index = 0; index < results.length;) {
    const day = dayOf(results[index].endedAt);
    const nextDay = dayOf(day, 1);
    const first = index++;
    while (index < results.length && results[index].endedAt >= day && results[index].endedAt < nextDay)
      index++;
    played.set(day, (played.get(day) ?? 0) + index - first);
  }
  const finished = runsOf(runs, 'today').filter(isFinished);
  return { today, played, finished: new Set(finished.map(({ plan }) => plan.date)) };
}

/** A finished training counts for its own date, though midnight or a journey has split its results. */
export const dayCounts = ({ played, finished }: Activity, day: Day): boolean =>
  (played.get(day) ?? 0) >= RESULTS_FOR_A_DAY || finished.has(dateOf(day));

function rowEndingOn(activity: Activity, last: Day): number {
  let length = 0;
  while (dayCounts(activity, dayOf(last, -length))) length++;
  return length;
}

/** Today breaks no row until it is over. */
export function daysInARow(activity: Activity): number {
  const { today } = activity;
  return rowEndingOn(activity, dayCounts(activity, today) ? today : dayOf(today, -1));
}

export function mostDaysInARow(activity: Activity): number {
  const lastDays = Array.from(activity.played.keys()).filter((day) => !dayCounts(activity, dayOf(day, 1)));
  return Math.max(0, ...lastDays.map((day) => rowEndingOn(activity, day)));
}
