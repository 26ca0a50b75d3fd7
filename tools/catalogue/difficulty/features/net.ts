import { distanceBetween } from '../../../../src/chess/geometry';
import type { Ply } from '../../../../src/chess/line';
import { fromOf, toOf } from '../../../../src/chess/move';
import { type MateNet, mateNetOf } from '../../../../src/chess/patterns/mateNet';
import { Color, Role } from '../../../../src/chess/piece';
import type { Position } from '../../../../src/chess/position';
import { attackersOf, legalMoves } from '../../../../src/chess/rules';
import { fileOf, rankOf, type Square, squareAt } from '../../../../src/chess/square';
import { countOf, largestOf, type Measures } from './measures';

const FREE = Role.King + 1;
const OFF_BOARD = -FREE;

/** Each square by the king: below 0 if his own piece blocks it, 0 if the mover holds it, else its guard's role. */
function ringOf({ king, flights }: MateNet, landing: Square): Measures {
  const wing = fileOf(king) < 4 ? -1 : 1;
  const neighbour = (files: number, ranks: number): number => {
    const wanted = squareAt(fileOf(king) + files * wing, rankOf(king) + ranks);
    const flight = flights.find(({ square }) => square === wanted);
    if (!flight) return OFF_BOARD;
    if (flight.blocker) return OFF_BOARD + flight.blocker;
    if (wanted === landing) return -1;
    return flight.coveredBy.some(({ square }) => square === landing)
      ? 0
      : (flight.coveredBy.at(0)?.role ?? FREE);
  };
  return {
    aheadInside: neighbour(-1, -1),
    ahead: neighbour(0, -1),
    aheadOutside: neighbour(1, -1),
    inside: neighbour(-1, 0),
    outside: neighbour(1, 0),
    behindInside: neighbour(-1, 1),
    behind: neighbour(0, 1),
    behindOutside: neighbour(1, 1),
  };
}

/** Captures that look possible but are not, because of a pin or a second check. */
function countPhantomCaptures(position: Position, target: Square): number {
  const isLegal = (from: Square): boolean =>
    legalMoves(position).some((move) => fromOf(move) === from && toOf(move) === target);
  return countOf(
    attackersOf(position, target, Color.Black),
    (from) => from !== position.kingOf(Color.Black) && !isLegal(from),
  );
}

/** What holds the defending king after a move of the solver's, and how much of that shows at the `start`. */
export function netAfter({ move, after }: Ply, start: Position): Measures[] {
  const landing = toOf(move);
  const net = mateNetOf(after);
  const open = net.flights.filter(({ blocker }) => !blocker);
  const helped = open
    .filter(({ coveredBy }) => coveredBy.length === 1 && coveredBy[0].square !== landing)
    .map(({ square, coveredBy: [helper] }) => ({ square, helper }));
  const helpers = [...new Set(helped.map(({ helper }) => helper.square))];
  const heldBy = (role: Role): number => countOf(helped, ({ helper }) => helper.role === role);
  const isUnchanged = (square: Square): boolean => start.board[square] === after.board[square];
  const holders = {
    blockedSquares: net.flights.length - open.length,
    newlyBlocked: countOf(
      net.flights,
      ({ square, blocker }) => blocker !== undefined && !isUnchanged(square),
    ),
    heldByMover: countOf(open, ({ square }) => after.attacks(landing, square)),
    heldTwice: countOf(open, ({ coveredBy }) => coveredBy.length > 1),
    heldByHelpers: helped.length,
    heldByPawn: heldBy(Role.Pawn),
    heldByKnight: heldBy(Role.Knight),
    heldByBishop: heldBy(Role.Bishop),
    heldByRook: heldBy(Role.Rook),
    heldByQueen: heldBy(Role.Queen),
    heldByKing: heldBy(Role.King),
    heldByOpenedLine: countOf(
      helped,
      ({ square, helper }) => isUnchanged(helper.square) && !start.attacks(helper.square, square),
    ),
    helpers: helpers.length,
    unmovedHelpers: countOf(helpers, isUnchanged),
    farthestHelper: largestOf(helped, ({ square, helper }) => distanceBetween(square, helper.square)),
    phantomCaptures: countPhantomCaptures(after, landing),
  };
  return [holders, ringOf(net, landing)];
}
