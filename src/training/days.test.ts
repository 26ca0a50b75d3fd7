import type { Attempt } from './attempt';
import { activityOf, daysInARow, mostDaysInARow, weekOf } from './days';
import type { Runs } from './runs';

// The clocks change on 29 March 2026.
const march = (day: number, hour = 0) => new Date(2026, 2, day, hour).getTime();
const results = (count: number, endedAt: number) => new Array(count).fill({ endedAt }) as Attempt[];
const fullDays = (...days: number[]) => days.flatMap((day) => results(5, march(day, 23)));
const rowOn = (day: number, all: Attempt[], runs: Runs = []) =>
  daysInARow(activityOf({ results: all, runs }, march(day)));

test('a day counts with five results, in whatever order the clock gave them', () => {
  const four = [...results(3, march(10, 9)), ...fullDays(9), ...results(1, march(11) - 1)];
  expect(rowOn(11, [...four, ...results(1, march(11))])).toBe(0);
  expect(rowOn(11, [...four, ...results(1, march(10))])).toBe(2);
});

test("a day's training that runs past midnight counts for its day once it is finished", () => {
  const plan = {
    kind: 'today',
    date: '2026-03-10',
    id: 'run',
    createdAt: 0,
    puzzleIds: [...'abcde'],
  } as const;
  const rowWith = (afterMidnight: number) => {
    const answers = [...results(3, march(11) - 1), ...results(afterMidnight, march(11))];
    return rowOn(11, [...fullDays(8, 9), ...answers], [{ plan, answers, isClosed: false }]);
  };
  expect([rowWith(1), rowWith(2)]).toEqual([0, 3]);
});

test('a row lasts until a whole day is missed, and days in the future are not part of it', () => {
  const all = fullDays(6, 7, 8, 9, 28, 29, 30);
  expect([7, 9, 10, 11, 30].map((day) => rowOn(day, all))).toEqual([2, 4, 4, 0, 3]);
  expect([all, []].map((some) => mostDaysInARow(activityOf({ results: some, runs: [] }, march(30))))).toEqual(
    [4, 0],
  );
});

test('a week runs from Monday to Sunday', () => {
  expect(weekOf(march(29))).toEqual([23, 24, 25, 26, 27, 28, 29].map((day) => march(day)));
});
