import * as mateInOne from './mateInOne';
import { MateTable } from './mateTable';
import { MAX_MOVES, type Move } from './move';
import * as moveGeneration from './moveGeneration';
import { Role } from './piece';
import type { Position } from './position';
import { checkingMoves, isCheckmate, legalMoves } from './rules';

const { generateChecks, generateMoves, givesCheck } = moveGeneration;
const { matesAtOnce } = mateInOne;
const { Pawn } = Role;

const LONGEST_MATE = 32;
const OUT_OF_BUDGET = new Error('The mate search ran out of budget');

interface MateSearchOptions {
  /** The attacker gives check with every move. */
  readonly checksOnly?: boolean;
  /** Each of two tables holds `2 ** tableBits` positions of 24 bytes. */
  readonly tableBits?: number;
}

/**
 * An exact search for forced mates. `moves` always counts the attacker's moves. What it proves is kept
 * between questions, so asking again after running out of budget goes on from about where it stopped.
 */
export class MateSearch {
  /** Positions visited since the search was made. */
  nodes = 0;
  private nodeLimit = Infinity;
  private readonly checksOnly: boolean;
  // Apart, because one position can be asked about with the side to move attacking or defending.
  private readonly attacks: MateTable;
  private readonly defences: MateTable;
  private readonly stack = new Int32Array(MAX_MOVES * 2 * (LONGEST_MATE + 1));
  private readonly promise = new Int32Array(this.stack.length);
  private readonly lastDefence = new Int32Array(LONGEST_MATE + 1);
  private quietDefence: Move = 0;

  constructor({ checksOnly = false, tableBits = 16 }: MateSearchOptions = {}) {
    this.checksOnly = checksOnly;
    this.attacks = new MateTable(tableBits);
    this.defences = new MateTable(tableBits);
  }

  /** The answer to `question`, or undefined if it needs more than `nodes`; `position` is then put back. */
  within<Answer>(nodes: number, position: Position, question: () => Answer): Answer | undefined {
    const { ply } = position;
    const outerLimit = this.nodeLimit;
    this.nodeLimit = Math.min(outerLimit, this.nodes + nodes);
    try {
      return question();
    } catch (error) {
      if (error !== OUT_OF_BUDGET) throw error;
      while (position.ply > ply) position.undo();
      return undefined;
    } finally {
      this.nodeLimit = outerLimit;
    }
  }

  /** Whether the side to move forces mate in `moves` or fewer. */
  canMate(position: Position, moves: number): boolean {
    return moves > 0 && this.attack(position, checkedLength(moves), 0);
  }

  /** Whether the side to move is mated already or, whatever it plays, within `moves`. */
  isLost(position: Position, moves: number): boolean {
    return moves > 0 ? this.defend(position, checkedLength(moves), 0) : isCheckmate(position);
  }

  /** The length of the shortest mate for the side to move, or 0 if there is none within `moves`. */
  shortestMate(position: Position, moves: number): number {
    for (let length = 1; length <= moves; length++) if (this.canMate(position, length)) return length;
    return 0;
  }

  /** Whether `move` forces mate within `moves`, itself included. */
  forcesMate(position: Position, move: Move, moves: number): boolean {
    position.play(move);
    const mates = this.isLost(position, moves - 1);
    position.undo();
    return mates;
  }

  /** The moves that force mate within `moves`, stopping once `most` are found. */
  matingMoves(position: Position, moves: number, most = Infinity): Move[] {
    const found: Move[] = [];
    const checks = checkingMoves(position);
    const others =
      this.checksOnly || moves === 1 ? [] : legalMoves(position).filter((move) => !checks.includes(move));
    for (const move of checks.concat(others)) {
      if (this.forcesMate(position, move, moves) && found.push(move) >= most) break;
    }
    return found;
  }

