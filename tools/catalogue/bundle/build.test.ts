import { readFileSync } from 'node:fs';
import { scratchFiles } from '../../../test/scratchFiles';
import { numbered, rebuildBundle } from './build';

const fen = '6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1';
const moves = ['g8h8', 'd1d8'];
const POOL_ROW = `${fen},${moves.join(' ')}\n`;
const save = scratchFiles();

test.each([
  ['the pool is too small', POOL_ROW, '[]', 'M2 HIGH has 0 puzzles'],
  ['the pool is malformed', `${POOL_ROW}nonsense\n`, '[]', 'pool.csv, line 2: Bad FEN'],
  ['one of its puzzles is malformed', POOL_ROW, '[\n{"id":"old"}\n]', 'old (line 2): malformed fen'],
])('the bundle is left untouched when %s', (_, rows, records, message) => {
  const bundle = save('bundle.json', records);
  expect(() => rebuildBundle(save('pool.csv', rows), bundle)).toThrow(message);
  expect(readFileSync(bundle, 'utf8')).toBe(records);
});

test('an imported puzzle is numbered under its own id', () => {
  const imported = { fen, moves, difficulty: 1900, tags: [], lichess: { id: 'abcde', rating: 1900 } };
  expect(numbered([imported])).toEqual([
    { id: 'abcde', fen, moves, mateIn: 1, difficulty: 1900, theme: 'M1', level: 'ADV', indexInGroup: 1 },
  ]);
});
