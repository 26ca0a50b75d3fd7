import { median } from 'simple-statistics';
import { mateLength, type Puzzle, solverOf } from '../../../src/catalogue/puzzle';
import { isStriking, traitsOf } from '../candidate';
import { groupOf, GROUPS } from '../groups';
import type { PuzzleRecord } from './file';

interface Variety {
  /** Of the mates in 2 or more, those with a sacrifice or a quiet move. */
  readonly strikingShare: number;
  readonly whiteShare: number;
  /** Mates in 6 or more. */
  readonly longMates: number;
}

function shareOf(puzzles: readonly PuzzleRecord[], holds: (puzzle: PuzzleRecord) => boolean): number {
  return puzzles.filter(holds).length / Math.max(1, puzzles.length);
}

export function varietyOf(puzzles: readonly PuzzleRecord[]): Variety {
  const combinations = puzzles.filter((puzzle) => mateLength(puzzle) > 1);
  return {
    strikingShare: shareOf(combinations, ({ tags = [] }) => isStriking(tags)),
    whiteShare: shareOf(puzzles, (puzzle) => solverOf(puzzle) === 'white'),
    longMates: puzzles.filter((puzzle) => mateLength(puzzle) >= 6).length,
  };
}

function describe(puzzles: readonly Puzzle[]): Record<string, number> {
  const difficulties = puzzles.map(({ difficulty }) => difficulty);
  const { strikingShare, whiteShare } = varietyOf(puzzles);
  return {
    puzzles: puzzles.length,
    easiest: Math.min(...difficulties),
    median: Math.round(median(difficulties)),
    hardest: Math.max(...difficulties),
    'sacrifice or quiet %': Math.round(strikingShare * 100),
    'White %': Math.round(whiteShare * 100),
  };
}

export function printSummary(puzzles: readonly Puzzle[]): void {
  const groups = GROUPS.map((group) => [
    group.name,
    describe(puzzles.filter((puzzle) => groupOf(puzzle) === group)),
  ]);
  console.table({ ...Object.fromEntries(groups), All: describe(puzzles) });
  const traits: Record<string, number> = {};
  for (const trait of puzzles.flatMap(traitsOf).sort()) traits[trait] = (traits[trait] ?? 0) + 1;
  console.table(traits);
}
