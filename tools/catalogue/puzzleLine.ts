import type { Puzzle } from '../../src/catalogue/puzzle';
import type { Ply } from '../../src/chess/line';

export type PuzzleLine = Pick<Puzzle, 'fen' | 'moves'>;

export function solverPlies(plies: readonly Ply[]): Ply[] {
  return plies.filter((_, index) => index % 2 === 1);
}
