import type { Budget, Sliced } from '../coach/slices';
import type { Move } from '../move';
import type { Position } from '../position';
import { legalMoves } from '../rules';
import { AlphaBeta } from './alphaBeta';
import { DEEPEST_PLY, MATE_SCORE } from './scores';

/** Searches ever deeper until `work` is spent. The best move comes first, then those that led before it. */
export function* movesBestFirst(position: Position, budget: Budget, work: number): Sliced<Move[]> {
  let moves = legalMoves(position);

  function* deepen(): Sliced<void> {
    const search = new AlphaBeta(position, budget);
    for (let depth = 1; depth <= DEEPEST_PLY / 2; depth++) {
      let best = -MATE_SCORE;
      for (const move of moves) {
        const score = yield* search.searchMove(move, depth, best);
        if (score <= best) continue;
        best = score;
        moves = [move, ...moves.filter((other) => other !== move)];
      }
      const pliesToMate = MATE_SCORE - Math.abs(best);
      if (pliesToMate < depth) return;
    }
  }

  if (moves.length > 1) yield* budget.within(work, deepen());
  return moves;
}
