import { distanceBetween } from '../geometry';
import { fromOf, type Move, toOf } from '../move';
import type { Position } from '../position';
import { legalMoves, squaresOf } from '../rules';
import { exchangeGain, pointsTaken } from './material';

export function* naturalDefences(position: Position): Generator<{ move: Move; isGiveAway: boolean }> {
  const king = position.kingOf(position.turn);
  yield* legalMoves(position)
    .map((move) => {
      const taken = pointsTaken(position, move);
      const { turn } = position;
      position.play(move);
      const here = exchangeGain(position, toOf(move));
      const lost = Math.max(
        ...squaresOf(position, turn)
          .slice(1)
          .map((square) => exchangeGain(position, square)),
      );
      position.undo();
      const isGiveAway = here > taken;
      return {
        move,
        isGiveAway,
        score:
          taken -
          lost -
          (isGiveAway ? 20 : 0) +
          (distanceBetween(fromOf(move), king) - distanceBetween(toOf(move), king)) / 10,
      };
    })
    .sort((a, b) => b.score - a.score);
}
