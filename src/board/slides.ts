import { colorOf, type Piece } from '../chess/piece';
import { SQUARES } from '../chess/square';
import type { Pieces, Span } from './types';

export interface Slide extends Span {
  readonly piece: Piece;
  /** What stood on the arrival square, or 0. */
  readonly captured: Piece;
}

/** Castling changes four squares; any more is a jump to another position, which is not animated. */
const MOST_CHANGES = 4;

/** The pieces that travel between two positions, forwards or backwards. */
export function slidesBetween(before: Pieces, after: Pieces): Slide[] {
  const changed = SQUARES.filter((square) => before[square] !== after[square]);
  if (changed.length > MOST_CHANGES) return [];
  const vacated = changed.filter((square) => before[square] !== 0);
  return changed.flatMap((to) => {
    const piece = after[to];
    // A promoted piece has no twin to come from, only a pawn of its colour.
    const from =
      vacated.find((square) => before[square] === piece) ??
      vacated.find((square) => colorOf(before[square]) === colorOf(piece));
    return piece === 0 || from === undefined ? [] : { piece, from, to, captured: before[to] };
  });
}
