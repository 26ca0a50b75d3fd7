import { squaresBetween } from '../geometry';
import type { Ply } from '../line';
import { fromOf, toOf } from '../move';
import { mateNetOf, pieceOn } from '../patterns/mateNet';
import { Role } from '../piece';
import type { Square } from '../square';
import type { Idea, Path } from './idea';
import { isUntouched, matesBut, type Plan } from './plan';

function travelOf({ before, move }: Ply): Path {
  return { user: pieceOn(before, fromOf(move)), to: toOf(move) };
}

/** The lines along which the goal checks, then those along which one piece alone holds a square of the king's. */
function linesOfFire({ after }: Ply): { checks: Path[]; holds: Path[] } {
  const { king, checkers, flights } = mateNetOf(after);
  return {
    checks: checkers.map((user) => ({ user, to: king })),
    holds: flights.flatMap(({ square, blocker, coveredBy }) =>
      !blocker && coveredBy.length === 1 ? { user: coveredBy[0], to: square } : [],
    ),
  };
}

function pathThrough(square: Square, paths: readonly Path[]): Path | undefined {
  return paths.find(({ user, to }) => squaresBetween(user.square, to).includes(square));
}

function matesWithout(plan: Plan, obstacle: Square): boolean {
  return plan.aim.length === 1 && matesBut(plan, plan.ply.before.withPieces({ [obstacle]: 0 }), () => false);
}

/** The solver's piece leaves a square or a line that another of them needs. */
export function clearance(plan: Plan): Idea | undefined {
  const { ply, reply, sequel, aim } = plan;
  const { goal } = aim;
  const obstacle = pieceOn(ply.before, fromOf(ply.move));
  const meanwhile = [reply, ...sequel.slice(0, -1)];
  const isWaiting = isUntouched(fromOf(goal.move), [ply, ...meanwhile]);
  if (!isWaiting || !isUntouched(obstacle.square, meanwhile) || toOf(goal.move) === toOf(ply.move))
    return undefined;
  if (toOf(goal.move) === obstacle.square)
    return { ...aim, kind: 'squareCleared', obstacle, wouldMate: matesWithout(plan, obstacle.square) };
  const path = pathThrough(obstacle.square, [travelOf(goal), ...linesOfFire(goal).checks]);
  return (
    path && { ...aim, kind: 'lineCleared', obstacle, path, wouldMate: matesWithout(plan, obstacle.square) }
  );
}

/** The reply takes a defender off a line that the solver needs. */
export function openedLine(plan: Plan): Idea | undefined {
  const { reply, sequel, aim } = plan;
  if (!reply || toOf(aim.goal.move) === toOf(reply.move)) return undefined;
  const obstacle = pieceOn(reply.before, fromOf(reply.move));
  if (obstacle.role === Role.King || !isUntouched(obstacle.square, sequel)) return undefined;
  const { checks, holds } = linesOfFire(aim.goal);
  const path = pathThrough(obstacle.square, [travelOf(aim.goal), ...checks, ...holds]);
  return (
    path && { ...aim, kind: 'lineOpened', obstacle, path, wouldMate: matesWithout(plan, obstacle.square) }
  );
}
