import { exchangeGain } from '../../../../src/chess/coach/material';
import { type Color, opposite, ROLE_POINTS } from '../../../../src/chess/piece';
import type { Position } from '../../../../src/chess/position';
import { NO_SQUARE, type Square } from '../../../../src/chess/square';

export function cheapestAttacker(position: Position, square: Square, by: Color): Square {
  const { board, squares } = position;
  let cheapest = NO_SQUARE;
  for (let slot = by << 4; slot < position.slotEnds[by]; slot++) {
    const from = squares[slot];
    if (position.attacks(from, square) && (cheapest < 0 || board[from] < board[cheapest])) cheapest = from;
  }
  return cheapest;
}

/** The most that the side to move wins by taking something better than a pawn. */
export function bestGain(position: Position): number {
  const enemy = opposite(position.turn);
  let best = 0;
  for (let slot = (enemy << 4) + 1; slot < position.slotEnds[enemy]; slot++) {
    const square = position.squares[slot];
    if (ROLE_POINTS[position.board[square] & 7] > Math.max(best, 1))
      best = Math.max(best, exchangeGain(position, square));
  }
  return best;
}
