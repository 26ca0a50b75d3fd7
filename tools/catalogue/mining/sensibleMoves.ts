import { exchangeGain, pointsTaken } from '../../../src/chess/coach/material';
import { distanceBetween } from '../../../src/chess/geometry';
import { fromOf, type Move, MoveFlag, toOf } from '../../../src/chess/move';
import { type Color, makePiece, opposite, Role, roleOf } from '../../../src/chess/piece';
import type { Position } from '../../../src/chess/position';
import { capturedBy, legalMoves } from '../../../src/chess/rules';
import { fileOf, rankOf, type Square } from '../../../src/chess/square';
import { drawIndex, type Random } from './random';

/** A sensible move may overlook or give up a pawn, and no more. */
const TOLERANCE = 1;
const DRAWS = 10;

/** The most that the side to move wins by a capture or a promotion. */
export function bestGain(position: Position): number {
  let best = 0;
  for (const move of legalMoves(position)) {
    const won = pointsTaken(position, move);
    if (won <= best) continue;
    position.play(move);
    best = Math.max(best, won - exchangeGain(position, toOf(move)));
    position.undo();
  }
  return best;
}

/** It takes what hangs and hangs nothing. */
function isSensible(position: Position, move: Move, onOffer: number): boolean {
  const won = pointsTaken(position, move);
  position.play(move);
  const lost = bestGain(position);
  position.undo();
  return won - lost >= onOffer - TOLERANCE;
}

/** With the enemy queen about, nobody walks the king up the board, or out of castling, unless forced to. */
export function isStroll(position: Position, move: Move): boolean {
  const { board, turn } = position;
  if (fromOf(move) !== position.kingOf(turn) || move & MoveFlag.Castle) return false;
  if (capturedBy(position, move) || position.isCheck()) return false;
  const to = toOf(move);
  const isSheltered = Math.abs(rankOf(to) - 7 * turn) <= 1 && Math.abs(fileOf(to) - 3.5) > 1;
  const canCastle = (position.castling >> (2 * turn)) % 4 > 0;
  return (canCastle || !isSheltered) && board.includes(makePiece(opposite(turn), Role.Queen));
}

/** Pieces are drawn towards the king under attack, to storm it or to shield it. */
function inclination(position: Position, move: Move, target: Square): number {
  if (capturedBy(position, move)) return 4;
  const role = roleOf(position.board[fromOf(move)]);
  if (role === Role.King) return move & MoveFlag.Castle ? 4 : 0.7;
  const approaches = distanceBetween(toOf(move), target) < distanceBetween(fromOf(move), target);
  return approaches ? 2 : 0.5;
}

/** `wish` if it is legal and sensible, else a sensible move at random, if there is one. */
export function sensibleMove(
  position: Position,
  attacker: Color,
  random: Random,
  wish?: Move,
): Move | undefined {
  const onOffer = bestGain(position);
  const options = legalMoves(position).filter(
    (move) => pointsTaken(position, move) >= onOffer - TOLERANCE && !isStroll(position, move),
  );
  if (wish && options.includes(wish) && isSensible(position, wish, onOffer)) return wish;
  const target = position.kingOf(opposite(attacker));
  const weights = options.map((move) => inclination(position, move, target));
  for (let draw = 0; draw < Math.min(DRAWS, options.length); draw++) {
    const index = drawIndex(random, weights);
    if (isSensible(position, options[index], onOffer)) return options[index];
    weights[index] = 0;
  }
  return undefined;
}
