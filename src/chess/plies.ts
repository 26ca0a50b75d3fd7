import type { Ply } from './line';
import { fromOf, MoveFlag, toOf } from './move';
import { Role, roleOf } from './piece';
import { attackersOf, materialLead } from './rules';
import type { Square } from './square';

const SACRIFICE_POINTS = 2;

export function roleMoved({ before, move }: Ply): Role {
  return roleOf(before.board[fromOf(move)]);
}

/** After a promotion, the new piece. */
export function roleLanded({ after, move }: Ply): Role {
  return roleOf(after.board[toOf(move)]);
}

export function isKingMove(ply: Ply): boolean {
  return roleMoved(ply) === Role.King;
}

/** Whether the second move takes the piece that made the first. */
export function isTakenBy(first: Ply, second: Ply): boolean {
  const landing = toOf(second.move);
  return toOf(first.move) === (second.move & MoveFlag.EnPassant ? landing ^ 8 : landing);
}

export function checkersAfter({ before, after }: Ply): Square[] {
  return attackersOf(after, after.kingOf(after.turn), before.turn);
}

/** A castling rook has moved, so its check is direct. */
export function checkKindOf(ply: Ply): 'direct' | 'discovered' | 'double' | undefined {
  const checkers = checkersAfter(ply);
  if (checkers.length !== 1) return checkers.length === 0 ? undefined : 'double';
  return checkers[0] === toOf(ply.move) || ply.move & MoveFlag.Castle ? 'direct' : 'discovered';
}

/** Whether the side that plays `first` is down by a sacrifice once `last` has been played. */
export function givesUpMaterial({ before }: Ply, last: Ply): boolean {
  return materialLead(last.after, before.turn) <= materialLead(before, before.turn) - SACRIFICE_POINTS;
}
