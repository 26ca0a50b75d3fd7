import { exchangeGain, pointsTaken } from '../../../src/chess/coach/material';
import { solutionSquares } from '../../../src/chess/coach/wrongMove';
import type { Ply } from '../../../src/chess/line';
import { type Move, promotionOf, toOf } from '../../../src/chess/move';
import { Role } from '../../../src/chess/piece';
import type { Position } from '../../../src/chess/position';
import { isMated, type Score } from './score';

const SAME_WITHIN = 40;
const DECIDED = 500;
/** Throwing pieces away often puts a mate off by so many moves, and teaches nothing. */
const SPITE_MOVES = 2;

function netGain(position: Position, move: Move): number {
  return pointsTaken(position, move) - exchangeGain(position.after(move), toOf(move));
}

/**
 * The kinds of reply that a player would understand, the plainest first: taking a piece just left hanging,
 * then any other that throws nothing away and does not point at a square of the solution.
 */
export function plainReplies(
  played: Ply,
  solution: readonly Ply[],
  replies: readonly Move[],
): (readonly Move[])[] {
  const { after, move } = played;
  const gains = new Map(replies.map((reply) => [reply, netGain(after, reply)]));
  const gainOf = (reply: Move): number => gains.get(reply) ?? 0;
  // A rook for an attacking knight or bishop is a price that any player understands.
  const fairPrice = (reply: Move): number => (pointsTaken(after, reply) >= 3 ? 2 : 0);
  const secrets = solutionSquares(solution);
  const sound = replies.filter(
    (reply) => gainOf(reply) >= -fairPrice(reply) && (promotionOf(reply) ?? Role.Queen) === Role.Queen,
  );
  const taking = sound.filter((reply) => toOf(reply) === toOf(move) && gainOf(reply) > 1);
  const others = sound.filter((reply) => !taking.includes(reply));
  const discreet = others.filter((reply) => toOf(reply) === toOf(move) || !secrets.includes(toOf(reply)));
  return [taking, discreet.length > 0 ? discreet : others].filter((kind) => kind.length > 0);
}

/** Whether a reply leads to the same outcome as the best one, beyond doubt. */
export function isAsGood(score: Score, best: Score): boolean {
  if (isMated(best)) return score >= best - SPITE_MOVES;
  if (best >= DECIDED) return score >= DECIDED;
  return score >= best - Math.max(SAME_WITHIN, -best / 10);
}
