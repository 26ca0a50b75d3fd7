import { Command } from 'commander';
import { LEVEL_BANDS, mateLength, menIn, type Problem, solverOf } from '../../../src/catalogue/puzzle';
import { type ExercisePaths, rebuildExercises } from '../exercises/build';
import { SPARSE_MEN } from '../exercises/forms';
import { BUNDLE_PATH, exercisesOption, lessonLinesOption, poolOption } from './options';

function describe(exercises: readonly Problem[]): Record<string, number> {
  const { from } = LEVEL_BANDS.INT;
  const difficulties = exercises.map(({ difficulty }) => difficulty);
  return {
    exercises: exercises.length,
    easiest: Math.min(...difficulties),
    hardest: Math.max(...difficulties),
    [`under ${from}`]: difficulties.filter((difficulty) => difficulty < from).length,
    [`${SPARSE_MEN} men or fewer`]: exercises.filter((exercise) => menIn(exercise) <= SPARSE_MEN).length,
    White: exercises.filter((exercise) => solverOf(exercise) === 'white').length,
  };
}

function printSummary(exercises: readonly Problem[]): void {
  const rows = [...new Set(exercises.map(mateLength))]
    .sort()
    .map((length) => [
      `Mate in ${length}`,
      describe(exercises.filter((exercise) => mateLength(exercise) === length)),
    ]);
  console.table({ ...Object.fromEntries(rows), All: describe(exercises) });
}

export const exercisesCommand = new Command('exercises')
  .description("write the unrated exercises of lessons and sprints, from the pool's spare puzzles")
  .addOption(poolOption())
  .addOption(lessonLinesOption())
  .addOption(exercisesOption())
  .action((paths: Omit<ExercisePaths, 'bundle'>) =>
    printSummary(rebuildExercises({ ...paths, bundle: BUNDLE_PATH })),
  );
