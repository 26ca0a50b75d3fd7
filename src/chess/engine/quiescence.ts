import type { Budget } from '../coach/slices';
import * as mateInOne from '../mateInOne';
import * as moveGeneration from '../moveGeneration';
import * as captures from './captures';
import * as evaluation from './standingScore';
import type { MoveOrder } from './moveOrder';
import * as scores from './scores';

const { matesInOne, mayMateAtOnce } = mateInOne;
const { generateMoves, givesCheck } = moveGeneration;
const { generateCaptures } = captures;
const { standingScore } = evaluation;
const { DEEPEST_PLY, MATE_SCORE, MATED_BELOW } = scores;

/** In centipawns: the most that a capture gains besides the piece. */
const CAPTURE_MARGIN = 300;
/** So many answers to a check are tried, and more only if they are all mated. */
const ANSWERS = 2;
/** On a board full of queens the exchanges are endless. After this much work only the likeliest is followed. */
const MOST_WORK = 80;

/** Plays out the captures where a search ends, so that no position is valued in the middle of an exchange. */
export class Quiescence {
  private hurryAt = 0;

  /** `orders` has one for each ply. */
  constructor(
    private readonly orders: readonly MoveOrder[],
    private readonly budget: Budget,
  ) {}

  settle(ply: number, alpha: number, beta: number, isCheck: boolean): number {
    this.hurryAt = this.budget.spent + MOST_WORK;
    return this.search(ply, alpha, beta, isCheck);
  }

  private search(ply: number, alpha: number, beta: number, isCheck: boolean): number {
    const { budget } = this;
    const order = this.orders[ply];
    const { map, moves } = order;
    const { position } = map;
    let best = ply - MATE_SCORE;
    budget.spent += 2;
    if (isCheck && ply < DEEPEST_PLY) {
      order.size = generateMoves(position, moves, 0);
    } else {
      map.draw();
      best = standingScore(map);
      if (best >= beta || ply === DEEPEST_PLY) return best;
      if (mayMateAtOnce(position)) {
        budget.spent += 2;
        if (matesInOne(position).length > 0) return MATE_SCORE - ply - 1;
      }
      order.size = generateCaptures(map, (alpha - best - CAPTURE_MARGIN) / 100, moves);
      best = alpha = Math.max(best, alpha);
    }
    order.rankByGain();
    for (let tried = 1; order.size > 0 && alpha < beta; tried++) {
      const move = order.takeBest();
      const checks = givesCheck(position, move);
      position.play(move);
      best = Math.max(best, -this.search(ply + 1, -beta, -alpha, checks));
      position.undo();
      if (best > alpha) alpha = best;
      if (best >= MATED_BELOW && (budget.spent > this.hurryAt || (isCheck && tried >= ANSWERS))) break;
    }
    return best;
  }
}
