import type { Attempt } from './attempt';
import { activityOf, daysInARow, mostDaysInARow, weekOf } from './days';

// The clocks change on 8 March 2026 in America, and on 29 March in Europe.
const march = (day: number, hour = 0) => new Date(2026, 2, day, hour).getTime();
const results = (count: number, endedAt: number) => new Array(count).fill({ endedAt }) as Attempt[];
const fullDays = (...days: number[]) => days.flatMap((day) => results(5, march(day, 23)));

test('a day counts with five results, in whatever order the clock gave them', () => {
  const four = [...results(3, march(10, 9)), ...fullDays(9), ...results(1, march(11) - 1)];
  expect(daysInARow(activityOf([...four, ...results(1, march(11))]), march(11))).toBe(0);
  expect(daysInARow(activityOf([...four, ...results(1, march(10))]), march(11))).toBe(2);
});

test('a row lasts until a whole day is missed, and days in the future are not part of it', () => {
  const activity = activityOf(fullDays(6, 7, 8, 9, 28, 29, 30));
  expect([7, 9, 10, 11, 30].map((day) => daysInARow(activity, march(day)))).toEqual([2, 4, 4, 0, 3]);
  expect([mostDaysInARow(activity), mostDaysInARow(activityOf([]))]).toEqual([4, 0]);
});

test('a week runs from Monday to Sunday', () => {
  expect(weekOf(march(29))).toEqual([23, 24, 25, 26, 27, 28, 29].map((day) => march(day)));
});
