import type { Answer } from '../chess/coach/answer';
import { type Oversight, oversightOf } from '../chess/coach/oversight';
import { unpackAnswer } from '../chess/coach/packedAnswers';
import { explainWrongMove, type Refutation } from '../chess/coach/wrongMove';
import { makePly, movesIn, parseLine, type Ply } from '../chess/line';
import { isCheckmate, isStalemate, legalMoves } from '../chess/rules';
import { formatUci } from '../chess/uci';
import { loadBundledAnswers } from './bundledAnswers';
import type { Problem } from './puzzle';

/** `missedMate` is the length of the mate that was there, which tells the turn. */
function storedAnswer(id: string, { before, move }: Ply, missedMate: number): Answer | undefined {
  const turns = loadBundledAnswers()[id]?.split(' ');
  return turns && unpackAnswer(turns[turns.length - missedMate], before, move);
}

/**
 * Why a move fails in a bundled puzzle or exercise; undefined for any other id.
 * `solution` runs from the move that should have been played to the mate.
 */
export function storedWrongMove(id: string, played: Ply, solution: readonly Ply[]): Refutation | undefined {
  if (isStalemate(played.after)) return explainWrongMove(played, solution);
  const answer = storedAnswer(id, played, movesIn(solution));
  return answer && explainWrongMove(played, solution, answer);
}

/** What a move overlooked; undefined unless it is a wrong one. `step` is the index of the move that was missed. */
export function overlookedBy({ id, fen, moves }: Problem, step: number, uci: string): Oversight | undefined {
  if (step % 2 === 0 || step >= moves.length || uci === moves[step]) return undefined;
  const missedMate = (moves.length - step + 1) / 2;
  const { after: position } = parseLine(fen, moves.slice(0, step))[step - 1];
  const move = legalMoves(position).find((legal) => formatUci(legal) === uci);
  const played = move === undefined ? undefined : makePly(position, move);
  if (!played || isCheckmate(played.after)) return undefined;
  if (isStalemate(played.after)) return 'stalemate';
  const answer = storedAnswer(id, played, missedMate);
  return answer && oversightOf(played, makePly(played.after, answer.reply), missedMate - 1);
}
