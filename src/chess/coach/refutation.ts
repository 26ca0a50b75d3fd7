import type { Ply } from '../line';
import { toOf } from '../move';
import type { Position } from '../position';
import { isCheckmate, isStalemate } from '../rules';
import { type Defence, findDefence, LOOK_AHEAD } from './defence';
import { isKingMove, type Parry, roleTaken, tryThreat } from './parry';
import { lengthOf, makeProvers, type Provers } from './prover';
import { MOST_NODES, type Sliced } from './slices';

/** Naming the threat, or ruling one out, is not worth a wait. */
const THREAT_NODES = 1500;

type Reason =
  /** The move checks. */
  | { readonly kind: 'kingEscapes' | 'checkerTaken' | 'checkBlocked' }
  /** The last move had to mate, and does not even check. */
  | { readonly kind: 'notCheck' }
  /** Given a free move, `threat` would start a mate in `threatLength`. */
  | {
      readonly kind: 'threatParried';
      readonly threat: Ply;
      readonly threatLength: number;
      readonly parry: Parry;
    }
  /** Even with a free move there would be no mate in the moves left. */
  | { readonly kind: 'noThreat' }
  | { readonly kind: 'defenderChecks' | 'defenderMates' }
  /** Every defence loses, but this one not in time. The line runs to the mate if that is quick to find. */
  | { readonly kind: 'tooSlow' }
  /** The move does not check and the defence is proved, but the budget ran out on the threat. */
  | { readonly kind: 'defended' };

type Finding =
  | (Reason & { readonly defence: Ply })
  /** `unproved`: the budget ran out before any defence was proved. */
  | { readonly kind: 'stalemate' | 'unproved'; readonly defence?: undefined };

export type Refutation = Finding & {
  readonly played: Ply;
  /** The solver's moves left after the played one. `defence` is proved to stop mate in so many. */
  readonly movesLeft: number;
  /** To step through: the played move, the defence, then any moves that show why it works. */
  readonly line: readonly Ply[];
};

type Continued<Found> = Found & { readonly sequel?: readonly Ply[] };

function answerToCheck(defence: Ply): Reason {
  const { before, move } = defence;
  if (isKingMove(defence) && !before.attacks(toOf(move), before.kingOf(before.turn)))
    return { kind: 'kingEscapes' };
  return { kind: roleTaken(defence) ? 'checkerTaken' : 'checkBlocked' };
}

/** By checks if there is such a mate, since a player sees those first. */
function* plainestMate({ byChecks, exact }: Provers, position: Position, moves: number): Sliced<Ply[]> {
  const line = yield* byChecks.matingLine(position, moves);
  return line.length > 0 ? line : yield* exact.matingLine(position, moves);
}

function* answerToQuietMove(provers: Provers, defence: Ply, moves: number): Sliced<Continued<Reason>> {
  const { budget } = provers;
  const line = yield* budget.within(THREAT_NODES, plainestMate(provers, defence.before.afterPass(), moves));
  if (line?.length === 0) return { kind: 'noThreat' };
  if (defence.after.isCheck()) return { kind: 'defenderChecks' };
  if (!line) return { kind: 'defended' };
  const failure = yield* budget.within(THREAT_NODES, tryThreat(provers, line, defence, moves));
  const parry = failure?.parry ?? { how: 'other' };
  return {
    kind: 'threatParried',
    threat: line[0],
    threatLength: lengthOf(line),
    parry,
    sequel: failure?.attempt,
  };
}

function* reasonFor(
  provers: Provers,
  { ply, losesLater }: Defence,
  moves: number,
): Sliced<Continued<Reason>> {
  if (isCheckmate(ply.after)) return { kind: 'defenderMates' };
  if (losesLater) {
    const mate = plainestMate(provers, ply.after, moves + LOOK_AHEAD);
    return { kind: 'tooSlow', sequel: yield* provers.budget.within(THREAT_NODES, mate) };
  }
  if (ply.before.isCheck()) return answerToCheck(ply);
  return moves === 0 ? { kind: 'notCheck' } : yield* answerToQuietMove(provers, ply, moves);
}

function* examine({ after }: Ply, solution: readonly Ply[], nodes: number): Sliced<Continued<Finding>> {
  if (isStalemate(after)) return { kind: 'stalemate' };
  const moves = lengthOf(solution) - 1;
  const provers = makeProvers(moves);
  const found = yield* provers.budget.within(nodes, findDefence(provers, after, moves, solution));
  if (!found) return { kind: 'unproved' };
  return { ...(yield* reasonFor(provers, found, moves)), defence: found.ply };
}

/** Why a wrong move fails. `solution` runs from the move that should have been played to the mate. */
export function* refute(played: Ply, solution: readonly Ply[], nodes = MOST_NODES): Sliced<Refutation> {
  const { sequel = [], ...finding } = yield* examine(played, solution, nodes);
  const line = finding.defence ? [played, finding.defence, ...sequel] : [played];
  return { ...finding, played, movesLeft: lengthOf(solution) - 1, line };
}
