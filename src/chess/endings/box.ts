import { Geometry } from '../geometry';
import { Color } from '../piece';
import type { Position } from '../position';
import type { Square } from '../square';

/** With more than half the board to walk in, a king is in no box. */
export const LARGEST_BOX = 32;

/** The squares that Black's lone king could walk to if White stood still. */
export function boxOf(position: Position): Square[] {
  const king = position.kingOf(Color.Black);
  // Lines of attack run on through the square that the king leaves.
  const open = position.clone();
  open.board[king] = 0;
  const isFree = (square: Square): boolean =>
    open.board[square] === 0 && !open.isAttacked(square, Color.White);
  const reached = new Set([king]);
  for (const square of reached) {
    for (const next of Geometry.KING_STEPS[square]) if (!reached.has(next) && isFree(next)) reached.add(next);
  }
  return [...reached].filter((square) => square !== king || isFree(king));
}
