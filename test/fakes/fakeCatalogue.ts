import { type Catalogue, indexCatalogue } from '../../src/catalogue/catalogue';
import { LEVEL_BANDS, LEVELS, type Puzzle, THEMES, themesAt } from '../../src/catalogue/puzzle';
import type { Tag } from '../../src/chess/patterns/tags';

const BAND_WIDTH = 400;
const TAG_CYCLE: readonly (readonly Tag[] | undefined)[] = [
  ['backRankMate'],
  ['smotheredMate', 'sacrifice'],
  undefined,
];

/** Records without positions, whose difficulties climb evenly through the first 400 points of each level. */
export function fakeCatalogue(groupSize: number): Catalogue {
  const groups = LEVELS.flatMap((level) => themesAt(level).map((theme) => ({ level, theme })));
  const puzzles = groups.flatMap(({ level, theme }, group) =>
    Array.from({ length: groupSize }, (_, index): Puzzle => ({
      id: (group * groupSize + index).toString(16).padStart(5, 'p'),
      fen: '',
      moves: [],
      mateIn: THEMES.indexOf(theme) + 1,
      difficulty: LEVEL_BANDS[level].from + Math.floor((index * BAND_WIDTH) / groupSize),
      theme,
      level,
      indexInGroup: index + 1,
      tags: TAG_CYCLE[index % TAG_CYCLE.length],
    })),
  );
  return indexCatalogue(puzzles);
}
