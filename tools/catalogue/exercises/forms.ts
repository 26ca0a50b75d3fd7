import { mateLength } from '../../../src/catalogue/puzzle';
import { formatFen } from '../../../src/chess/fen';
import { parseLine } from '../../../src/chess/line';
import type { Position } from '../../../src/chess/position';
import { legalMoves, materialLead } from '../../../src/chess/rules';
import { LARGEST_LEAD } from '../proof/fairness';
import type { PuzzleLine } from '../puzzleLine';
import { thinned } from './thin';

const LONGEST_MATE = 4;
/** Longer mates are dear to prove again for each man taken off. */
const LONGEST_THINNED_MATE = 2;
export const SPARSE_MEN = 10;
const BARE_MEN = 6;

/** The rest of a puzzle's proof holds from any of its moves on. */
function isFairStart(start: Position): boolean {
  return legalMoves(start).length > 1 && materialLead(start, start.turn) <= LARGEST_LEAD;
}

/** The line from each of the opponent's moves on, the longest first. */
function tailsOf({ fen, moves }: PuzzleLine): PuzzleLine[] {
  return parseLine(fen, moves).flatMap(({ before, after }, index) =>
    index % 2 === 0 && isFairStart(after) ? [{ fen: formatFen(before), moves: moves.slice(index) }] : [],
  );
}

/** The exercises that one puzzle might become: itself or its last moves, on its own board or a thinner one. */
export function formsOf(puzzle: PuzzleLine): PuzzleLine[] {
  const tails = tailsOf(puzzle).filter((tail) => mateLength(tail) <= LONGEST_MATE);
  const sparse = tails
    .filter((tail) => mateLength(tail) <= LONGEST_THINNED_MATE)
    .map((tail) => thinned(tail, SPARSE_MEN));
  const bare = sparse.map((tail) => thinned(tail, BARE_MEN));
  return [...new Set([...tails, ...sparse, ...bare])];
}
