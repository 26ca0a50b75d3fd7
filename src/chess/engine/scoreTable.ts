import type { Move } from '../move';
import type { Position } from '../position';

const KEY = 0;
const DEPTH = 1;
const AT_LEAST = 2;
const AT_MOST = 3;
const BEST_MOVE = 4;
const ENTRY_SIZE = 5;
const BITS = 15;

function entryOf({ hashLow, turn }: Position): number {
  return ((hashLow ^ turn) & ((1 << BITS) - 1)) * ENTRY_SIZE;
}

/** What a search has found about positions. A new position replaces the one that held its entry. */
export class ScoreTable {
  private readonly entries = new Int32Array(ENTRY_SIZE << BITS);

  /** A score outside the window, if a search as deep has already shown it. */
  cutOff(position: Position, depth: number, alpha: number, beta: number): number | undefined {
    const { entries } = this;
    const entry = entryOf(position);
    if (entries[entry + KEY] !== position.hashHigh || entries[entry + DEPTH] < depth) return undefined;
    if (entries[entry + AT_LEAST] >= beta) return entries[entry + AT_LEAST];
    return entries[entry + AT_MOST] <= alpha ? entries[entry + AT_MOST] : undefined;
  }

  /** It may be another position's, so it only serves to order moves. */
  bestMove(position: Position): Move {
    return this.entries[entryOf(position) + BEST_MOVE];
  }

  record(position: Position, depth: number, atLeast: number, atMost: number, bestMove: Move): void {
    const { entries } = this;
    const entry = entryOf(position);
    entries[entry + KEY] = position.hashHigh;
    entries[entry + DEPTH] = depth;
    entries[entry + AT_LEAST] = atLeast;
    entries[entry + AT_MOST] = atMost;
    if (bestMove !== 0) entries[entry + BEST_MOVE] = bestMove;
  }
}
