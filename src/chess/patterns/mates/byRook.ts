import { distanceBetween } from '../../geometry';
import { Role } from '../../piece';
import { enemiesAttacking, type PlacedPiece } from '../mateNet';
import { isCorner, isDiagonalAt, isStraightAt } from './axes';
import { checksAlone, type Mate, withRole } from './mate';

function supportersOfRook(role: Role, { checker, supporters }: Mate): PlacedPiece[] {
  return checker.role === Role.Rook ? withRole(role, supporters) : [];
}

export function hookMate(mate: Mate): boolean {
  return supportersOfRook(Role.Knight, mate).some(
    ({ square }) =>
      distanceBetween(square, mate.king) === 1 &&
      withRole(Role.Pawn, enemiesAttacking(mate.position, square)).length > 0,
  );
}

export function arabianMate(mate: Mate): boolean {
  return (
    isCorner(mate.king) &&
    supportersOfRook(Role.Knight, mate).some(({ square }) => isDiagonalAt(2, square, mate.king))
  );
}

export function operaMate(mate: Mate): boolean {
  return supportersOfRook(Role.Bishop, mate).length > 0;
}

export function blindSwineMate(mate: Mate): boolean {
  return supportersOfRook(Role.Rook, mate).some(({ square }) => isDiagonalAt(1, square, mate.king));
}

export function vukovicMate({ checker, king, keepers }: Mate): boolean {
  return (
    checker.role === Role.Rook &&
    isStraightAt(1, checker.square, king) &&
    withRole(Role.Knight, keepers).some(
      ({ square }) => isStraightAt(2, square, king) && isStraightAt(1, square, checker.square),
    )
  );
}

export function pillsburysMate(mate: Mate): boolean {
  return checksAlone(Role.Rook, mate) && withRole(Role.Bishop, mate.keepers).length > 0;
}
