import { exchangeGain, pointsTaken } from '../../../src/chess/coach/material';
import { solutionSquares } from '../../../src/chess/coach/wrongMove';
import type { Ply } from '../../../src/chess/line';
import { type Move, promotionOf, toOf } from '../../../src/chess/move';
import { Role } from '../../../src/chess/piece';
import type { Position } from '../../../src/chess/position';
import { isMated, type Score } from './score';

const SAME_WITHIN = 40;
const DECIDED = 500;

function netGain(position: Position, move: Move): number {
  return pointsTaken(position, move) - exchangeGain(position.after(move), toOf(move));
}

/** The moves that pass the test, or all of them if none does. */
function ifAny(moves: readonly Move[], passes: (move: Move) => boolean): readonly Move[] {
  const passed = moves.filter(passes);
  return passed.length > 0 ? passed : moves;
}

/**
 * The replies that a player would understand: taking a piece just left hanging, or else any that throws
 * nothing away and does not point at a square of the solution.
 */
export function plainReplies(
  played: Ply,
  solution: readonly Ply[],
  replies: readonly Move[],
): readonly Move[] {
  const { after, move } = played;
  const gains = new Map(replies.map((reply) => [reply, netGain(after, reply)]));
  const gainOf = (reply: Move): number => gains.get(reply) ?? 0;
  const secrets = solutionSquares(solution);
  const sound = ifAny(
    replies,
    (reply) => gainOf(reply) >= 0 && (promotionOf(reply) ?? Role.Queen) === Role.Queen,
  );
  const taking = ifAny(sound, (reply) => toOf(reply) === toOf(move) && gainOf(reply) > 1);
  return ifAny(taking, (reply) => toOf(reply) === toOf(move) || !secrets.includes(toOf(reply)));
}

/** Whether a reply leads to the same outcome as the best one, beyond doubt. */
export function isAsGood(score: Score, best: Score): boolean {
  if (isMated(best)) return true;
  if (best >= DECIDED) return score >= DECIDED;
  return score >= best - Math.max(SAME_WITHIN, -best / 10);
}
