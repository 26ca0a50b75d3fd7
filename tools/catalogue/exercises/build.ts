import { existsSync } from 'node:fs';
import { shuffle } from 'simple-statistics';
import type { Problem } from '../../../src/catalogue/puzzle';
import { seededRandom } from '../../seededRandom';
import { readBundle, writeBundle } from '../bundle/file';
import { appraise, type CandidatePuzzle } from '../candidate';
import { loadRater } from '../difficulty/rater';
import { contentId, SeenPositions } from '../identity';
import { readPool } from '../pool';
import { flawOf } from '../proof/prove';
import { meetQuotas } from './choose';
import { QUOTAS } from './quotas';
import { exerciseFaults } from './shape';

const SEED = 1;

export interface ExercisePaths {
  readonly pool: string;
  readonly lessons: string;
  readonly bundle: string;
  readonly exercises: string;
}

function refuseIfAny(faults: readonly string[]): void {
  if (faults.length > 0) throw new Error(['No exercises were written.', ...faults].join('\n'));
}

function recordOf({ fen, moves, difficulty, tags }: CandidatePuzzle): Problem {
  return { id: contentId({ fen, moves }), fen, moves, difficulty, ...(tags.length > 0 && { tags }) };
}

/** Lessons and stored sprints name exercises by id, so those that have shipped stay. Easiest first. */
export function rebuildExercises(paths: ExercisePaths): Problem[] {
  const picked = readPool(paths.lessons);
  refuseIfAny(
    picked.flatMap((line) => {
      const flaw = flawOf(line);
      return flaw ? [`${paths.lessons}: ${line.fen}: ${flaw}`] : [];
    }),
  );
  const shipped = existsSync(paths.exercises) ? readBundle(paths.exercises) : [];
  const puzzles = readBundle(paths.bundle);
  const seen = new SeenPositions(puzzles);
  const unused = readPool(paths.pool).filter((entry) => !entry.lichess && !seen.hasAnyOf(entry));
  // The miner filled the easy groups first, so the pool's own order is no fair sample.
  const spare = shuffle(unused, seededRandom(SEED));
  const rate = loadRater();
  const kept = [...shipped, ...picked].filter((line) => seen.claim(line)).map((line) => appraise(line, rate));
  const exercises = meetQuotas({ kept, spare, seen }, QUOTAS, rate)
    .map(recordOf)
    .sort((first, second) => first.difficulty - second.difficulty);
  refuseIfAny(exerciseFaults(exercises, puzzles));
  writeBundle(paths.exercises, exercises);
  return exercises;
}
