import { Geometry } from '../geometry';
import { type Move, MoveFlag } from '../move';
import { ROLE_POINTS } from '../piece';
import type { Position } from '../position';
import type { Square } from '../square';

const { REACHED_BY } = Geometry;
const { EnPassant, Promotion } = MoveFlag;
const POINTS = ROLE_POINTS;

/** What a move captures, plus what it gains by promoting. */
export function pointsTaken({ board }: Position, move: Move): number {
  if (move & EnPassant) return 1;
  return POINTS[board[(move >> 6) & 63] & 7] + (move & Promotion ? POINTS[(move >> 12) & 7] - 1 : 0);
}

/** The points that the side to move wins by trading on an enemy piece's square, cheapest piece first. */
export function exchangeGain(position: Position, target: Square): number {
  const { board, squares, turn } = position;
  let cheapest = -1;
  for (let slot = turn << 4, end = position.slotEnds[turn]; slot < end; slot++) {
    const from = squares[slot];
    if ((REACHED_BY[(from << 6) | target] & (1 << board[from])) === 0) continue;
    if ((cheapest < 0 || board[from] < board[cheapest]) && mayTake(position, from, target)) cheapest = from;
  }
  if (cheapest < 0) return 0;
  const points = POINTS[board[target] & 7];
  position.play(cheapest | (target << 6));
  const gain = points - exchangeGain(position, target);
  position.undo();
  return gain > 0 ? gain : 0;
}

function mayTake(position: Position, from: Square, target: Square): boolean {
  if (!position.isClear(from, target)) return false;
  const { turn } = position;
  position.play(from | (target << 6));
  const isLegal = !position.isAttacked(position.kingOf(turn), position.turn);
  position.undo();
  return isLegal;
}
