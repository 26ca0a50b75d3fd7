import { fromOf, type Move, toOf } from '../move';
import { mateNetOf, pieceOn, type Flight, type MateNet, type PlacedPiece } from '../patterns/mateNet';
import { colorOf, makePiece, Role, roleOf } from '../piece';
import type { Position } from '../position';
import { capturedBy, legalMoves, squaresOf } from '../rules';
import type { Square } from '../square';
import { pinnerOf } from './pins';

/** A pin that alone keeps a piece from answering the check. */
interface Pin {
  readonly pinned: PlacedPiece;
  readonly pinner: PlacedPiece;
  readonly stops: 'capture' | 'block';
  /** Where the pinned piece would go. */
  readonly target: Square;
}

interface MateExplanation extends MateNet {
  readonly pins: readonly Pin[];
  /** Two pieces check, and one of them alone could have been taken or blocked. */
  readonly needsDoubleCheck: boolean;
}

/** The moves, the king's aside, that would be legal if an enemy piece stood there without aiming at the king. */
function answersWithout(position: Position, square: Square): Move[] {
  const piece = position.board[square];
  const disarmed = position.clone();
  // A knight never attacks along a line, and a bishop never by a jump.
  disarmed.board[square] = makePiece(
    colorOf(piece),
    roleOf(piece) === Role.Knight ? Role.Bishop : Role.Knight,
  );
  return legalMoves(disarmed).filter((move) => fromOf(move) !== position.kingOf(position.turn));
}

function decisivePin(position: Position, square: Square): Pin | undefined {
  const pinner = pinnerOf(position, square);
  if (pinner === undefined) return undefined;
  const answers = answersWithout(position, pinner);
  if (answers.length === 0) return undefined;
  const capture = answers.find((move) => capturedBy(position, move) !== 0);
  return {
    pinned: pieceOn(position, square),
    pinner: pieceOn(position, pinner),
    stops: capture ? 'capture' : 'block',
    target: toOf(capture ?? answers[0]),
  };
}

function withOneReason(flight: Flight): Flight {
  return flight.blocker ? { ...flight, coveredBy: [] } : flight;
}

/** Why a checkmate is one. Each flight has either a blocker or the pieces that cover it, never both. */
export function explainMate(position: Position): MateExplanation {
  const { king, checkers, flights } = mateNetOf(position);
  return {
    king,
    checkers,
    flights: flights.map(withOneReason),
    pins: squaresOf(position, position.turn).flatMap((square) => decisivePin(position, square) ?? []),
    needsDoubleCheck:
      checkers.length > 1 && checkers.some(({ square }) => answersWithout(position, square).length > 0),
  };
}
