import { formatFen, INITIAL_FEN, parseFen } from './fen';
import { MateSearch } from './mateSearch';
import { formatSan } from './san';

function matingMoves(fen, moves, options?) {
  const position = parseFen(fen);
  return new MateSearch(options)
    .matingMoves(position, moves)
    .map((move) => formatSan(position, move))
    .sort();
}

test('finds every move that mates in time', () => {
  expect(matingMoves('1rb2r2/5pkP/3p4/q1n5/6P1/1BP2P2/P2Q4/1K1R2NR w - - 0 23', 2)).toEqual(['Qg5+', 'Qh6+']);
});

test('stalemate is no mate', () => {
  const found = matingMoves('7k/8/6K1/8/8/8/8/5Q2 w - - 0 1', 3);
  expect(found).toContain('Qf8#');
  expect(found).not.toContain('Qf7');
});

test('finds a mate by zugzwang, which checks alone miss', () => {
  const fen = 'kbK5/pp6/1P6/8/8/8/8/R7 w - - 0 1';
  expect(matingMoves(fen, 2)).toEqual(['Ra6']);
  expect(matingMoves(fen, 2, { checksOnly: true })).toEqual([]);
});

test('out of budget, it gives no answer and puts the position back', () => {
  const position = parseFen(INITIAL_FEN);
  const search = new MateSearch();
  expect(search.within(500, position, () => search.canMate(position, 5))).toBeUndefined();
  expect(formatFen(position)).toBe(INITIAL_FEN);
});
