import type { Sliced } from '../coach/slices';
import { Geometry } from '../geometry';
import * as mateInOne from '../mateInOne';
import { MAX_MOVES, type Move, MoveFlag, NO_MOVE } from '../move';
import * as moveGeneration from '../moveGeneration';
import { type Color, Role } from '../piece';
import type { Position } from '../position';
import { pieceValuesIn, ROLE_VALUES } from './pieceValues';
import { ScoreTable } from './scoreTable';

const { generateChecks, generateMoves, givesCheck } = moveGeneration;
const { checkMates, mayMateAtOnce } = mateInOne;
const { REACHED_BY } = Geometry;
const { Promotion, EnPassant } = MoveFlag;
const { Pawn, Queen } = Role;
const VALUES = ROLE_VALUES;

/** The score of giving mate, less one for each ply that it takes. */
export const MATE_SCORE = 30_000;
const DEEPEST_PLY = 30;
/** Forcing moves are followed further, up to so many plies from the root. */
const FORCING_PLIES = { threat: 6, onlyMove: 10 };
const FEW_ANSWERS = 3;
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
  private readonly table = new ScoreTable();
  /** The hash at each ply of the line being searched. */
  private readonly path = new Int32Array(DEEPEST_PLY + 1);
  private readonly killers = new Int32Array(DEEPEST_PLY + 1);
  private readonly history = new Int32Array(64 * 64);
  private readonly rootBalance: number;

  constructor(root: Position) {
    this.position = root.clone();
    this.path[0] = root.hashLow;
    this.values = pieceValuesIn(root);
    this.rootBalance = root.board.reduce(
      (sum, piece, square) => sum + this.values[(piece << 6) | square] * (piece >> 3 === root.turn ? 1 : -1),
      0,
    );
  }

  /** The score of a move at the root, searched `depth` plies deep; `alpha` or less if it is no better. */
  *searchMove(move: Move, depth: number, alpha: number): Sliced<number> {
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
    const { position, stack, table } = this;
    if (this.work >= this.pauseAt) {
      this.pauseAt = this.work + SLICE_WORK;
      yield;
    }
    this.path[position.ply] = position.hashLow;
    // Coming back to a position is how a perpetual check shows.
    if (position.ply >= 4 && this.path[position.ply - 4] === position.hashLow) return 0;
    if (depth <= 0 || position.ply >= DEEPEST_PLY) return this.settle(alpha, beta, balance, start, true);
    this.work += 2;
    const known = table.cutOff(position, depth, alpha, beta);
    if (known !== undefined) return known;
    const isCheck = position.isCheck();
    if (!isCheck && balance >= beta && this.hasPiece()) {
      const { enPassant } = position;
      this.pass(-1);
      const score = -(yield* this.search(depth - 3, -beta, 1 - beta, -balance, start));
      this.pass(enPassant);
      if (score >= beta) return beta;
      // A threat of mate is as forcing as a check, so it earns the same extra ply.
      if (score < DEEPEST_PLY - MATE_SCORE && position.ply < FORCING_PLIES.threat) depth++;
    }
    const end = generateMoves(position, stack, start);
    if (end === start) return isCheck ? position.ply - MATE_SCORE : 0;

    this.rank(start, end, table.bestMove(position));
    const rest = depth - 1 + (isCheck ? this.extraPlies(end - start) : 0);
    let best = -MATE_SCORE;
    let bestMove = NO_MOVE;
    for (let index = start; index < end && best < beta; index++) {
      const move = this.takeNext(index, end);
      const next = balance + this.gainOf(move);
      const isQuiet = !isCheck && (this.ranks[index] & 1) === 0;
      if (isQuiet && depth === 1 && next <= alpha) {
        best = Math.max(best, next);
        continue;
      }
      const isLate = isQuiet && depth > 2 && index - start > 2 && this.ranks[index] < ORDER.killer;
      const glance = isLate ? rest - (depth > 4 && index - start > 10 ? 2 : 1) : rest;
      position.play(move);
      let score = alpha + 1;
      if (isLate || (index > start && beta > alpha + 1))
        score = -(yield* this.search(glance, -alpha - 1, -alpha, -next, end));
      if (score > alpha) score = -(yield* this.search(rest, -beta, -alpha, -next, end));
      position.undo();
      if (score > best) best = score;
      if (score > alpha) {
        alpha = score;
        bestMove = move;
      }
    }
    if (best >= beta && position.board[(bestMove >> 6) & 63] === 0) {
      this.killers[position.ply] = bestMove;
      this.history[bestMove & 4095] += depth * depth;
    }
    table.record(position, depth, bestMove ? best : -MATE_SCORE, best < beta ? best : MATE_SCORE, bestMove);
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

  /** The fewer answers a check leaves, the less of the depth it uses up. */
  private extraPlies(answers: number): number {
    const { ply } = this.position;
    if (answers === 1 && ply < FORCING_PLIES.onlyMove) return 2;
    return answers <= FEW_ANSWERS || ply < 3 ? 1 : 0;
  }

  /** With only king and pawns, having to move is too often a harm for a pass to prove anything. */
  private hasPiece(): boolean {
    const { board, squares, slotEnds, turn } = this.position;
    for (let slot = (turn << 4) + 1; slot < slotEnds[turn]; slot++)
      if ((board[squares[slot]] & 7) !== Pawn) return true;
    return false;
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
    this.work += 2 + ((end - start) >> 2);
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
