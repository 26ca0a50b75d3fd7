import type { Problem } from './puzzle';

/** What lessons and sprints draw on. An exercise is never rated, and is in no count of puzzles. */
export interface ExerciseSet {
  /** From easiest to hardest. */
  readonly all: readonly Problem[];
  find(id: string): Problem | undefined;
}

let loaded: ExerciseSet | undefined;

/** The asset is read at the first call, so launch spends nothing on it. */
export function loadExercises(): ExerciseSet {
  if (!loaded) {
    const all: readonly Problem[] = require('../../assets/exercises.json');
    const byId = new Map(all.map((exercise) => [exercise.id, exercise]));
    loaded = { all, find: (id) => byId.get(id) };
  }
  return loaded;
}
