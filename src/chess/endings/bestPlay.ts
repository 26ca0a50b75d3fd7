import type { Move } from '../move';
import type { Position } from '../position';
import { legalMoves } from '../rules';
import { type EndingTables, movesToMate, NEVER } from './table';

/** What `measure` makes of the position after each legal move, in their order. */
function measureMoves(position: Position, measure: (after: Position) => number): number[] {
  return legalMoves(position).map((move) => {
    position.play(move);
    const value = measure(position);
    position.undo();
    return value;
  });
}

function movesWithLeast(position: Position, measure: (after: Position) => number): Move[] {
  const values = measureMoves(position, measure);
  const least = Math.min(...values);
  return legalMoves(position).filter((_, index) => values[index] === least);
}

/** With the lone king to move: how many more moves the stronger side needs, which is 0 at checkmate. */
export function movesStillNeeded(tables: EndingTables, position: Position): number {
  const distances = measureMoves(position, (after) => movesToMate(tables, after));
  return distances.length > 0 || position.isCheck() ? Math.max(0, ...distances) : NEVER;
}

export function quickestMoves(tables: EndingTables, position: Position): Move[] {
  return movesWithLeast(position, (after) => movesStillNeeded(tables, after));
}

export function longestDefences(tables: EndingTables, position: Position): Move[] {
  return movesWithLeast(position, (after) => -movesToMate(tables, after));
}
