import type { Ply } from '../line';
import type { Position } from '../position';
import { checkingMoves } from '../rules';
import { type Candidate, naturalDefences } from './naturalDefences';
import type { Provers } from './prover';
import type { Sliced } from './slices';

/** How many moves past the limit a defence is watched, to tell a real one from a mere delay. */
export const LOOK_AHEAD = 2;
/** A mate that is there is mostly found soon, while ruling one out takes long and proves little. */
const LOOK_AHEAD_NODES = 120;
/** With two moves left after a quiet move, there are many defences to look at and the proof is short. */
const BRIEF_LOOK_NODES = 30;

export interface Defence {
  /** Proved to stop mate in the moves left. */
  readonly ply: Ply;
  /** Every defence, this one too, is proved to end in mate. */
  readonly losesLater: boolean;
}

function* solutionStillWorks(
  { byChecks }: Provers,
  position: Position,
  moves: number,
  solution: readonly Ply[],
): Sliced<boolean> {
  if (solution.length === 0 || !checkingMoves(position).includes(solution[0].move)) return false;
  return yield* byChecks.isLost(position.after(solution[0].move), moves);
}

/** Whether a short look finds a mate, in time or a little late. False proves nothing. */
function* isSeenToLose(
  provers: Provers,
  { ply, isGiveAway }: Candidate,
  moves: number,
  solution: readonly Ply[],
): Sliced<boolean> {
  const { budget, byChecks, exact } = provers;
  const nodes = moves === 2 && !ply.before.isCheck() ? BRIEF_LOOK_NODES : LOOK_AHEAD_NODES;
  if (yield* solutionStillWorks(provers, ply.after, moves, solution)) return true;
  if (yield* budget.within(nodes, byChecks.canMate(ply.after, moves + LOOK_AHEAD))) return true;
  // Checks alone miss a mate that has to stop and take a piece.
  if (!isGiveAway && moves > 1) return false;
  return (yield* budget.within(LOOK_AHEAD_NODES, exact.canMate(ply.after, Math.max(moves + 1, 2)))) === true;
}

/** The most natural move that stops mate in `moves`; one that is seen to lose later only if all are. */
export function* findDefence(
  provers: Provers,
  position: Position,
  moves: number,
  solution: readonly Ply[],
): Sliced<Defence | undefined> {
  const { byChecks, exact } = provers;
  const losing: Ply[] = [];
  for (const candidate of naturalDefences(position, solution)) {
    const { ply } = candidate;
    if (yield* isSeenToLose(provers, candidate, moves, solution)) losing.push(ply);
    else if (!(yield* exact.canMate(ply.after, moves))) return { ply, losesLater: false };
  }
  for (const ply of losing) {
    if (yield* byChecks.canMate(ply.after, moves)) continue;
    if (!(yield* exact.canMate(ply.after, moves))) return { ply, losesLater: true };
  }
  return undefined;
}
