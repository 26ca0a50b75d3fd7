import {
  type Level,
  LEVEL_BANDS,
  levelOfRating,
  LEVELS,
  mateLength,
  type Puzzle,
  type Theme,
  themeFor,
  themesAt,
} from '../../src/catalogue/puzzle';

export const BUNDLE_SIZE = 12_017;
export const SMALLEST_GROUP = 400;
export const LARGEST_GROUP = 1000;

export interface Group {
  readonly level: Level;
  readonly theme: Theme;
  readonly name: string;
}

export const GROUPS: readonly Group[] = LEVELS.flatMap((level) =>
  themesAt(level).map((theme) => ({ level, theme, name: `${theme} ${level}` })),
);

/** Undefined below the lowest band, and for a mate in 1 at High Level. */
export function groupOf(puzzle: Pick<Puzzle, 'moves' | 'difficulty'>): Group | undefined {
  if (puzzle.difficulty < LEVEL_BANDS.INT.from) return undefined;
  const level = levelOfRating(puzzle.difficulty);
  const theme = themeFor(mateLength(puzzle));
  return GROUPS.find((group) => group.level === level && group.theme === theme);
}

/** The record's `mateIn` stops at 6, which stands for 6 or more. */
export function cappedLength(puzzle: Pick<Puzzle, 'moves'>): number {
  return Math.min(mateLength(puzzle), 6);
}
