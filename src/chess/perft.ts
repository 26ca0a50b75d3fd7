import { MAX_MOVES } from './move';
import { generateMoves } from './moveGeneration';
import type { Position } from './position';

/** Counts the legal move sequences of a given length: the standard check of a move generator. */
export function perft(position: Position, depth: number): number {
  const moves = new Int32Array(MAX_MOVES * depth);
  const count = (pliesLeft: number, start: number): number => {
    const end = generateMoves(position, moves, start);
    if (pliesLeft === 1) return end - start;
    let total = 0;
    for (let index = start; index < end; index++) {
      position.play(moves[index]);
      total += count(pliesLeft - 1, end);
      position.undo();
    }
    return total;
  };
  return depth === 0 ? 1 : count(depth, 0);
}
