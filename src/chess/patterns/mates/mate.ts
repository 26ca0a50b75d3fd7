import { Color, Role } from '../../piece';
import type { Position } from '../../position';
import { rankOf, type Square } from '../../square';
import { type FlightSquare, type MateNet, mateNetOf, type PlacedPiece } from '../mateNet';
import { AXES, type Axis, gap, isOnEdge } from './axes';

/** A piece without which the king would step to `escape`. */
interface Keeper extends PlacedPiece {
  readonly escape: Square;
}

/** A mate seen from one of its checking pieces. */
export interface Mate extends MateNet {
  readonly position: Position;
  readonly checker: PlacedPiece;
  /** The pieces that protect the checker; none unless it touches the king. */
  readonly supporters: readonly PlacedPiece[];
  /** One for each escape that a single other piece covers. Naming only these keeps idle pieces out. */
  readonly keepers: readonly Keeper[];
}

export function isBlocked({ blocker }: FlightSquare): boolean {
  return blocker !== undefined;
}

export function isHeavy({ role }: PlacedPiece): boolean {
  return role === Role.Rook || role === Role.Queen;
}

export function withRole<Found extends PlacedPiece>(role: Role, pieces: readonly Found[]): Found[] {
  return pieces.filter((piece) => piece.role === role);
}

/** A broad name would hide the point of a double check. */
export function checksAlone(role: Role, { checker, checkers }: Mate): boolean {
  return checker.role === role && checkers.length === 1;
}

export function isOnHomeRank({ position, king }: Mate): boolean {
  return rankOf(king) === (position.turn === Color.White ? 0 : 7);
}

/** The edge of the board that the check runs along, if it does. */
export function checkedEdge({ king, checker }: Mate): Axis | undefined {
  return AXES.find((axis) => isOnEdge(axis, king) && gap(axis, king, checker.square) === 0);
}

export function viewsOfMate(position: Position): Mate[] {
  const net = mateNetOf(position);
  return net.checkers.map((checker) => {
    const supporters = net.flights.find(({ square }) => square === checker.square)?.coveredBy ?? [];
    const keepers = net.flights
      .filter((flight) => !isBlocked(flight) && flight.coveredBy.length === 1)
      .map(({ square, coveredBy }) => ({ ...coveredBy[0], escape: square }))
      .filter(({ square, escape }) => square !== checker.square && escape !== checker.square);
    return { ...net, position, checker, supporters, keepers };
  });
}
