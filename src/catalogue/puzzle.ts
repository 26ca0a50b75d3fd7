import type { Tag } from '../chess/patterns/tags';
import type { ColorName } from '../chess/piece';

export const THEMES = ['M1', 'M2', 'M3', 'M4', 'M5P'] as const;
export const LEVELS = ['INT', 'ADV', 'HIGH'] as const;

export type Theme = (typeof THEMES)[number];
export type Level = (typeof LEVELS)[number];

/** A mate to find: a puzzle of the catalogue, or an exercise. */
export interface Problem {
  readonly id: string;
  /** The position before the opponent's set-up move. */
  readonly fen: string;
  /** In UCI; the first is the opponent's set-up move. */
  readonly moves: readonly string[];
  readonly difficulty: number;
  /** Absent when it shows no named mate or motif. */
  readonly tags?: readonly Tag[];
}

export interface Puzzle extends Problem {
  /** Capped at 6: `mateLength` gives the true length. */
  readonly mateIn: number;
  readonly theme: Theme;
  readonly level: Level;
  readonly indexInGroup: number;
}

export const isPuzzle = (problem: Problem): problem is Puzzle => 'indexInGroup' in problem;

export const LEVEL_BANDS: Readonly<Record<Level, { readonly from: number; readonly to: number }>> = {
  INT: { from: 1200, to: 1799 },
  ADV: { from: 1800, to: 2199 },
  HIGH: { from: 2200, to: Infinity },
};

/** The level whose band holds a rating; Intermediate below every band. */
export function levelOfRating(rating: number): Level {
  if (rating >= LEVEL_BANDS.HIGH.from) return 'HIGH';
  return rating >= LEVEL_BANDS.ADV.from ? 'ADV' : 'INT';
}

export function themesAt(level: Level): readonly Theme[] {
  return level === 'HIGH' ? THEMES.slice(1) : THEMES;
}

export function themeFor(length: number): Theme {
  return THEMES[Math.min(length, THEMES.length) - 1];
}

export function mateLength(puzzle: Pick<Puzzle, 'moves'>): number {
  return puzzle.moves.length / 2;
}

/** The side that is not to move in the FEN, since the opponent moves first. */
export function solverOf(puzzle: Pick<Puzzle, 'fen'>): ColorName {
  return puzzle.fen.includes(' w ') ? 'black' : 'white';
}

/** Kings and pawns included, before the set-up move. */
export function menIn({ fen }: Pick<Puzzle, 'fen'>): number {
  return fen.replace(/ .*|[\d/]/g, '').length;
}
