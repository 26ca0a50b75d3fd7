import { MAX_MOVES, type Move, MoveFlag, toOf } from './move';
import { generateChecks, generateMoves, hasMove } from './moveGeneration';
import { type Color, makePiece, opposite, type Piece, Role, ROLE_POINTS, roleOf } from './piece';
import type { Position } from './position';
import type { Square } from './square';

const buffer = new Int32Array(MAX_MOVES);

function listOf(values: ArrayLike<number>, start: number, end: number): number[] {
  const list: number[] = [];
  for (let index = start; index < end; index++) list.push(values[index]);
  return list;
}

export function legalMoves(position: Position): Move[] {
  return listOf(buffer, 0, generateMoves(position, buffer, 0));
}

export function checkingMoves(position: Position): Move[] {
  return listOf(buffer, 0, generateChecks(position, buffer, 0));
}

export function isCheckmate(position: Position): boolean {
  return position.isCheck() && !hasMove(position);
}

export function isStalemate(position: Position): boolean {
  return !position.isCheck() && !hasMove(position);
}

/** The piece that a move takes, or 0. */
export function capturedBy(position: Position, move: Move): Piece {
  return move & MoveFlag.EnPassant
    ? makePiece(opposite(position.turn), Role.Pawn)
    : position.board[toOf(move)];
}

/** Where a side's pieces stand, the king first. */
export function squaresOf(position: Position, color: Color): Square[] {
  return listOf(position.squares, color << 4, position.slotEnds[color]);
}

/** Pinned pieces count. */
export function attackersOf(position: Position, square: Square, by: Color): Square[] {
  return squaresOf(position, by).filter((from) => position.attacks(from, square));
}

export function materialOf(position: Position, color: Color): number {
  return squaresOf(position, color).reduce(
    (points, square) => points + ROLE_POINTS[roleOf(position.board[square])],
    0,
  );
}

export function materialLead(position: Position, color: Color): number {
  return materialOf(position, color) - materialOf(position, opposite(color));
}
