import { Geometry } from '../geometry';
import { type Move, MoveFlag } from '../move';
import { type Color, ROLE_POINTS } from '../piece';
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

/** Pinned pieces count. `NO_SQUARE` if nothing attacks the target. */
export function cheapestAttacker(position: Position, target: Square, by: Color, barredSlots = 0): Square {
  const { board, squares } = position;
  let cheapest = -1;
  for (let slot = by << 4, end = position.slotEnds[by]; slot < end; slot++) {
    const from = squares[slot];
    if ((REACHED_BY[(from << 6) | target] & (1 << board[from])) === 0 || barredSlots & (1 << slot)) continue;
    if ((cheapest < 0 || board[from] < board[cheapest]) && position.isClear(from, target)) cheapest = from;
  }
  return cheapest;
}

/** The points that the side to move wins by trading on an enemy piece's square, cheapest piece first. */
export function exchangeGain(position: Position, target: Square, barredSlots = 0): number {
  const { board, squares, turn } = position;
  const cheapest = cheapestAttacker(position, target, turn, barredSlots);
  if (cheapest < 0) return 0;
  const points = POINTS[board[target] & 7];
  position.play(cheapest | (target << 6));
  const isLegal = !position.isAttacked(squares[turn << 4], position.turn);
  const gain = isLegal ? Math.max(points - exchangeGain(position, target), 0) : 0;
  position.undo();
  return isLegal ? gain : exchangeGain(position, target, barredSlots | (1 << position.slots[cheapest]));
}

/** The most that the side to move wins by one exchange. Loose pawns are not worth the time. */
export function bestExchange(position: Position): number {
  const { board, squares } = position;
  const enemy = position.turn ^ 1;
  let best = 0;
  for (let slot = (enemy << 4) + 1, end = position.slotEnds[enemy]; slot < end; slot++) {
    const target = squares[slot];
    if (POINTS[board[target] & 7] > Math.max(best, 1)) best = Math.max(best, exchangeGain(position, target));
  }
  return best;
}
