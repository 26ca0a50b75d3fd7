import { fromOf, type Move, MoveFlag, toOf } from '../move';
import { pieceOn, type PlacedPiece } from '../patterns/mateNet';
import { colorOf, makePiece, Role, roleOf } from '../piece';
import { pinnerOf } from '../pins';
import type { Position } from '../position';
import { capturedBy, legalMoves, squaresOf } from '../rules';
import type { Square } from '../square';

/** A defender that could answer a check, by taking the checking piece or by blocking. */
export interface Guard {
  readonly piece: PlacedPiece;
  readonly answer: 'capture' | 'block';
  /** Where it would go. */
  readonly target: Square;
}

/** A pin that alone keeps a guard from answering the check. */
export interface Pin extends Guard {
  readonly pinner: PlacedPiece;
}

export function guardPlaying(position: Position, move: Move): Guard {
  const answer = capturedBy(position, move) === 0 ? 'block' : 'capture';
  return { piece: pieceOn(position, fromOf(move)), answer, target: toOf(move) };
}

/** The legal moves of the piece on a square, captures first. */
export function movesFrom(position: Position, square: Square): Move[] {
  return legalMoves(position)
    .filter((move) => fromOf(move) === square)
    .sort((first, second) => capturedBy(position, second) - capturedBy(position, first));
}

/** Where the king of the side to move can step. */
export function exitsOf(position: Position): Square[] {
  return movesFrom(position, position.kingOf(position.turn))
    .filter((move) => (move & MoveFlag.Castle) === 0)
    .map(toOf);
}

/** The position with a piece still in its place, but no longer aiming at the enemy king. */
export function disarmed(position: Position, square: Square): Position {
  const piece = position.board[square];
  const copy = position.clone();
  // A knight never attacks along a line, and a bishop never by a jump.
  copy.board[square] = makePiece(colorOf(piece), roleOf(piece) === Role.Knight ? Role.Bishop : Role.Knight);
  return copy;
}

function decisivePin(position: Position, square: Square): Pin | undefined {
  const pinner = pinnerOf(position, square);
  if (pinner === undefined) return undefined;
  const [answer] = movesFrom(disarmed(position, pinner), square);
  if (answer === undefined) return undefined;
  return { ...guardPlaying(position, answer), pinner: pieceOn(position, pinner) };
}

/** The pins that matter to the side in check. */
export function decisivePins(position: Position): Pin[] {
  return squaresOf(position, position.turn).flatMap((square) => decisivePin(position, square) ?? []);
}
