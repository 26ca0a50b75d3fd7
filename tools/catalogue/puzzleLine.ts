import type { Puzzle } from '../../src/catalogue/puzzle';

export type PuzzleLine = Pick<Puzzle, 'fen' | 'moves'>;
