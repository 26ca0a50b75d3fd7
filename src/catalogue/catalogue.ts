import type { Level, Puzzle, Theme } from './puzzle';

export interface Catalogue {
  readonly puzzles: readonly Puzzle[];
  find(id: string): Puzzle | undefined;
  /** Its index in `puzzles`, or -1. */
  readonly placeOf: (id: string) => number;
  /** In map order, from easiest to hardest. */
  group(level: Level, theme: Theme): readonly Puzzle[];
}

export function indexCatalogue(puzzles: readonly Puzzle[]): Catalogue {
  const emptyLevel = (): Record<Theme, Puzzle[]> => ({ M1: [], M2: [], M3: [], M4: [], M5P: [] });
  const groups = { INT: emptyLevel(), ADV: emptyLevel(), HIGH: emptyLevel() };
  const places = new Map<string, number>();
  puzzles.forEach((puzzle, place) => {
    places.set(puzzle.id, place);
    groups[puzzle.level][puzzle.theme][puzzle.indexInGroup - 1] = puzzle;
  });
  const placeOf = (id: string): number => places.get(id) ?? -1;
  return {
    puzzles,
    placeOf,
    find: (id) => puzzles[placeOf(id)],
    group: (level, theme) => groups[level][theme],
  };
}
