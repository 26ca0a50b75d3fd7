import { fromOf, type Move, plainMove, toOf } from '../../../chess/move';
import { Color, colorOf, Role, roleOf } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { legalMoves, squaresOf } from '../../../chess/rules';
import { rankOf, type Square, SQUARES } from '../../../chess/square';

function pawnReaches(position: Position, from: Square, to: Square): boolean {
  if (rankOf(to) % 7 === 0) return false;
  if (position.board[to] !== 0) return position.attacks(from, to);
  const [forward, home] = position.turn === Color.White ? [8, 1] : [-8, 6];
  return (
    to === from + forward ||
    (to === from + 2 * forward && rankOf(from) === home && position.isClear(from, to))
  );
}

function reaches(position: Position, from: Square, to: Square): boolean {
  const { board, turn } = position;
  if (board[to] !== 0 && colorOf(board[to]) === turn) return false;
  return roleOf(board[from]) === Role.Pawn ? pawnReaches(position, from, to) : position.attacks(from, to);
}

/**
 * What a beginner may try: the legal moves, and those that leave the king in check. A board that refused those
 * would give the answer away, and never say why.
 */
export function triesIn(position: Position): Move[] {
  const legal = legalMoves(position);
  const isLegal = (from: Square, to: Square): boolean =>
    legal.some((move) => fromOf(move) === from && toOf(move) === to);
  const forbidden = squaresOf(position, position.turn).flatMap((from) =>
    SQUARES.filter((to) => reaches(position, from, to) && !isLegal(from, to)).map((to) =>
      plainMove(from, to),
    ),
  );
  return [...legal, ...forbidden];
}
