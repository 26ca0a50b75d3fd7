import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Attempt } from './attempt';

/** A local calendar day, named by the moment that began it. */
export type Day = number;

export const RESULTS_FOR_A_DAY = 5;

export function dayOf(moment: number, daysLater = 0): Day {
  return startOfDay(addDays(moment, daysLater)).getTime();
}

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const monday = startOfISOWeek(day).getTime();
  return Array.from({ length: 7 }, (_, daysLater) => dayOf(monday, daysLater));
}

/** How many results ended on each day that has any. */
export type Activity = ReadonlyMap<Day, number>;

export function activityOf(results: readonly Attempt[]): Activity {
  const activity = new Map<Day, number>();
  // Results come in runs of one day, so the calendar is asked once a run.
  for (let index = 0; index < results.length;) {
    const day = dayOf(results[index].endedAt);
    const nextDay = dayOf(day, 1);
    const first = index++;
    while (index < results.length && results[index].endedAt >= day && results[index].endedAt < nextDay)
      index++;
    activity.set(day, (activity.get(day) ?? 0) + index - first);
  }
  return activity;
}

export const dayCounts = (activity: Activity, day: Day): boolean =>
  (activity.get(day) ?? 0) >= RESULTS_FOR_A_DAY;

function rowEndingOn(activity: Activity, last: Day): number {
  let length = 0;
  while (dayCounts(activity, dayOf(last, -length))) length++;
  return length;
}

/** Today breaks no row until it is over. */
export function daysInARow(activity: Activity, today: Day): number {
  return rowEndingOn(activity, dayCounts(activity, today) ? today : dayOf(today, -1));
}

export function mostDaysInARow(activity: Activity): number {
  const lastDays = Array.from(activity.keys()).filter((day) => !dayCounts(activity, dayOf(day, 1)));
  return Math.max(0, ...lastDays.map((day) => rowEndingOn(activity, day)));
}
