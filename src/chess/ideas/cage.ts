import { type FlightSquare, mateNetOf, pieceOn, type PlacedPiece } from '../patterns/mateNet';
import type { Position } from '../position';
import { fileOf, type Square } from '../square';

/** What one attacker denies the king. */
export interface Duty {
  readonly piece: PlacedPiece;
  /** Empty squares. */
  readonly covers: readonly Square[];
  readonly protects: readonly PlacedPiece[];
}

/** The squares that a king cannot step to, each put down to one piece. */
export interface Cage {
  readonly checkers: readonly Duty[];
  /** As few as will do, the busiest first. */
  readonly helpers: readonly Duty[];
  /** The king's own pieces beside it. */
  readonly blockers: readonly PlacedPiece[];
  /** Those of them that stand where the king would be safe. */
  readonly crowding: readonly PlacedPiece[];
}

/** The part of a cage most worth a mention, the checking piece aside. */
export type Fence =
  | { readonly kind: 'covers'; readonly piece: PlacedPiece; readonly squares: readonly Square[] }
  | { readonly kind: 'protects'; readonly piece: PlacedPiece; readonly ward: PlacedPiece }
  | { readonly kind: 'blocked'; readonly blockers: readonly PlacedPiece[] };

function inReadingOrder(first: FlightSquare, second: FlightSquare): number {
  return fileOf(first.square) - fileOf(second.square) || first.square - second.square;
}

function heldBy(piece: PlacedPiece, flights: readonly FlightSquare[]): FlightSquare[] {
  return flights.filter(({ coveredBy }) => coveredBy.some(({ square }) => square === piece.square));
}

/** A piece that alone holds some square is needed in any case, so those come first. */
function mostNeeded(flights: readonly FlightSquare[]): PlacedPiece {
  const heldOnce = flights.filter(({ coveredBy }) => coveredBy.length === 1);
  return (heldOnce.length > 0 ? heldOnce : flights)
    .flatMap(({ coveredBy }) => coveredBy)
    .reduce((best, piece) => (heldBy(piece, flights).length > heldBy(best, flights).length ? piece : best));
}

/** The cage round the king of the side to move. */
export function cageOf(position: Position): Cage {
  const net = mateNetOf(position);
  const flights = [...net.flights].sort(inReadingOrder);
  let open = flights.filter(({ blocker, coveredBy }) => !blocker && coveredBy.length > 0);
  const assign = (piece: PlacedPiece): Duty => {
    const squares = heldBy(piece, open).map(({ square }) => square);
    open = open.filter(({ square }) => !squares.includes(square));
    return {
      piece,
      covers: squares.filter((square) => position.board[square] === 0),
      protects: squares.flatMap((square) => (position.board[square] === 0 ? [] : pieceOn(position, square))),
    };
  };
  const checkers = net.checkers.map(assign);
  const helpers: Duty[] = [];
  while (open.length > 0) helpers.push(assign(mostNeeded(open)));
  const blockersOn = (some: readonly FlightSquare[]): PlacedPiece[] =>
    some.filter(({ blocker }) => blocker).map(({ square }) => pieceOn(position, square));
  const crowding = blockersOn(flights.filter(({ coveredBy }) => coveredBy.length === 0));
  return { checkers, helpers, blockers: blockersOn(flights), crowding };
}

/** Who protects the piece on `focus` matters most; then whatever takes most squares from the king. */
export function fenceOf(position: Position, focus?: Square): Fence | undefined {
  const { helpers, crowding: blockers } = cageOf(position);
  for (const { piece, protects } of helpers) {
    const ward = protects.find(({ square }) => square === focus);
    if (ward) return { kind: 'protects', piece, ward };
  }
  const coverer = helpers.find(({ covers }) => covers.length > 0);
  if (coverer && 2 * coverer.covers.length >= blockers.length)
    return { kind: 'covers', piece: coverer.piece, squares: coverer.covers };
  if (blockers.length > 0) return { kind: 'blocked', blockers };
  return helpers[0] && { kind: 'protects', piece: helpers[0].piece, ward: helpers[0].protects[0] };
}
