/** 0 is a1, 7 is h1 and 63 is h8. */
export type Square = number;

export const NO_SQUARE: Square = -1;
export const SQUARES: readonly Square[] = Array.from({ length: 64 }, (_, square) => square);
export const FILE_LETTERS = 'abcdefgh';

export function fileOf(square: Square): number {
  return square & 7;
}

export function rankOf(square: Square): number {
  return square >> 3;
}

/** `NO_SQUARE` off the board. */
export function squareAt(file: number, rank: number): Square {
  return file < 0 || file > 7 || rank < 0 || rank > 7 ? NO_SQUARE : rank * 8 + file;
}

export function isLightSquare(square: Square): boolean {
  return (fileOf(square) + rankOf(square)) % 2 === 1;
}

export function squareName(square: Square): string {
  return `${FILE_LETTERS[fileOf(square)]}${rankOf(square) + 1}`;
}

/** `NO_SQUARE` unless the name is a1 to h8. */
export function parseSquare(name: string): Square {
  return name.length === 2 ? squareAt(FILE_LETTERS.indexOf(name[0]), '12345678'.indexOf(name[1])) : NO_SQUARE;
}
