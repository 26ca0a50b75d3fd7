import { storedWrongMove } from '../../src/catalogue/answers';
import { solverTurns } from '../../src/chess/line';
import { deviationsAt, puzzlesWhere, seededPick } from './deviations';

/** Every wrong move of some puzzles, as the app explains it. */
export function refutationsOf(puzzleCount: number, seed: number) {
  const pick = seededPick(seed);
  const puzzles = puzzlesWhere(() => true);
  return Array.from({ length: puzzleCount }, () => pick(puzzles)).flatMap((puzzle) =>
    solverTurns([...puzzle.moves.keys()])
      .flatMap((step) => deviationsAt(puzzle, step))
      .map(({ ply, solution }) => ({ ...storedWrongMove(puzzle.id, ply, solution)!, solution })),
  );
}
