import { formatFen, INITIAL_FEN, parseFen } from './fen';
import { formatSan } from './san';
import { parseUci } from './uci';

test.each([
  ['', /4 to 6 fields/],
  ['8/8/8/8/8/8/8 w - -', /7 ranks/],
  ['4k3/8/8/8/8/8/8/4K4 w - -', /rank 1 has 9 squares/],
  ['4k3/8/8/8/8/8/8/4X3 w - -', /"X" is not a piece/],
  ['8/8/8/8/8/8/8/4K3 w - -', /black has 0 kings/],
  ['4k3/8/8/8/8/NNNNNNNN/PPPPPPPP/4K3 w - -', /white has more than 16/],
  ['P3k3/8/8/8/8/8/8/4K3 w - -', /pawn stands on rank 8/],
  ['4k3/8/8/8/8/8/8/4K3 x - -', /side to move/],
  ['4k3/4R3/8/8/8/8/8/4K3 w - -', /just moved is in check/],
  ['4k3/8/8/8/8/8/8/4K3 w K -', /rook on h1/],
  ['4k3/8/8/8/8/8/8/4K3 w - e6', /en passant/],
  ['4k3/8/8/8/8/8/8/4K3 w - - x 1', /move counter/],
])('the FEN "%s" is refused with its cause', (fen, cause) => {
  expect(() => parseFen(fen)).toThrow(cause);
});

test('stray spaces and missing counters do not matter in a FEN', () => {
  expect(formatFen(parseFen(` ${INITIAL_FEN.replace(' 0 1', '').replace(' w', '\t w')}\n`))).toBe(
    INITIAL_FEN,
  );
});

test.each([
  ['Nf3', /like e2e4/],
  ['d4d5', /no piece on d4/],
  ['e8e7', /white's turn/],
  ['a7a8', /names no piece/],
  ['e1e2q', /not a promotion/],
  ['e1e3', /king cannot legally go to e3/],
])('the move %s is refused with its cause', (uci, cause) => {
  expect(() => parseUci(parseFen('4k3/P7/8/8/8/8/8/4K3 w - -'), uci)).toThrow(cause);
});

test.each([
  ['1k6/8/8/8/4Q2Q/8/8/K6Q w - -', 'h4e1', 'Qh4e1'],
  ['1k6/8/8/8/4Q2Q/8/8/K6Q w - -', 'h1e1', 'Q1e1'],
  ['1k6/8/8/8/4Q2Q/8/8/K6Q w - -', 'e4e1', 'Qee1'],
  ['4rkr1/4p1p1/p7/8/8/8/8/4K2R w K -', 'e1g1', 'O-O#'],
  ['7k/5K2/p7/8/8/8/8/4R3 w - -', 'e1h1', 'Rh1#'],
  ['6bk/7p/8/3Pp3/8/8/1B6/6K1 w - e6', 'd5e6', 'dxe6#'],
  ['6nb/5Ppk/6pp/p7/8/8/8/6K1 w - -', 'f7f8n', 'f8=N#'],
])('in %s, %s is %s', (fen, uci, san) => {
  const position = parseFen(fen);
  expect(formatSan(position, parseUci(position, uci))).toBe(san);
});
