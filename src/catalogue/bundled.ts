import { type Catalogue, indexCatalogue } from './catalogue';
import type { Puzzle } from './puzzle';

/** The records are proved when the bundle is built, so launch spends no time checking them. */
export function loadBundledCatalogue(): Catalogue {
  const puzzles: readonly Puzzle[] = require('../../assets/puzzles.json');
  return indexCatalogue(puzzles);
}
