import * as v from 'valibot';

import { AttemptRows, rowOfAttempt } from './attemptRows';

const ROW: unknown[] = ['attempt', 'puzzle', 1_000, 2_000, 0, -35, 'run', 500, [3, 'e7e8q']];
const UNRATED = ROW.with(5, null);

test.each([
  [ROW],
  [ROW.with(6, null)],
  [ROW.slice(0, 8).with(7, -2_500)],
  [ROW.slice(0, 7)],
  ...[0, 1, 2, 3].map((code) => [UNRATED.slice(0, 6).with(4, code)]),
])('%j is written as it was read', (row) => {
  expect(v.parse(AttemptRows, [row]).map(rowOfAttempt)).toEqual([row]);
});

test('an attempt ends after its active and idle time', () => {
  expect(v.parse(AttemptRows, [ROW, ROW.slice(0, 6)])).toMatchObject([
    { endedAt: 3_500, runId: 'run', wrongMove: { step: 3, uci: 'e7e8q' } },
    { endedAt: 3_000, runId: undefined, wrongMove: undefined },
  ]);
});

test.each([...ROW.keys()])('a row whose field %i has another type is refused', (field) => {
  expect(v.is(AttemptRows, [ROW.with(field, typeof ROW[field] === 'string' ? 1 : '1')])).toBe(false);
});

test.each<[string, unknown]>([
  ['no fields', null],
  ['too few fields', ROW.slice(0, 5)],
  ['an unknown result', UNRATED.with(4, 4)],
  ['a start of 1e43', ROW.with(2, 1e43)],
  ['a start before 1970', ROW.with(2, -1)],
  ['an end of 1e43', ROW.with(7, 1e43)],
  ['a negative time', ROW.with(3, -1)],
  ['a time of 30 years', ROW.with(3, 1e12)],
  ['a gain of 1e9', ROW.with(4, 1).with(5, 1e9)],
  ['a loss of more than K', ROW.with(5, -201)],
  ['a loss of half a tenth', ROW.with(5, -0.5)],
  ['a gain for failing', ROW.with(5, 35)],
  ['a loss for solving', ROW.with(4, 1)],
  ['a rating for leaving', ROW.with(4, 2).with(5, 0)],
  ['a wrong move off the board', ROW.with(8, [3, 'e7e9'])],
])('a row with %s is refused', (_, row) => {
  expect(v.is(AttemptRows, [row])).toBe(false);
});
