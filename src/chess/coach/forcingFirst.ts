import type { Move } from '../move';
import { givesCheck } from '../moveGeneration';
import type { Position } from '../position';
import { checkingMoves, legalMoves } from '../rules';
import { pointsTaken } from './material';

/** What makes a defence quick to prove. */
const FORCE = { check: 30, answer: -1, answerEndingChecks: -4, checkInHand: 6, point: 0.5 };

/** The defences to a mate in `moves`, from those that are quickest to prove if they hold. */
export function forcingFirst(position: Position, moves: number): Move[] {
  return legalMoves(position)
    .map((move) => ({ move, force: forceOf(position, move, moves) }))
    .sort((first, second) => second.force - first.force)
    .map(({ move }) => move);
}

/** Each check by the defender leaves the attacker a tenth of the moves, so checks in hand shorten a proof too. */
function forceOf(position: Position, move: Move, moves: number): number {
  const checks = givesCheck(position, move);
  const force = pointsTaken(position, move) * FORCE.point + (checks ? FORCE.check : 0);
  if (moves < 3) return force;
  const after = position.after(move);
  if (!checks) return force + FORCE.checkInHand * Math.sqrt(checkingMoves(after.afterPass()).length);
  const endsChecks = (answer: Move): boolean => checkingMoves(after.after(answer)).length === 0;
  return legalMoves(after).reduce(
    (rest, answer) => rest + (endsChecks(answer) ? FORCE.answerEndingChecks : FORCE.answer),
    force,
  );
}
