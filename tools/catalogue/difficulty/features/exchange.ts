import type { Color } from '../../../../src/chess/piece';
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
