import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import type { Puzzle } from '../../src/catalogue/puzzle';
import type { Sliced } from '../../src/chess/coach/slices';
import { type Chooser, chooserWith } from '../../src/chess/endings/setUp';
import { makePly, parseLine, type Ply } from '../../src/chess/line';
import { isCheckmate, legalMoves } from '../../src/chess/rules';
import { seededRandom } from '../fakes/seeded';

/** A move that leaves a puzzle's solution. */
export interface Deviation {
  readonly ply: Ply;
  /** The solver's moves left after it. */
  readonly movesLeft: number;
  /** The listed moves, from the one that it replaces. */
  readonly solution: readonly Ply[];
}

export function seededPick(seed: number): Chooser {
  return chooserWith(seededRandom(seed));
}

export function puzzlesWhere(isWanted: (puzzle: Puzzle) => boolean): Puzzle[] {
  return loadBundledCatalogue().puzzles.filter(isWanted);
}

/** Every move but the listed one at an index of `puzzle.moves`, checkmates aside. */
export function deviationsAt(puzzle: Puzzle, index: number): Deviation[] {
  const solution = parseLine(puzzle.fen, puzzle.moves).slice(index);
  const { before, move: listed } = solution[0];
  const movesLeft = Math.floor((puzzle.moves.length - index) / 2);
  return legalMoves(before)
    .map((move) => ({ ply: makePly(before, move), movesLeft, solution }))
    .filter(({ ply }) => ply.move !== listed && !isCheckmate(ply.after));
}

export function finish<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
