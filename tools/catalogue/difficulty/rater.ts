import type { Rate } from '../candidate';
import { puzzleRow, readPuzzle } from './features/puzzle';
import { Forest } from './forest';
import { type Model, MODEL_PATH, readModel } from './model';

/** Estimates a mate's Lichess puzzle rating, as a whole number, from its position and moves alone. */
export function loadRater(model: Model = readModel(MODEL_PATH)): Rate {
  const instinct = new Forest(model.instinct);
  const turn = new Forest(model.turn);
  const puzzle = new Forest(model.puzzle);
  return (line) => Math.round(puzzle.predict(puzzleRow(readPuzzle(line, instinct), turn)));
}
