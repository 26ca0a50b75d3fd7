// Fitted together to Stockfish's scores, so each makes sense only beside the others.

/** In centipawns, indexed by role. */
export const PIECE = {
  worth: [0, 68, 284, 304, 435, 793],
  /** For each square that a slider attacks. */
  reach: [0, 0, 0, 6, 8, 2],
  /** For each step from the enemy king. */
  distance: [0, 0, -11, -7, -12, -15],
};

/** In centipawns, indexed by the ranks that a pawn has behind it. */
export const PAWN = {
  /** It is passed, and can step forward. */
  free: [0, 0, 0, 0, 25, 80, 273],
  held: [0, 0, 0, 0, 8, 39, 35],
  /** For each step from a passed pawn's next square to an enemy king that has no queen. */
  kingAway: [0, 0, 0, 0, 8, 13, 27],
};

/** In centipawns for each step towards the centre. A king's count only once the enemy queen is gone. */
export const CENTRE = { knight: 13, king: 16 };

/** Having the move, in centipawns, with no piece under threat, with one, and with more. */
export const TO_MOVE = [45, -23, -102];

/** The signs of danger to a king. Their sum is squared: 160 costs a pawn, and 320 four. */
export const DANGER = {
  base: -93,
  enemyQueen: 113,
  edgeRank: 54,
  edgeFile: 40,
  /** For each square beside the king, indexed by whether more than one piece attacks it. */
  guardedSquare: [10, 19],
  weakSquare: [22, 50],
  /** With no square to flee to, with one, and with more. */
  flights: [-11, -33, -49],
  knightOnGuard: -24,
  /** For each empty square on the lines to the king. */
  openSquare: 2,
  /** For each piece that can check without being taken, and for each other that can check. */
  safeCheck: 58,
  otherCheck: 24,
  safeCheckOnMove: 94,
  discoveredCheck: 89,
};
