import type { PuzzleRecord } from '../bundle/file';
import { contentFaults } from '../bundle/shape';
import { QUOTAS } from './quotas';

/** All that the exercises must satisfy beyond each one's proof. Their moves must be legal. */
export function exerciseFaults(
  exercises: readonly PuzzleRecord[],
  puzzles: readonly PuzzleRecord[],
): string[] {
  const rated = exercises.flatMap(({ difficulty, ...line }) => (difficulty ? [{ ...line, difficulty }] : []));
  const shortfalls = QUOTAS.flatMap(({ name, least, fits }) => {
    const count = rated.filter(fits).length;
    return count < least ? [`There are ${count} ${name}, not ${least} or more`] : [];
  });
  const unrated = exercises
    .filter(({ difficulty }) => !difficulty)
    .map(({ id }) => `${id}: difficulty is missing`);
  return [...shortfalls, ...unrated, ...contentFaults(exercises, puzzles)];
}
