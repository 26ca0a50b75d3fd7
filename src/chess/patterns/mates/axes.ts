import { fileOf, rankOf, type Square } from '../../square';

/** `fileOf` or `rankOf`. */
export type Axis = (square: Square) => number;
export const AXES: readonly Axis[] = [fileOf, rankOf];

export function gap(axis: Axis, first: Square, second: Square): number {
  return Math.abs(axis(first) - axis(second));
}

export function isOnEdge(axis: Axis, square: Square): boolean {
  return axis(square) % 7 === 0;
}

export function isCorner(square: Square): boolean {
  return AXES.every((axis) => isOnEdge(axis, square));
}

export function isDiagonalAt(distance: number, first: Square, second: Square): boolean {
  return AXES.every((axis) => gap(axis, first, second) === distance);
}

/** On one file or rank, so many squares apart. */
export function isStraightAt(distance: number, first: Square, second: Square): boolean {
  const [files, ranks] = AXES.map((axis) => gap(axis, first, second));
  return files * ranks === 0 && files + ranks === distance;
}

export function isKnightsJump(first: Square, second: Square): boolean {
  return gap(fileOf, first, second) * gap(rankOf, first, second) === 2;
}

/** 1 along diagonals like a1–h8, and -1 along those that cross them. */
export function slopeOf(first: Square, second: Square): number {
  return Math.sign((fileOf(first) - fileOf(second)) * (rankOf(first) - rankOf(second)));
}
