import type { Move } from './move';
import type { Position } from './position';

const HASH_LOW = 0;
const HASH_HIGH = 1;
const RIGHTS = 2;
const MATES_WITHIN = 3;
const HOLDS_FOR = 4;
const BEST_MOVE = 5;
const ENTRY_SIZE = 6;
const NEVER = 1000;

/** What searches have proved about positions. A new position replaces the one that held its entry. */
export class MateTable {
  private readonly entries: Int32Array;
  private readonly mask: number;

  constructor(bits: number) {
    this.entries = new Int32Array(ENTRY_SIZE << bits);
    this.mask = (1 << bits) - 1;
  }

  /** The position's entry, blank if it is new. Valid until the next call. */
  entryOf(position: Position): number {
    const { entries } = this;
    const { hashLow, hashHigh } = position;
    const rights = position.rights();
    const entry = ((hashLow ^ rights) & this.mask) * ENTRY_SIZE;
    if (
      entries[entry + HASH_HIGH] !== hashHigh ||
      entries[entry + HASH_LOW] !== hashLow ||
      entries[entry + RIGHTS] !== rights
    ) {
      entries[entry + HASH_LOW] = hashLow;
      entries[entry + HASH_HIGH] = hashHigh;
      entries[entry + RIGHTS] = rights;
      entries[entry + MATES_WITHIN] = NEVER;
      entries[entry + HOLDS_FOR] = 0;
      entries[entry + BEST_MOVE] = 0;
    }
    return entry;
  }

  /** Whether the attacker mates within so many moves, if that is known. */
  verdict(entry: number, moves: number): boolean | undefined {
    if (this.entries[entry + MATES_WITHIN] <= moves) return true;
    return this.entries[entry + HOLDS_FOR] >= moves ? false : undefined;
  }

  bestMove(entry: number): Move {
    return this.entries[entry + BEST_MOVE];
  }

  record(position: Position, moves: number, mates: boolean, bestMove: Move): boolean {
    const entry = this.entryOf(position);
    this.entries[entry + (mates ? MATES_WITHIN : HOLDS_FOR)] = moves;
    if (bestMove !== 0) this.entries[entry + BEST_MOVE] = bestMove;
    return mates;
  }
}
