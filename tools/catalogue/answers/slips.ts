import { makePly, parseLine, type Ply, solverTurns } from '../../../src/chess/line';
import { hasMove } from '../../../src/chess/moveGeneration';
import { legalMoves } from '../../../src/chess/rules';
import type { PuzzleLine } from '../puzzleLine';

export interface Slip {
  readonly played: Ply;
  /** From the move that should have been played. */
  readonly solution: readonly Ply[];
}

/** For each of the solver's turns, the wrong moves that leave the defender a reply. */
export function slipsByTurn({ fen, moves }: PuzzleLine): Slip[][] {
  const line = parseLine(fen, moves);
  return solverTurns(line.map((_, step) => line.slice(step))).map((solution) =>
    legalMoves(solution[0].before)
      .filter((move) => move !== solution[0].move)
      .map((move) => ({ played: makePly(solution[0].before, move), solution }))
      .filter(({ played }) => hasMove(played.after)),
  );
}
