import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import { levelOfRating } from '../../src/catalogue/puzzle';
import type { Tag } from '../../src/chess/patterns/tags';
import { emptyProgress, type Progress } from '../../src/training/progress';
import { stakeFor, toTenths } from '../../src/training/rating';
import { seededRandom } from '../fakes/seeded';

export interface Simulation {
  readonly puzzles: number;
  readonly weakAt?: Tag;
  /** How far the first rating lies from the player's true strength. */
  readonly misrated?: number;
}

const STRENGTH = 1550;
const WEAKNESS = 300;

const catalogue = loadBundledCatalogue();
const atLevel = catalogue.puzzles.filter(({ level }) => level === levelOfRating(STRENGTH));

/** Players of a fixed strength who take puzzles of their level at random. */
export function simulatePlayers(count: number, { puzzles, weakAt, misrated = 0 }: Simulation): Progress[] {
  const random = seededRandom(puzzles);
  const fresh = emptyProgress(catalogue, toTenths(STRENGTH + misrated));
  return Array.from({ length: count }, () => {
    let { rating } = fresh;
    const rated = Array.from({ length: puzzles }, () => {
      const puzzle = atLevel[Math.floor(random() * atLevel.length)];
      const strength = STRENGTH - (weakAt && puzzle.tags?.includes(weakAt) ? WEAKNESS : 0);
      const solved = random() < 1 / (1 + 10 ** ((puzzle.difficulty - strength) / 400));
      const { gain, loss } = stakeFor(rating, puzzle.difficulty);
      rating += solved ? gain : -loss;
      return { puzzle, solved, rating, activeMs: 0, at: 0 };
    });
    return { ...fresh, rating, rated };
  });
}
