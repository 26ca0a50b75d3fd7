import { type Puzzle, themeFor } from '../src/catalogue/puzzle';

function puzzle(fen: string, line: string): Puzzle {
  const moves = line.split(' ');
  const mateIn = moves.length / 2;
  return {
    id: moves[1],
    fen,
    moves,
    mateIn,
    difficulty: 1500,
    theme: themeFor(mateIn),
    level: 'INT',
    indexInGroup: 1,
  };
}

/** Positions that puzzle trainers are known to get wrong. */
export const PITFALLS = {
  threeMates: puzzle('6k1/pp3ppp/4b3/2p5/2n1P3/1Pq2P2/P3BQ1P/2K4R w - - 0 28', 'c1b1 c4d2'),
  knightPromotion: puzzle('6nb/5Ppk/p5pp/8/8/8/8/6K1 b - - 0 1', 'a6a5 f7f8n'),
  enPassant: puzzle('6bk/4p2p/8/3P4/8/8/1B6/6K1 b - - 0 1', 'e7e5 d5e6'),
  castlingMate: puzzle('4rkr1/p3p1p1/8/8/8/8/8/4K2R b K - 0 1', 'a7a6 e1g1'),
  opponentCastles: puzzle('4k2r/5ppp/8/7Q/8/3B4/8/6K1 b k - 0 1', 'e8g8 h5h7'),
  rookLikeCastling: puzzle('7k/p4K2/8/8/8/8/8/4R3 b - - 0 1', 'a7a6 e1h1'),
  stalemate: puzzle('6k1/8/6K1/8/8/8/8/5Q2 b - - 0 1', 'g8h8 f1f8'),
  backRankInTwo: puzzle('3r2k1/p4ppp/8/8/8/8/4QPPP/4R1K1 b - - 0 1', 'a7a6 e2e8 d8e8 e1e8'),
};
