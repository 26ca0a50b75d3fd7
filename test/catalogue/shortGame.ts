/** A self-play game that ends in mate, in UCI. */
export const SHORT_GAME = [
  'e2e4 c7c6 c2c4 d7d5 c4d5 h7h6 f1c4 c6d5 e4d5 a7a6 b1c3 b7b5 c4b3 g8f6 d2d4 c8b7 g1f3 f6d5 e1g1 d5b6',
  'f3e5 e7e6 b3e6 f7e6 d1h5 e8e7 c1g5 h6g5 h5g5 e7e8 g5g6 e8e7 g6g5 e7e8 g5g6 e8e7 g6f7 e7d6 f7b7 h8h6',
  'c3e4',
].flatMap((row) => row.split(' '));