  private attack(position: Position, moves: number, start: number): boolean {
    if (++this.nodes > this.nodeLimit) throw OUT_OF_BUDGET;
    if (moves === 1) return matesAtOnce(position);
    const { attacks, stack } = this;
    const known = attacks.verdict(attacks.entryOf(position), moves);
    if (known !== undefined) return known;
    // Most defences lose quickly, and the shallow pass leaves the best ones in the table for the deep pass.
    if (this.attack(position, moves - 1, start)) return true;

    for (let pass = 0; pass < (this.checksOnly ? 1 : 2); pass++) {
      const end = (pass === 0 ? generateChecks : generateMoves)(position, stack, start);
      for (let index = start; index < end; index++) {
        const move = stack[index];
        if (pass === 1 && givesCheck(position, move)) continue;
        position.play(move);
        const mates =
          pass === 1 && moves === 2
            ? this.defendQuietMove(position, end)
            : this.defend(position, moves - 1, end);
        position.undo();
        if (mates) return attacks.record(position, moves, true, 0);
      }
    }
    return attacks.record(position, moves, false, 0);
  }

  /** One defence answers nearly every quiet move, so it is tried before any others are generated. */
  private defendQuietMove(position: Position, start: number): boolean {
    const move = this.quietDefence;
    if (isPlayable(position, move)) {
      const { turn } = position;
      position.play(move);
      const holds =
        !position.isAttacked(position.squares[turn << 4], position.turn) && !matesAtOnce(position);
      position.undo();
      this.nodes++;
      if (holds) return false;
    }
    const loses = this.defend(position, 1, start);
    this.quietDefence = this.lastDefence[1];
    return loses;
  }

  /** True when every defence loses. */
  private defend(position: Position, moves: number, start: number): boolean {
    this.nodes++;
    const { defences, stack } = this;
    const entry = defences.entryOf(position);
    const known = defences.verdict(entry, moves);
    if (known !== undefined) return known;
    const hint = defences.bestMove(entry) || (moves === 1 ? this.lastDefence[1] : 0);
    const end = generateMoves(position, stack, start);
    if (end === start) return position.isCheck();

    const unranked = moves === 1 && this.bringForward(hint, start, end) ? start + 1 : start;
    for (let index = start; index < end; index++) {
      if (index === unranked) this.rankDefences(position, moves, hint, index, end);
      const move = index < unranked ? hint : this.takeMostPromising(index, end);
      position.play(move);
      const loses = this.attack(position, moves, end);
      position.undo();
      if (!loses) {
        this.lastDefence[moves] = move;
        return defences.record(position, moves, false, move);
      }
    }
    return defences.record(position, moves, true, 0);
  }

  private bringForward(move: Move, start: number, end: number): boolean {
    const { stack } = this;
    for (let index = start; index < end; index++) {
      if (stack[index] !== move) continue;
      stack[index] = stack[start];
      return true;
    }
    return false;
  }

  /** Checks and captures leave the attacker the fewest moves to try. */
  private rankDefences(position: Position, moves: number, hint: Move, start: number, end: number): void {
    const { stack, promise } = this;
    const recent = this.lastDefence[moves];
    for (let index = start; index < end; index++) {
      const move = stack[index];
      const victim = position.board[(move >> 6) & 63] & 7;
      promise[index] =
        (givesCheck(position, move) ? 16 : 0) +
        victim * 3 +
        (move === recent ? 7 : 0) +
        (move === hint ? 4 : 0);
    }
  }

  private takeMostPromising(start: number, end: number): Move {
    const { stack, promise } = this;
    let best = start;
    for (let index = start + 1; index < end; index++) if (promise[index] > promise[best]) best = index;
    const move = stack[best];
    stack[best] = stack[start];
    promise[best] = promise[start];
    return move;
  }
}

function checkedLength(moves: number): number {
  if (moves > LONGEST_MATE) throw new Error(`The mate search goes up to ${LONGEST_MATE} moves, not ${moves}`);
  return moves;
}

/** Whether a move from another position can be made here, king safety aside. Never a special move. */
function isPlayable(position: Position, move: Move): boolean {
  const { board, turn } = position;
  const from = move & 63;
  const to = move >> 6;
  const piece = board[from];
  if (to > 63 || piece === 0 || piece >> 3 !== turn) return false;
  if (board[to] !== 0)
    return (
      board[to] >> 3 !== turn && position.attacks(from, to) && ((piece & 7) !== Pawn || (to >= 8 && to < 56))
    );
  return (piece & 7) === Pawn
    ? to === from + 8 - 16 * turn && to >= 8 && to < 56
    : position.attacks(from, to);
}
