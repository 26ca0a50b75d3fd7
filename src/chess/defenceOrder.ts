import { type Move, NO_MOVE } from './move';
import * as moveGeneration from './moveGeneration';
import { Role } from './piece';
import type { Position } from './position';

const { givesCheck } = moveGeneration;
const { Pawn } = Role;

/** How many other defences in a row it takes to unseat the usual one. */
const MOST_CREDIT = 3;

/** The order in which a mate search tries defences, learnt from those that held with as many moves to go. */
export class DefenceOrder {
  private readonly promise: Int32Array;
  private readonly latest: Int32Array;
  /** Meeting different moves with one quiet defence makes their lines transpose. */
  private readonly usual: Int32Array;
  private readonly credit: Int32Array;

  /** It orders ranges of the search's `stack` in place. */
  constructor(
    private readonly stack: Int32Array,
    longestMate: number,
    private readonly checksOnly: boolean,
  ) {
    this.promise = new Int32Array(stack.length);
    this.latest = new Int32Array(longestMate + 1);
    this.usual = new Int32Array(longestMate + 1);
    this.credit = new Int32Array(longestMate + 1);
  }

  noteHeld(position: Position, moves: number, move: Move): void {
    this.latest[moves] = move;
    if (this.checksOnly || moves === 1 || position.board[(move >> 6) & 63] !== 0) return;
    if (position.isCheck()) return;
    const { usual, credit } = this;
    if (usual[moves] === move) credit[moves] = Math.min(credit[moves] + 1, MOST_CREDIT);
    else if (credit[moves] > 0) credit[moves]--;
    else usual[moves] = move;
  }

  latestAt(moves: number): Move {
    return this.latest[moves];
  }

  /** The latest defence, if it is an ordinary move that can be made here, king safety aside. */
  repeatable(position: Position, moves: number): Move {
    const { board, turn } = position;
    const move = this.latest[moves];
    const from = move & 63;
    const to = move >> 6;
    const piece = board[from];
    if (to > 63 || piece === 0 || piece >> 3 !== turn) return NO_MOVE;
    const victim = board[to];
    const isPawn = (piece & 7) === Pawn;
    if ((victim !== 0 && victim >> 3 === turn) || (isPawn && (to < 8 || to >= 56))) return NO_MOVE;
    return (isPawn && victim === 0 ? to === from + 8 - 16 * turn : position.attacks(from, to))
      ? move
      : NO_MOVE;
  }

  /** Takes a move out of the range, which then starts one later. False if it is not there. */
  take(move: Move, start: number, end: number): boolean {
    const { stack } = this;
    for (let index = start; index < end; index++) {
      if (stack[index] !== move) continue;
      stack[index] = stack[start];
      return true;
    }
    return false;
  }

  /** Checks and captures leave the attacker the fewest moves to try, above all when its quiet moves count. */
  rank(position: Position, moves: number, hint: Move, start: number, end: number): void {
    const { stack, promise } = this;
    const latest = this.latest[moves];
    const usual = this.usual[moves];
    const checkPromise = this.checksOnly || moves === 1 ? 16 : 40;
    for (let index = start; index < end; index++) {
      const move = stack[index];
      const victim = position.board[(move >> 6) & 63] & 7;
      promise[index] =
        (givesCheck(position, move) ? checkPromise : 0) +
        victim * 3 +
        (move === usual ? 14 : 0) +
        (move === latest ? 7 : 0) +
        (move === hint ? 4 : 0);
    }
  }

  takeMostPromising(start: number, end: number): Move {
    const { stack, promise } = this;
    let best = start;
    for (let index = start + 1; index < end; index++) if (promise[index] > promise[best]) best = index;
    const move = stack[best];
    stack[best] = stack[start];
    promise[best] = promise[start];
    return move;
  }
}
