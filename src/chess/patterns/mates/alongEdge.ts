import { Role } from '../../piece';
import { fileOf, rankOf } from '../../square';
import type { FlightSquare, PlacedPiece } from '../mateNet';
import { gap, isCorner, isDiagonalAt, isStraightAt } from './axes';
import { checkedEdge, isBlocked, isHeavy, isOnHomeRank, type Mate, withRole } from './mate';

function isAlongHomeRank(mate: Mate): boolean {
  return isOnHomeRank(mate) && checkedEdge(mate) === rankOf;
}

export function backRankMate(mate: Mate): boolean {
  const wall = mate.flights.filter(({ square }) => rankOf(square) !== rankOf(mate.king));
  return isAlongHomeRank(mate) && wall.every((flight) => isBlocked(flight) && flight.coveredBy.length === 0);
}

export function anderssenMate(mate: Mate): boolean {
  return (
    isAlongHomeRank(mate) &&
    withRole(Role.Pawn, mate.supporters).some(({ square }) => fileOf(square) === fileOf(mate.king))
  );
}

export function anastasiaMate(mate: Mate): boolean {
  const { king, flights, keepers } = mate;
  const isLevel = ({ square }: FlightSquare | PlacedPiece): boolean => rankOf(square) === rankOf(king);
  return (
    checkedEdge(mate) === fileOf &&
    !isCorner(king) &&
    flights.filter(isLevel).every(isBlocked) &&
    withRole(Role.Knight, keepers).some((knight) => isLevel(knight) && isStraightAt(3, knight.square, king))
  );
}

export function grecoMate(mate: Mate): boolean {
  const { king, flights, keepers } = mate;
  return (
    checkedEdge(mate) === fileOf &&
    isCorner(king) &&
    flights.some((flight) => isDiagonalAt(1, flight.square, king) && isBlocked(flight)) &&
    withRole(Role.Bishop, keepers).length > 0
  );
}

export function ladderMate(mate: Mate): boolean {
  const edge = checkedEdge(mate);
  if (edge === undefined) return false;
  const isOnNextLine = ({ square }: FlightSquare | PlacedPiece): boolean =>
    gap(edge, square, mate.king) === 1;
  const isRung = (piece: PlacedPiece): boolean => isHeavy(piece) && isOnNextLine(piece);
  return (
    mate.keepers.some(isRung) &&
    mate.flights.filter(isOnNextLine).every((flight) => !isBlocked(flight) && flight.coveredBy.some(isRung))
  );
}
