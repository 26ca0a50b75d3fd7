import type { Sliced } from '../coach/slices';
import { Geometry } from '../geometry';
import * as mateInOne from '../mateInOne';
import { MAX_MOVES, type Move, MoveFlag } from '../move';
import * as moveGeneration from '../moveGeneration';
import { type Color, Role } from '../piece';
import type { Position } from '../position';
import { pieceValuesIn, ROLE_VALUES } from './pieceValues';

const { generateChecks, generateMoves, givesCheck } = moveGeneration;
const { checkMates, mayMateAtOnce } = mateInOne;
const { REACHED_BY } = Geometry;
const { Promotion, EnPassant } = MoveFlag;
const { Pawn, Queen } = Role;
const VALUES = ROLE_VALUES;

/** The score of giving mate, less one for each ply that it takes. */
export const MATE_SCORE = 30_000;
const DEEPEST_PLY = 30;
const TABLE_MASK = (1 << 14) - 1;
/** About 3 ms on an interpreter. */
const SLICE_WORK = 250;
const ORDER = { remembered: 1 << 24, capture: 1 << 20, check: 1 << 19, killer: 1 << 18 };

/** A small alpha-beta search. Scores are in centipawns for the side to move; `balance` is the standing score. */
export class AlphaBeta {
  /** Grows with each position searched, in proportion to the time that it takes. */
  work = 0;
  private pauseAt = SLICE_WORK;
  private readonly position: Position;
  private readonly values: Int16Array;
  private readonly stack = new Int32Array(MAX_MOVES * DEEPEST_PLY);
  private readonly ranks = new Int32Array(MAX_MOVES * DEEPEST_PLY);
  /** By hash: the move that was best when the position was last searched. */
  private readonly remembered = new Int32Array(TABLE_MASK + 1);
  private readonly killers = new Int32Array(DEEPEST_PLY + 1);
  private readonly history = new Int32Array(64 * 64);
  private readonly rootBalance: number;

  constructor(root: Position) {
    this.position = root.clone();
    this.values = pieceValuesIn(root);
    this.rootBalance = root.board.reduce(
      (sum, piece, square) => sum + this.values[(piece << 6) | square] * (piece >> 3 === root.turn ? 1 : -1),
      0,
    );
  }

  /** The score of a move at the root, searched `depth` plies deep; `alpha` or less if it is no better. */
  *scoreOf(move: Move, depth: number, alpha: number): Sliced<number> {
    const { position } = this;
    const balance = -this.rootBalance - this.gainOf(move);
    position.play(move);
    let score = alpha + 1;
    if (alpha > -MATE_SCORE) score = -(yield* this.search(depth - 1, -alpha - 1, -alpha, balance, 0));
    if (score > alpha) score = -(yield* this.search(depth - 1, -MATE_SCORE, -alpha, balance, 0));
    position.undo();
    return score;
  }

  private gainOf(move: Move): number {
    const { values } = this;
    const { board, turn } = this.position;
    const from = move & 63;
    const to = (move >> 6) & 63;
    const victim = move & EnPassant ? to ^ 8 : to;
    const arriving = move & Promotion ? ((move >> 12) & 7) | (turn << 3) : board[from];
    return (
      values[(arriving << 6) | to] - values[(board[from] << 6) | from] + values[(board[victim] << 6) | victim]
    );
  }

  private *search(
    depth: number,
    alpha: number,
    beta: number,
    balance: number,
    start: number,
  ): Sliced<number> {
    const { position, stack } = this;
    if (this.work >= this.pauseAt) {
      this.pauseAt = this.work + SLICE_WORK;
      yield;
    }
    if (depth <= 0 || position.ply >= DEEPEST_PLY) return this.settle(alpha, beta, balance, start, true);
    this.work += 4;
    const isCheck = position.isCheck();
    const end = generateMoves(position, stack, start);
    if (end === start) return isCheck ? position.ply - MATE_SCORE : 0;
    if (!isCheck && depth > 1 && balance >= beta && end - start > 10) {
      const { enPassant } = position;
      this.pass(-1);
      const score = -(yield* this.search(depth - 3, -beta, 1 - beta, -balance, end));
      this.pass(enPassant);
      if (score >= beta) return beta;
    }

    const entry = (position.hashLow ^ position.turn) & TABLE_MASK;
    this.rank(start, end, this.remembered[entry]);
    let best = -MATE_SCORE;
    for (let index = start; index < end; index++) {
      const move = this.takeNext(index, end);
      const next = balance + this.gainOf(move);
      const checks = (this.ranks[index] & 1) === 1;
      if (depth === 1 && !checks && !isCheck && next <= alpha) {
        if (next > best) best = next;
        continue;
      }
      const isLate = depth > 2 && index - start > 3 && !isCheck && this.ranks[index] < ORDER.killer;
      const rest = isCheck && (end - start < 4 || position.ply < 3) ? depth : depth - 1;
      position.play(move);
      let score = alpha + 1;
      if (isLate) score = -(yield* this.search(rest - 1, -alpha - 1, -alpha, -next, end));
      if (score > alpha) score = -(yield* this.search(rest, -beta, -alpha, -next, end));
      position.undo();
      if (score > best) best = score;
      if (score <= alpha) continue;
      alpha = score;
      this.remembered[entry] = move;
      if (score < beta) continue;
      if (position.board[(move >> 6) & 63] === 0) {
        this.killers[position.ply] = move;
        this.history[move & 4095] += depth * depth;
      }
      break;
    }
    return best;
  }

