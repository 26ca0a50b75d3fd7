import { Geometry } from '../geometry';
import { colorOf, opposite, type Role, roleOf } from '../piece';
import type { Position } from '../position';
import { attackersOf } from '../rules';
import type { Square } from '../square';

export interface PlacedPiece {
  readonly role: Role;
  readonly square: Square;
}

/** A square next to the king. */
export interface FlightSquare {
  readonly square: Square;
  /** The king's own piece that stands there. */
  readonly blocker: Role | undefined;
  /** Pieces that would take the king there: those that see through it or protect a piece count too. */
  readonly coveredBy: readonly PlacedPiece[];
}

/** What surrounds the king of the side to move. */
export interface MateNet {
  readonly king: Square;
  readonly checkers: readonly PlacedPiece[];
  readonly flights: readonly FlightSquare[];
}

export function pieceOn(position: Position, square: Square): PlacedPiece {
  return { role: roleOf(position.board[square]), square };
}

/** The pieces of the side not to move that attack a square. */
export function enemiesAttacking(position: Position, square: Square): PlacedPiece[] {
  return attackersOf(position, square, opposite(position.turn)).map((from) => pieceOn(position, from));
}

export function mateNetOf(position: Position): MateNet {
  const king = position.kingOf(position.turn);
  const kingLifted = position.clone();
  kingLifted.board[king] = 0;
  const flights = Geometry.KING_STEPS[king].map((square) => {
    const piece = position.board[square];
    const blocker = piece !== 0 && colorOf(piece) === position.turn ? roleOf(piece) : undefined;
    return { square, blocker, coveredBy: enemiesAttacking(kingLifted, square) };
  });
  return { king, checkers: enemiesAttacking(position, king), flights };
}
