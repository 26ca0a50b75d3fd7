import { mateLength } from '../../src/catalogue/puzzle';
import { solverTurns } from '../../src/chess/line';
import type { Tag } from '../../src/chess/patterns/tags';
import { tagsOf } from '../../src/chess/patterns/tagsOf';
import type { PoolEntry } from './pool';
import type { PuzzleLine } from './puzzleLine';

export type Rate = (line: PuzzleLine) => number;

export interface CandidatePuzzle extends PoolEntry {
  readonly difficulty: number;
  readonly tags: readonly Tag[];
}

export function appraise(entry: PoolEntry, rate: Rate): CandidatePuzzle {
  const difficulty = entry.lichess?.rating ?? rate(entry);
  return { ...entry, difficulty, tags: tagsOf(entry.fen, entry.moves) };
}

export function isStriking(tags: readonly string[]): boolean {
  return tags.includes('sacrifice') || tags.includes('quietMove');
}

/** What is rare enough to be sought: the tags, and a few things that have none. */
export function traitsOf(puzzle: PuzzleLine & { readonly tags?: readonly Tag[] }): string[] {
  const length = mateLength(puzzle);
  const underpromotes = solverTurns(puzzle.moves).some((move) => /[rbn]$/.test(move));
  return [
    ...(puzzle.tags ?? []),
    ...(underpromotes ? ['underpromotion'] : []),
    ...(length >= 6 ? [`mateIn${length}`] : []),
  ];
}
