import { DefenceOrder } from './defenceOrder';
import * as mateInOne from './mateInOne';
import { MateTable } from './mateTable';
import { MAX_MOVES, type Move } from './move';
import * as moveGeneration from './moveGeneration';
import type { Position } from './position';
import { checkingMoves, isCheckmate, legalMoves } from './rules';

const { generateChecks, generateMoves, givesCheck } = moveGeneration;
const { checkMates, mayMateAtOnce } = mateInOne;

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
  private readonly order: DefenceOrder;

  constructor({ checksOnly = false, tableBits = 16 }: MateSearchOptions = {}) {
    this.checksOnly = checksOnly;
    this.attacks = new MateTable(tableBits);
    this.defences = new MateTable(tableBits);
    this.order = new DefenceOrder(this.stack, LONGEST_MATE, checksOnly);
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
    if (moves <= 0) return isCheckmate(position);
    if (!this.checksOnly && this.holdsAgain(position, moves, 0)) return false;
    return this.defend(position, checkedLength(moves), 0);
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

  /**
   * A shallow pass is given `checksEnd`, where the position's checks end on the stack. It leaves quiet
   * mates in 2 to the deep pass, since they are rare and slow to rule out.
   */
  private attack(position: Position, moves: number, start: number, checksEnd?: number): boolean {
    if (++this.nodes > this.nodeLimit) throw OUT_OF_BUDGET;
    const { attacks, stack } = this;
    const known = moves === 1 ? undefined : attacks.verdict(attacks.entryOf(position), moves);
    if (known !== undefined) return known;
    if (moves === 1 && checksEnd === undefined && !mayMateAtOnce(position)) return false;
    const end = checksEnd ?? generateChecks(position, stack, start);
    if (moves === 1) {
      for (let index = start; index < end; index++) if (checkMates(position, stack[index])) return true;
      return false;
    }
    // Most defences lose quickly, and the shallow pass leaves the best ones in the table for the deep pass.
    if (this.attack(position, moves - 1, start, end)) return true;

    let mates = false;
    for (let index = start; index < end && !mates; index++) {
      position.play(stack[index]);
      mates = this.defend(position, moves - 1, end);
      position.undo();
    }
    if (mates || this.checksOnly) return attacks.record(position, moves, mates, 0);
    if (moves === 2 && checksEnd !== undefined) return false;
    return attacks.record(position, moves, this.attackQuietly(position, moves, end), 0);
  }

  private attackQuietly(position: Position, moves: number, start: number): boolean {
    const { stack } = this;
    let mates = false;
    for (let index = start, end = generateMoves(position, stack, start); index < end && !mates; index++) {
      if (givesCheck(position, stack[index])) continue;
      position.play(stack[index]);
      mates = !this.holdsAgain(position, moves - 1, end) && this.defend(position, moves - 1, end);
      position.undo();
    }
    return mates;
  }

  /** Near the end one defence answers almost every quiet move, so it is tried before any is generated. */
  private holdsAgain(position: Position, moves: number, start: number): boolean {
    const move = moves <= 2 && this.order.repeatable(position, moves);
    if (!move || (moves === 2 && !givesCheck(position, move))) return false;
    const { turn } = position;
    position.play(move);
    const holds =
      !position.isAttacked(position.squares[turn << 4], position.turn) &&
      !this.attack(position, moves, start);
    position.undo();
    return holds;
  }

  /** True when every defence loses. */
  private defend(position: Position, moves: number, start: number): boolean {
    this.nodes++;
    const { defences, order, stack } = this;
    const entry = defences.entryOf(position);
    const known = defences.verdict(entry, moves);
    if (known !== undefined) return known;
    const hint = defences.bestMove(entry) || (moves === 1 ? order.latestAt(1) : 0);
    const end = generateMoves(position, stack, start);
    if (end === start) return position.isCheck();

    const unranked = moves === 1 && order.take(hint, start, end) ? start + 1 : start;
    for (let index = start; index < end; index++) {
      if (index === unranked) order.rank(position, moves, hint, index, end);
      const move = index < unranked ? hint : order.takeMostPromising(index, end);
      position.play(move);
      const loses = this.attack(position, moves, end);
      position.undo();
      if (!loses) {
        order.noteHeld(position, moves, move);
        return defences.record(position, moves, false, move);
      }
    }
    return defences.record(position, moves, true, 0);
  }
}

function checkedLength(moves: number): number {
  if (moves > LONGEST_MATE) throw new Error(`The mate search goes up to ${LONGEST_MATE} moves, not ${moves}`);
  return moves;
}
