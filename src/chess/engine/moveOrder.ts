import * as material from '../coach/material';
import { MAX_MOVES, type Move, MoveFlag, NO_MOVE } from '../move';
import * as moveGeneration from '../moveGeneration';
import { ROLE_POINTS } from '../piece';
import * as attackMap from './attackMap';
import type { AttackMap } from './attackMap';

const { pointsTaken } = material;
const { givesCheck } = moveGeneration;
const { ARMIES } = attackMap;
const { Promotion } = MoveFlag;
const POINTS = ROLE_POINTS;

/** From the last to be tried to the first. A killer is the quiet move that last refuted a line at its ply. */
export const MoveKind = { Blunder: 0, Quiet: 1, Sacrifice: 2, Killer: 3, Check: 4, Capture: 5 } as const;
const { Blunder, Quiet, Sacrifice, Killer, Check, Capture } = MoveKind;

/** A move's rank is its kind, shifted by so many bits, plus its merit among moves of that kind. */
const KIND_SHIFT = 24;
const NO_MERIT = 1 << (KIND_SHIFT - 1);

/** Hands out the moves of one ply of a search, the most promising first. */
export class MoveOrder {
  /** The search writes the moves here, and their number in `size`. */
  readonly moves = new Int32Array(MAX_MOVES);
  size = 0;
  /** Of the move that `takeBest` gave last. */
  kind = 0;
  private readonly ranks = new Int32Array(MAX_MOVES);
  private killer = NO_MOVE;

  /** `history[piece << 6 | to]` is how well each quiet move has done so far, at any ply. */
  constructor(
    readonly map: AttackMap,
    private readonly history: Int32Array,
  ) {}

  /** The map must be drawn. */
  rankByKind(): void {
    const { map, moves, ranks, history, killer } = this;
    const { position, attackers } = map;
    const { board, slots } = position;
    const enemies = ARMIES[position.turn ^ 1];
    for (let index = this.size - 1; index >= 0; index--) {
      const move = moves[index];
      const from = move & 63;
      const to = (move >> 6) & 63;
      const gain = board[to] !== 0 || move & Promotion ? pointsTaken(position, move) : 0;
      const checks = givesCheck(position, move);
      let kind: number = gain > 0 ? Capture : checks ? Check : Quiet;
      if (attackers[to] & enemies && map.risk(from, to) > gain && !(map.discovering & (1 << slots[from])))
        kind = kind === Quiet ? Blunder : Sacrifice;
      if (move === killer && kind < Killer) kind = Killer;
      const merit = gain > 0 ? this.gainMerit(move) + (checks ? 256 : 0) : history[(board[from] << 6) | to];
      ranks[index] = (kind << KIND_SHIFT) + NO_MERIT + merit;
    }
  }

  /** Quicker, and it needs no map, but it tells no kinds. */
  rankByGain(): void {
    for (let index = this.size - 1; index >= 0; index--)
      this.ranks[index] = this.gainMerit(this.moves[index]);
  }

  /** For a move that is tried before any is ranked. False if it is not there. */
  take(move: Move): boolean {
    const index = this.moves.lastIndexOf(move, this.size - 1);
    if (index >= 0) this.moves[index] = this.moves[--this.size];
    return index >= 0;
  }

  takeBest(): Move {
    const { moves, ranks } = this;
    const last = --this.size;
    let best = last;
    let rank = ranks[last];
    for (let index = 0; index < last; index++) if (ranks[index] > rank) rank = ranks[(best = index)];
    const move = moves[best];
    moves[best] = moves[last];
    ranks[best] = ranks[last];
    this.kind = rank >> KIND_SHIFT;
    return move;
  }

  /** Learns from a move that was searched `depth` plies deep and has been taken back. */
  noteTried(move: Move, depth: number, refutes: boolean): void {
    const { board } = this.map.position;
    const to = (move >> 6) & 63;
    if (board[to] !== 0) return;
    this.history[(board[move & 63] << 6) | to] += refutes ? 4 * depth * depth : -depth;
    if (refutes) this.killer = move;
  }

  /** The biggest victim first, taken by the smallest piece. */
  private gainMerit(move: Move): number {
    const { position } = this.map;
    return 16 * pointsTaken(position, move) - POINTS[position.board[move & 63] & 7];
  }
}
