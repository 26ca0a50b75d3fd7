export const Color = { White: 0, Black: 1 } as const;
export type Color = (typeof Color)[keyof typeof Color];

export const Role = { Pawn: 1, Knight: 2, Bishop: 3, Rook: 4, Queen: 5, King: 6 } as const;
export type Role = (typeof Role)[keyof typeof Role];

/** `role | color << 3`, or 0 for an empty square. */
export type Piece = number;

export const COLOR_NAMES = ['white', 'black'] as const;
export type ColorName = (typeof COLOR_NAMES)[Color];

export const ROLE_NAMES = { 1: 'pawn', 2: 'knight', 3: 'bishop', 4: 'rook', 5: 'queen', 6: 'king' } as const;
export type RoleName = (typeof ROLE_NAMES)[Role];

/** English letters, indexed by role. */
export const ROLE_LETTERS = ' PNBRQK';

/** The usual 1, 3, 3, 5 and 9, indexed by role; a king and an empty square count nothing. */
export const ROLE_POINTS: readonly number[] = [0, 1, 3, 3, 5, 9, 0];

export function makePiece(color: Color, role: Role): Piece {
  return role | (color << 3);
}

export function roleOf(piece: Piece): Role {
  return (piece & 7) as Role;
}

export function colorOf(piece: Piece): Color {
  return (piece >> 3) as Color;
}

export function opposite(color: Color): Color {
  return (color ^ 1) as Color;
}
