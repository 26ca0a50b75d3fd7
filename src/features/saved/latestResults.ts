import type { Puzzle } from '../../catalogue/puzzle';
import type { Attempt } from '../../training/attempt';

/** In the order of the puzzles. */
export function latestResultsOn(puzzles: readonly Puzzle[], results: readonly Attempt[]): Attempt[] {
  const missing = new Set(puzzles.map(({ id }) => id));
  const latest = new Map<string, Attempt>();
  for (let index = results.length - 1; index >= 0 && missing.size > 0; index--) {
    const result = results[index];
    if (missing.delete(result.puzzleId)) latest.set(result.puzzleId, result);
  }
  return puzzles.flatMap(({ id }) => latest.get(id) ?? []);
}
