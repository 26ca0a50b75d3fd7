import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { loadExercises } from '../../../src/catalogue/exercises';
import type { Problem } from '../../../src/catalogue/puzzle';

/** Everything that has stored answers. */
export function bundledProblems(): Problem[] {
  return [...loadBundledCatalogue().puzzles, ...loadExercises().all];
}