  /** Plays out the captures, so that no position is valued in the middle of an exchange. */
  private settle(alpha: number, beta: number, balance: number, start: number, seesMate: boolean): number {
    const { position, stack } = this;
    this.work++;
    if (position.ply >= DEEPEST_PLY) return balance;
    const isCheck = position.isCheck();
    let best = isCheck ? position.ply - MATE_SCORE : balance;
    if (best >= beta) return best;
    if (seesMate && !isCheck && this.matesAtOnce(start)) return MATE_SCORE - position.ply - 1;
    if (best > alpha) alpha = best;
    this.work++;
    const end = isCheck ? generateMoves(position, stack, start) : this.addCaptures(alpha - balance, start);
    for (let index = start; index < end; index++) this.ranks[index] = this.captureRank(stack[index]);
    for (let index = start; index < end && alpha < beta; index++) {
      const move = this.takeNext(index, end);
      const next = balance + this.gainOf(move);
      const { turn } = position;
      position.play(move);
      if (isCheck || !position.isAttacked(position.squares[turn << 4], position.turn)) {
        const score = -this.settle(-beta, -alpha, -next, end, seesMate);
        if (score > best) best = score;
        if (score > alpha) alpha = score;
      }
      position.undo();
    }
    return best;
  }

  private matesAtOnce(start: number): boolean {
    const { position, stack } = this;
    if (!mayMateAtOnce(position)) return false;
    this.work++;
    for (let index = start, end = generateChecks(position, stack, start); index < end; index++) {
      if (checkMates(position, stack[index])) return true;
    }
    return false;
  }

  /** Promotions, and captures worth more than `needed` that do not plainly lose. They may leave a check. */
  private addCaptures(needed: number, end: number): number {
    const { position, stack } = this;
    const { board, squares, slotEnds, turn } = position;
    const enemy = (turn ^ 1) as Color;
    for (let victim = (enemy << 4) + 1; victim < slotEnds[enemy]; victim++) {
      const to = squares[victim];
      const worth = this.values[(board[to] << 6) | to];
      const isLastRank = to >> 3 === 7 * enemy;
      if (worth + 40 <= needed && !isLastRank) continue;
      for (let slot = turn << 4, last = slotEnds[turn]; slot < last; slot++) {
        const from = squares[slot];
        if ((REACHED_BY[(from << 6) | to] & (1 << board[from])) === 0 || !position.isClear(from, to))
          continue;
        const role = board[from] & 7;
        if (VALUES[role] > worth + 200 && position.isAttacked(to, enemy)) continue;
        stack[end++] = from | (to << 6) | (isLastRank && role === Pawn ? Queen << 12 : 0);
      }
    }
    for (let from = 48 - 40 * turn, last = from + 8, ahead = 8 - 16 * turn; from < last; from++) {
      if (board[from] === (Pawn | (turn << 3)) && board[from + ahead] === 0)
        stack[end++] = from | ((from + ahead) << 6) | (Queen << 12);
    }
    return end;
  }

  private pass(enPassant: number): void {
    this.position.turn = (this.position.turn ^ 1) as Color;
    this.position.enPassant = enPassant;
  }

  /** The biggest victim first, taken by the smallest piece. */
  private captureRank(move: Move): number {
    const { board } = this.position;
    const gain = VALUES[board[(move >> 6) & 63] & 7] + VALUES[(move >> 12) & 7];
    return gain === 0 ? 0 : ORDER.capture + 16 * gain - 2 * (board[move & 63] & 7);
  }

  /** A rank is odd when its move gives check. */
  private rank(start: number, end: number, remembered: Move): void {
    const { position, stack, ranks, history } = this;
    const killer = this.killers[position.ply];
    for (let index = start; index < end; index++) {
      const move = stack[index];
      ranks[index] =
        (this.captureRank(move) || (move === killer ? ORDER.killer : 2 * history[move & 4095])) +
        (move === remembered ? ORDER.remembered : 0) +
        (givesCheck(position, move) ? ORDER.check + 1 : 0);
    }
    this.work += (end - start) >> 2;
  }

  /** Brings the highest ranked of the moves left to `start`. */
  private takeNext(start: number, end: number): Move {
    const { stack, ranks } = this;
    let best = start;
    for (let index = start + 1; index < end; index++) if (ranks[index] > ranks[best]) best = index;
    const move = stack[best];
    const rank = ranks[best];
    stack[best] = stack[start];
    ranks[best] = ranks[start];
    ranks[start] = rank;
    return move;
  }
}
