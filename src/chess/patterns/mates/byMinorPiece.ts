import { Role } from '../../piece';
import type { PlacedPiece } from '../mateNet';
import { AXES, isCorner, isDiagonalAt, isKnightsJump, isOnEdge, slopeOf } from './axes';
import { checksAlone, isBlocked, isHeavy, type Mate, withRole } from './mate';

export function smotheredMate({ checker, flights }: Mate): boolean {
  return checker.role === Role.Knight && flights.every(isBlocked);
}

/** The pieces that bar the way along a file or rank next to the king, on the side that the check comes from. */
function wallsOf({ checker, king, keepers }: Mate): PlacedPiece[] {
  return AXES.flatMap((axis) => {
    const line = axis(king) + Math.sign(axis(checker.square) - axis(king));
    return keepers.filter(({ square, escape }) => axis(square) === line && axis(escape) === line);
  });
}

export function cornerMate(mate: Mate): boolean {
  const { checker, king } = mate;
  return (
    checker.role === Role.Knight &&
    isCorner(king) &&
    wallsOf(mate).some((wall) => isHeavy(wall) && !isDiagonalAt(1, wall.square, king))
  );
}

export function morphysMate(mate: Mate): boolean {
  return checksAlone(Role.Bishop, mate) && withRole(Role.Rook, wallsOf(mate)).length > 0;
}

export function balestraMate(mate: Mate): boolean {
  const { checker, king, keepers } = mate;
  // Seen from the king, the two stand on the same side of it and lean apart, like the arms of a crossbow.
  const isOtherArm = ({ square }: PlacedPiece): boolean =>
    isKnightsJump(square, king) &&
    slopeOf(square, king) !== slopeOf(checker.square, king) &&
    AXES.some((axis) => axis(square) - axis(king) === 2 * Math.sign(axis(checker.square) - axis(king)));
  return checksAlone(Role.Bishop, mate) && withRole(Role.Queen, keepers).some(isOtherArm);
}

/** Where bishops alone attack the king's squares: for each escape, whether its diagonal crosses the check's. */
function bishopCrossings({ checker, checkers, king, flights, keepers }: Mate): boolean[] {
  const attackers = [...checkers, ...flights.flatMap(({ coveredBy }) => coveredBy)];
  if (attackers.some(({ role }) => role !== Role.Bishop)) return [];
  return keepers.map(({ square, escape }) => slopeOf(square, escape) !== slopeOf(checker.square, king));
}

export function bodenMate(mate: Mate): boolean {
  return bishopCrossings(mate).includes(true);
}

export function doubleBishopMate(mate: Mate): boolean {
  return bishopCrossings(mate).includes(false);
}

export function blackburneMate({ checker, king, supporters, keepers }: Mate): boolean {
  const team = [checker, ...(supporters.length === 1 ? supporters : []), ...keepers];
  const countOf = (pieces: readonly PlacedPiece[]): number =>
    new Set(pieces.map(({ square }) => square)).size;
  return (
    AXES.some((axis) => isOnEdge(axis, king)) &&
    countOf(team) === 3 &&
    countOf(withRole(Role.Bishop, team)) === 2 &&
    countOf(withRole(Role.Knight, team)) === 1
  );
}
