import { puzzlesWhere, seededPick } from '../../test/coach/deviations';
import { plainlyMates } from '../../test/coach/referees';
import { formatFen, INITIAL_FEN, parseFen } from './fen';
import { parseLine } from './line';
import { MateSearch } from './mateSearch';
import { legalMoves } from './rules';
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

test.each([
  ['an under-promotion', '6nb/5Ppk/6pp/p7/8/8/8/6K1 w - - 0 1'],
  ['en passant', '6bk/7p/3p4/3Pp3/8/8/1B6/6K1 w - e6 0 1'],
  ['castling', '8/8/8/8/8/8/7R/k3K2R w K - 0 1'],
  ['a double step', '8/8/6pp/7k/5K2/5N2/6P1/8 w - - 0 1'],
  ['a king move', '8/8/8/8/8/8/p7/k1K4R w - - 0 1'],
  ['a check that only a pinned piece could take', '6rk/6pp/8/8/5N2/8/8/6KR w - - 0 1'],
  ['a double check by two loose pieces', '3qkb2/3p1p2/8/8/4N3/8/8/r3R1K1 w - - 0 1'],
])('no short cut misses a mate by %s', (_, fen) => {
  expect(new MateSearch().canMate(parseFen(fen), 1)).toBe(true);
});

test('agrees with a plain search on positions around the puzzles', () => {
  const pick = seededPick(1);
  const puzzles = puzzlesWhere(() => true);
  const search = new MateSearch({ tableBits: 8 });
  const verdicts = new Set();
  for (let round = 0; round < 600; round++) {
    const { fen, moves } = pick(puzzles);
    const position = pick(parseLine(fen, moves)).before;
    for (let step = 0; step < 3 && legalMoves(position).length > 0; step++) {
      const length = round % 10 === 0 ? 3 : pick([1, 2]);
      const mates = plainlyMates(position, length);
      expect([formatFen(position), search.canMate(position, length)]).toEqual([formatFen(position), mates]);
      verdicts.add(`${length} ${mates}`);
      position.play(pick(legalMoves(position)));
    }
  }
  expect(verdicts.size).toBe(6);
});
