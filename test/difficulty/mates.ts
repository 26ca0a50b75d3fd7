const line = (fen: string, moves: string) => ({ fen, moves: moves.split(' ') });

/** Mined or composed for Remate. */
export const MATES = {
  mateInOne: line('r3kbn1/1prn4/3q1P1p/p1pp4/P2P1PNp/1P6/2Q2RPP/R1B3K1 b q - 0 30', 'a8d8 c2g6'),
  promotion: line('1B6/P7/k7/3p1p2/2pN4/5PK1/8/1r6 b - - 0 30', 'b1b4 a7a8q a6b6 a8a7'),
  sacrifice: line('1r1q1b2/4NQpr/3k4/pp3P1p/P2pb3/8/1PP3PP/R3K1R1 b Q - 0 30', 'e4c2 f7d5 d6e7 d5e6'),
  backRankTrades: line(
    '6k1/1p2rp1p/r4q1P/pb2p1p1/3bQPP1/PB5R/4p3/2R4K b - - 0 30',
    'e5f4 c1c8 b5e8 c8e8 e7e8 e4e8',
  ),
  queenEnding: line('8/1Q3p2/7k/b7/1q3Pp1/8/p5KP/8 w - - 0 30', 'b7f7 b4e4 g2g3 e4f3 g3h4 f3h3'),
  rookDecoy: line('6k1/p5p1/2p5/5q1Q/P5R1/1P1P1rP1/3RK3/6r1 w - - 0 30', 'g4h4 g1e1 e2e1 f3f1 e1e2 f5f2'),
  doubleCheck: line(
    '2r5/3nbp1k/b1B1pn2/ppq1N1Q1/2p3pP/P1B3P1/1P2PP1R/1R2K3 b - - 0 30',
    'b5b4 c6e4 f6e4 g5h5 h7g8 h5f7 g8h8 e5g6',
  ),
  mateInFive: line(
    '7r/pp5p/1b4pk/3R4/6Q1/2q3PP/P4P2/3R2K1 b - - 0 30',
    'c3c7 g4g5 h6g7 d5d7 c7d7 d1d7 g7g8 g5d5 g8f8 d5f7',
  ),
  underpromotion: line('5b2/1PR4p/k2P4/7r/K4B2/6P1/8/8 b - - 0 49', 'h5h2 b7b8n a6b6 f4e3'),
  enPassant: line('6bk/4p2p/8/3P4/8/8/1B6/6K1 b - - 0 1', 'e7e5 d5e6'),
  castling: line('4rkr1/p3p1p1/8/8/8/8/8/4K2R b K - 0 1', 'a7a6 e1g1'),
  quietMove: line('7k/p7/5K2/8/8/8/8/1R6 b - - 0 1', 'a7a6 f6g6 a6a5 b1b8'),
};
