import { Role } from '../../piece';
import { fileOf, rankOf, type Square } from '../../square';
import type { FlightSquare } from '../mateNet';
import { AXES, gap, isDiagonalAt, isKnightsJump, isOnEdge, isStraightAt } from './axes';
import { isBlocked, isHeavy, isOnHomeRank, type Mate, withRole } from './mate';

/** A queen that touches the king misses two of its flights: each is a knight's jump from her. */
function hasBlockedTail({ checker, flights }: Mate): boolean {
  const tail = flights.filter(({ square }) => isKnightsJump(square, checker.square));
  return checker.role === Role.Queen && tail.filter(isBlocked).length === 2;
}

export function dovetailMate(mate: Mate): boolean {
  const { checker, king, flights } = mate;
  const behindKing = 2 * king - checker.square;
  const isQueensAlone = ({ square, blocker, coveredBy }: FlightSquare): boolean =>
    square === checker.square ||
    coveredBy.every((piece) => piece.square === checker.square && (!blocker || square === behindKing));
  return isDiagonalAt(1, checker.square, king) && hasBlockedTail(mate) && flights.every(isQueensAlone);
}

export function swallowstailMate(mate: Mate): boolean {
  const { checker, king, flights } = mate;
  return (
    isStraightAt(1, checker.square, king) &&
    hasBlockedTail(mate) &&
    flights.filter(isBlocked).every(({ square }) => isDiagonalAt(1, square, king))
  );
}

/** A rook may stand in for the queen. */
export function epauletteMate({ checker, checkers, king, flights }: Mate): boolean {
  const line = AXES.find((axis) => gap(axis, checker.square, king) === 0);
  if (line === undefined || checkers.length > 1) return false;
  const shoulders = flights.filter(
    ({ square }) => isStraightAt(1, square, king) && gap(line, square, king) === 1,
  );
  return shoulders.filter(isBlocked).length === 2;
}

export function triangleMate({ checker, king, supporters }: Mate): boolean {
  return (
    checker.role === Role.Queen &&
    isDiagonalAt(1, checker.square, king) &&
    withRole(Role.Rook, supporters).some(({ square }) => isDiagonalAt(1, square, king))
  );
}

export function killBoxMate({ checker, king, keepers }: Mate): boolean {
  const boxesKingIn = (corner: Square): boolean =>
    isDiagonalAt(2, corner, checker.square) &&
    AXES.every((axis) => gap(axis, king, corner) + gap(axis, king, checker.square) === 2);
  return (
    isHeavy(checker) &&
    keepers.some(
      (partner) => isHeavy(partner) && partner.role !== checker.role && boxesKingIn(partner.square),
    )
  );
}

/** The queen stands before a king on its back rank, and a pawn protects her. */
function isPawnStorm(mate: Mate): boolean {
  const { checker, king, supporters } = mate;
  return (
    checker.role === Role.Queen &&
    isOnHomeRank(mate) &&
    rankOf(checker.square) !== rankOf(king) &&
    withRole(Role.Pawn, supporters).length > 0
  );
}

export function damianoMate(mate: Mate): boolean {
  const { checker, king } = mate;
  return isPawnStorm(mate) && isOnEdge(fileOf, checker.square) && isDiagonalAt(1, checker.square, king);
}

export function lolliMate(mate: Mate): boolean {
  const filesFromEdge = (square: Square): number => Math.min(fileOf(square), 7 - fileOf(square));
  return isPawnStorm(mate) && filesFromEdge(mate.checker.square) === 1 && filesFromEdge(mate.king) <= 1;
}
