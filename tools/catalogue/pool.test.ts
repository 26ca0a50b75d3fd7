import { scratchFiles } from '../../test/scratchFiles';
import { appendToPool, readPool } from './pool';

const FEN = '6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1';
const MINED = { fen: FEN, moves: ['g8h8', 'd1d8'] };
const ROW = `${FEN},g8h8 d1d8`;

const save = scratchFiles();

test('gives back what was added, with the id and rating of an imported puzzle', () => {
  const imported = { ...MINED, lichess: { id: 'a,"b"', rating: 1234 } };
  const path = save('pool.csv', '');
  appendToPool(path, [MINED]);
  appendToPool(path, [imported]);
  expect(readPool(path)).toEqual([MINED, imported]);
});

test('adds to a pool that an editor saved with a byte-order mark, CRLF and no last line break', () => {
  const path = save('pool.csv', `\uFEFF${ROW}\r\n${ROW}`);
  appendToPool(path, [MINED]);
  expect(readPool(path)).toEqual([MINED, MINED, MINED]);
});

test.each([
  [`${FEN},g8h8 d1e8`, 'line 3: Illegal move d1e8'],
  [FEN.slice(0, 12), 'line 3: Bad FEN'],
  [`${ROW},abcde,hard`, 'line 3: The rating is not a whole number'],
  [`"${ROW}`, 'line 3: Quote Not Closed'],
])('names the line of the row %s', (row, message) => {
  const path = save('pool.csv', `${ROW}\n\n${row}\n`);
  expect(() => readPool(path)).toThrow(`pool.csv, ${message}`);
});
