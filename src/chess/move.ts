import type { Role } from './piece';
import type { Square } from './square';

/** `from | to << 6 | promotion << 12 | flags`. Castling is the king's move of two squares. */
export type Move = number;

export const NO_MOVE: Move = 0;

export const MoveFlag = { Promotion: 7 << 12, EnPassant: 1 << 15, Castle: 1 << 16 } as const;

/** No position has more legal moves than this. */
export const MAX_MOVES = 320;

/** Neither a promotion, en passant nor castling. */
export function plainMove(from: Square, to: Square): Move {
  return from | (to << 6);
}

export function fromOf(move: Move): Square {
  return move & 63;
}

export function toOf(move: Move): Square {
  return (move >> 6) & 63;
}

export function promotionOf(move: Move): Role | undefined {
  return move & MoveFlag.Promotion ? (((move >> 12) & 7) as Role) : undefined;
}
