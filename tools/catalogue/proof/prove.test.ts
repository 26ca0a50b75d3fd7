import { flawOf } from './prove';

const line = (fen, moves) => ({ fen, moves: moves.split(' ').filter(Boolean) });

const QUEENS = '8/1p3p1k/pb5p/8/P4Q2/3q4/7B/4R2K b - - 0 45';
const PASSED_PAWN = '5b2/1PR4p/k2P4/7r/K4B2/6P1/8/8 b - - 0 49';
const MATE_IN_3 = line('8/1p3p1k/pb5p/4Q3/P4p2/3q4/7B/4R2K w - - 1 45', 'h2g3 d3f3 h1h2 f3g3 h2h1 g3h3');

test.each([
  ['a mate in 3', MATE_IN_3],
  ['an underpromotion', line(PASSED_PAWN, 'h5h2 b7b8n a6b6 f4e3')],
  [
    'several mates on the last move',
    line('6k1/pp3ppp/4b3/2p5/2n1P3/1Pq2P2/P3BQ1P/2K4R w - - 0 28', 'c1b1 c4d2'),
  ],
  ['en passant', line('6bk/4p2p/8/3P4/8/8/1B6/6K1 b - - 0 1', 'e7e5 d5e6')],
  ['castling', line('4rkr1/p3p1p1/8/8/8/8/8/4K2R b K - 0 1', 'a7a6 e1g1')],
  ['a lead of 3 points', line('6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1', 'g8h8 d1d8')],
])('accepts %s', (_, puzzle) => {
  expect(flawOf(puzzle)).toBeUndefined();
});

test.each([
  [
    'a second solution at move 1: e5e1 also mates in 2',
    line('1Q6/1p6/8/p1b1q1kp/P7/1P3p1P/8/7K w - - 0 49', 'b8b7 e5a1 h1h2 c5d6'),
  ],
  [
    'a second solution at move 2: b8b5 also mates in 2',
    line('2R2b2/1P5p/k2P4/1r6/K4B2/6P1/8/8 b - - 2 50', 'a6b6 b7b8q b6a6 b8a8 a6b6 c8c6'),
  ],
  ['a faster mate: f4h6 mates in 2, not 3', line(QUEENS, 'h7h8 f4f6 h8g8 e1e8 g8h7 f6f7')],
  [
    'a weak defence after move 1: b5c5 holds out longer',
    line('5b2/2R4p/kP1P4/1r5P/K4B2/6P1/8/8 b - - 4 48', 'a6b6 f4e3 b6a6 c7a7'),
  ],
  [
    'a weak defence before move 2: h3h6 mates in 1, not 2',
    line('4qrk1/2RR2p1/6rp/1p6/pP1B4/P6Q/4P1BP/7K b - - 1 38', 'g6g2 d7g7 g8h8 g7g2 e8e5 h3h6'),
  ],
  ['unfair at move 1: f4e3 mates by checks', line(PASSED_PAWN, 'a6b6 b7b8q b6a6 c7a7')],
  ['unfair at move 2: b8d7 mates by checks', line(PASSED_PAWN, 'f8e7 b7b8n a6b6 f4e3 h5c5 e3c5')],
  ['unfair: the solver starts 4 points ahead', line('6k1/5ppp/8/8/8/8/6PP/3R2K1 b - - 0 1', 'g8h8 d1d8')],
  ['Illegal move f4f3: the bishop cannot legally go to f3', line(PASSED_PAWN, 'h5h2 b7b8n a6b6 f4f3')],
  ['Bad FEN: black has 0 kings', line('8/8/8/8/8/8/8/K7 w - - 0 1', 'a1a2')],
  ['no mate: the last move', line(PASSED_PAWN, 'h5h2 b7b8n')],
  ['an even number of moves, not 3', line(PASSED_PAWN, 'h5h2 b7b8n a6b6')],
  ['an even number of moves, not 0', line(PASSED_PAWN, '')],
])('refuses with "%s"', (reason, puzzle) => {
  expect(flawOf(puzzle)).toContain(reason);
});

test('refuses a second solution that starts with a quiet move', () => {
  const puzzle = line('5k2/1p6/6R1/p1P1q2p/PbQ5/1P3p1P/8/7K b - - 0 43', 'e5b8 c4g8 f8e7 g8h7 e7e8 g6g8');
  expect(flawOf(puzzle)).toBe('a second solution at move 1: c4e6 also mates in 3');
});

test('refuses stalemate', () => {
  expect(flawOf(line('6k1/8/6K1/8/8/8/8/5Q2 b - - 0 1', 'g8h8 f1f7'))).toContain('no mate');
});

test('refuses a sound puzzle when the search runs out of budget', () => {
  expect(flawOf(MATE_IN_3, 1)).toContain('not proved');
});
