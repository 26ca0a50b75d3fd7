import type { Mark } from '../board/types';
import type { Ply } from '../chess/line';
import { fromOf, toOf } from '../chess/move';

/** The squares of the move, and the king if it is in check. */
export function marksOfPly({ move, after }: Ply): Mark[] {
  const marks: Mark[] = [fromOf(move), toOf(move)].map((square) => ({ kind: 'lastMove', square }));
  return after.isCheck() ? [...marks, { kind: 'check', square: after.kingOf(after.turn) }] : marks;
}
