import type { Catalogue } from './catalogue';
import { loadExercises } from './exercises';
import type { Problem } from './puzzle';

/** Only an id that is no puzzle's loads the exercises. */
export function findProblem(catalogue: Catalogue, id: string): Problem | undefined {
  return catalogue.find(id) ?? loadExercises().find(id);
}
