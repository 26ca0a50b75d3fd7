import { ATTEMPT_LOG } from './logs';
import { parseStored } from './schemas';

const ROW: unknown[] = ['attempt', 'puzzle', 1_000, 2_000, 1, -35, 'test'];
const read = (row: unknown) => parseStored(ATTEMPT_LOG.rows, JSON.stringify([row]));

test.each([0, 1, 2, 3])('a row with result code %i is written as it was read', (code) => {
  const row = ROW.with(4, code);
  expect(read(row)?.map(ATTEMPT_LOG.toRow)).toEqual([row]);
});

test.each([...ROW.keys()])('a row whose field %i has another type is refused', (field) => {
  expect(read(ROW.with(field, typeof ROW[field] === 'string' ? 1 : '1'))).toBeUndefined();
});

test('a row with an unknown result code or too few fields is refused', () => {
  expect([read(ROW.with(4, 4)), read(ROW.slice(0, 5)), read(null)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
