import type { MateSearch } from '../../../src/chess/mateSearch';
import type { Move } from '../../../src/chess/move';
import type { Position } from '../../../src/chess/position';
import { checkingMoves } from '../../../src/chess/rules';

/** In points, after the set-up move: further ahead, the solver would not need the mate. */
export const LARGEST_LEAD = 3;
const EXTRA_MOVES = 2;

/** A move other than `listed` that mates by checks alone, at most two moves later than the puzzle does. */
export function rivalCheck(
  byChecks: MateSearch,
  position: Position,
  listed: Move,
  movesLeft: number,
): Move | undefined {
  return checkingMoves(position).find(
    (move) => move !== listed && byChecks.forcesMate(position, move, movesLeft + EXTRA_MOVES),
  );
}
