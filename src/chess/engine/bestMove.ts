import type { Sliced } from '../coach/slices';
import type { Move } from '../move';
import type { Position } from '../position';
import { legalMoves } from '../rules';
import { AlphaBeta, MATE_SCORE } from './alphaBeta';

/** About half a second on an interpreter. Counting work, not time, gives every device the same move. */
const MOST_WORK = 80_000;
const DEEPEST = 12;

/** In how many moves the opponent is proved to mate after a move, or 0 if no mate is found. */
type MateWatch = (move: Move) => Sliced<number>;

/** The position must have a legal move. `mateAfter` is asked once about each move that comes to lead. */
export function* bestMove(position: Position, mateAfter: MateWatch): Sliced<Move> {
  const search = new AlphaBeta(position);
  const ceilings = new Map<Move, number>();
  let moves = legalMoves(position);

  function* deepen(): Sliced<void> {
    for (let depth = 1; depth <= DEEPEST; depth++) {
      let best = -MATE_SCORE;
      for (const move of moves) {
        if ((ceilings.get(move) ?? MATE_SCORE) <= best) continue;
        const score = yield* search.searchMove(move, depth, best);
        if (score <= best) continue;
        if (depth > 1 && !ceilings.has(move)) {
          const length = yield* mateAfter(move);
          ceilings.set(move, length > 0 ? 2 * length - MATE_SCORE : MATE_SCORE);
        }
        const capped = Math.min(score, ceilings.get(move) ?? MATE_SCORE);
        if (capped <= best) continue;
        best = capped;
        moves = [move, ...moves.filter((other) => other !== move)];
      }
    }
  }

  const deepening = deepen();
  while (moves.length > 1 && search.work < MOST_WORK && !deepening.next().done) yield;
  return moves[0];
}
