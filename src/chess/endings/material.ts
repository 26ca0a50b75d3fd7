import { type Color, Role, roleOf } from '../piece';
import type { Position } from '../position';
import { squaresOf } from '../rules';
import type { Square } from '../square';

/** From the easiest to the hardest. */
export const ENDING_IDS = ['twoRooks', 'queen', 'rook', 'twoBishops', 'bishopAndKnight'] as const;
export type EndingId = (typeof ENDING_IDS)[number];

/** What the stronger side has besides its king, strongest first. */
export const ENDING_ROLES: Readonly<Record<EndingId, readonly Role[]>> = {
  twoRooks: [Role.Rook, Role.Rook],
  queen: [Role.Queen],
  rook: [Role.Rook],
  twoBishops: [Role.Bishop, Role.Bishop],
  bishopAndKnight: [Role.Bishop, Role.Knight],
};

/** Where a side's pieces stand, strongest first and without the king. */
export function forcesOf(position: Position, color: Color): Square[] {
  const { board } = position;
  return squaresOf(position, color)
    .slice(1)
    .sort((first, second) => board[second] - board[first]);
}

export function rolesOn({ board }: Position, squares: readonly Square[]): Role[] {
  return squares.map((square) => roleOf(board[square]));
}

export function endingWith(roles: readonly Role[]): EndingId | undefined {
  return ENDING_IDS.find(
    (id) =>
      ENDING_ROLES[id].length === roles.length && ENDING_ROLES[id].every((role, nth) => role === roles[nth]),
  );
}
