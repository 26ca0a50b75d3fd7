import type { Budget, Sliced } from '../coach/slices';
import { type Move, NO_MOVE } from '../move';
import * as moveGeneration from '../moveGeneration';
import { type Color, Role } from '../piece';
import type { Position } from '../position';
import { ARMIES, AttackMap } from './attackMap';
import * as evaluation from './standingScore';
import { MoveKind, MoveOrder } from './moveOrder';
import * as pruning from './pruning';
import { Quiescence } from './quiescence';
import * as scores from './scores';
import { ScoreTable } from './scoreTable';

const { generateMoves, givesCheck } = moveGeneration;
const { standingScore } = evaluation;
const { areRestFutile, isSafelyAhead, pliesAdded, pliesSpared } = pruning;
const { DEEPEST_PLY, MATE_SCORE, MATED_BELOW } = scores;
const { Knight, Bishop, Rook, Queen } = Role;
const { Quiet } = MoveKind;

/** With only king and pawns, having to move is too often a harm for a pass to prove anything. */
function hasPiece({ ofRole, position }: AttackMap): boolean {
  return (ARMIES[position.turn] & (ofRole[Knight] | ofRole[Bishop] | ofRole[Rook] | ofRole[Queen])) !== 0;
}

/** A small alpha-beta search. It leaves out unpromising lines, so even its mates are no proof. */
export class AlphaBeta {
  private readonly position: Position;
  /** One for each ply. */
  private readonly orders: MoveOrder[];
  private readonly quiescence: Quiescence;
  private readonly table = new ScoreTable();
  /** The hash at each ply of the line being searched. */
  private readonly path = new Int32Array(DEEPEST_PLY + 1);

  constructor(
    root: Position,
    private readonly budget: Budget,
  ) {
    const history = new Int32Array(16 * 64);
    this.position = root.clone();
    this.path[0] = root.hashLow;
    this.orders = Array.from(this.path, () => new MoveOrder(new AttackMap(this.position), history));
    this.quiescence = new Quiescence(this.orders, budget);
  }

  /** The score of a move at the root, searched `depth` plies deep; `alpha` or less if it is no better. */
  *searchMove(move: Move, depth: number, alpha: number): Sliced<number> {
    const { position } = this;
    position.play(move);
    const isCheck = position.isCheck();
    let score = alpha + 1;
    if (alpha > -MATE_SCORE) score = -(yield* this.search(1, depth - 1, -alpha - 1, -alpha, isCheck));
    if (score > alpha) score = -(yield* this.search(1, depth - 1, -MATE_SCORE, -alpha, isCheck));
    position.undo();
    return score;
  }

  /** Tries every way to a score that is quicker than searching the moves. */
  private *search(ply: number, depth: number, alpha: number, beta: number, isCheck: boolean): Sliced<number> {
    const { position, budget } = this;
    if (budget.endsSlice()) yield;
    if (this.repeats(ply)) return 0;
    const known = this.table.cutOff(position, depth, alpha, beta);
    if (known !== undefined) return known;
    if (depth <= 0 || ply === DEEPEST_PLY) return this.quiescence.settle(ply, alpha, beta, isCheck);

    const { map } = this.orders[ply];
    budget.spent += 2;
    map.draw();
    const standing = isCheck ? undefined : standingScore(map);
    if (standing !== undefined && standing >= beta && beta === alpha + 1) {
      if (isSafelyAhead(depth, standing - beta)) return beta;
      if (depth > 1 && hasPiece(map) && (yield* this.searchPass(ply, depth, beta)) >= beta) return beta;
    }
    return yield* this.searchMoves(ply, depth, alpha, beta, standing);
  }

  /** A short look at what the opponent could do with two moves in a row. */
  private *searchPass(ply: number, depth: number, beta: number): Sliced<number> {
    const { position } = this;
    const { turn, enPassant } = position;
    position.turn = (turn ^ 1) as Color;
    position.enPassant = -1;
    const score = -(yield* this.search(ply + 1, depth - (depth > 5 ? 4 : 3), -beta, 1 - beta, false));
    position.turn = turn;
    position.enPassant = enPassant;
    return score;
  }

  /** A side that is in check has no `standing` score. */
  private *searchMoves(
    ply: number,
    depth: number,
    alpha: number,
    beta: number,
    standing?: number,
  ): Sliced<number> {
    const { position, table } = this;
    const order = this.orders[ply];
    const isCheck = standing === undefined;
    const count = (order.size = generateMoves(position, order.moves, 0));
    this.budget.spent++;
    if (count === 0) return isCheck ? ply - MATE_SCORE : 0;

    const rest = depth - 1 + (isCheck ? pliesAdded(ply, count) : 0);
    const remembered = table.bestMove(position);
    const unranked = order.take(remembered) ? 1 : 0;
    let best = -MATE_SCORE;
    let bestMove = NO_MOVE;
    for (let tried = 0, quiets = 0; tried < count && best < beta; tried++) {
      if (tried === unranked) order.rankByKind();
      const move = tried < unranked ? remembered : order.takeBest();
      let glance = rest;
      if (!isCheck && best >= MATED_BELOW) {
        if (order.kind <= Quiet && areRestFutile(depth, order.kind, ++quiets, alpha - standing)) {
          best = alpha;
          break;
        }
        glance -= pliesSpared(depth, order.kind, quiets);
        if (glance < 0) continue;
      }
      const checks = givesCheck(position, move);
      position.play(move);
      let score = alpha + 1;
      if (glance < rest || (tried > 0 && beta > alpha + 1))
        score = -(yield* this.search(ply + 1, glance, -alpha - 1, -alpha, checks));
      if (score > alpha) score = -(yield* this.search(ply + 1, rest, -beta, -alpha, checks));
      position.undo();
      if (!isCheck) order.noteTried(move, depth, score >= beta);
      if (score > best) best = score;
      if (score > alpha) {
        alpha = score;
        bestMove = move;
      }
    }
    table.record(position, depth, bestMove ? best : -MATE_SCORE, best < beta ? best : MATE_SCORE, bestMove);
    return best;
  }

  /** Adds the position to the line. Coming back to one is how a perpetual check shows. */
  private repeats(ply: number): boolean {
    const { path } = this;
    const hash = (path[ply] = this.position.hashLow);
    for (let earlier = ply - 4; earlier >= 0; earlier -= 2) if (path[earlier] === hash) return true;
    return false;
  }
}
