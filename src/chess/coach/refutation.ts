import type { Ply } from '../line';
import { toOf } from '../move';
import type { Role } from '../piece';
import { isCheckmate, isStalemate } from '../rules';
import { findDefence } from './defence';
import { isKingMove, type Parry, roleTaken, tryThreat } from './parry';
import { makeProvers, type Provers } from './prover';
import { MOST_SLICES, type Sliced, withinSlices } from './slices';

/** Naming the threat, or ruling one out, is not worth a wait. */
const THREAT_SLICES = 8;

type Reason =
  /** The move checks. */
  | { readonly kind: 'kingEscapes' | 'checkBlocked' }
  | { readonly kind: 'checkerTaken'; readonly role: Role }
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
  /** Every defence loses, but this one not in time. The line runs to the mate. */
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
  const role = roleTaken(defence);
  if (isKingMove(defence) && !before.attacks(toOf(move), before.kingOf(before.turn)))
    return { kind: 'kingEscapes' };
  return role ? { kind: 'checkerTaken', role } : { kind: 'checkBlocked' };
}

function* answerToQuietMove(provers: Provers, defence: Ply, moves: number): Sliced<Continued<Reason>> {
  const freeMove = defence.before.afterPass();
  const byChecks = yield* provers.byChecks.matingLine(freeMove, moves);
  const line = byChecks.length > 0 ? byChecks : yield* provers.exact.matingLine(freeMove, moves);
  if (line.length === 0) return { kind: 'noThreat' };
  const { parry, attempt } = yield* tryThreat(provers, line, defence, moves);
  return {
    kind: 'threatParried',
    threat: line[0],
    threatLength: (line.length + 1) / 2,
    parry,
    sequel: attempt,
  };
}

function* examine({ after }: Ply, moves: number, slices: number): Sliced<Continued<Finding>> {
  if (isStalemate(after)) return { kind: 'stalemate' };
  const provers = makeProvers();
  const found = yield* withinSlices(slices, findDefence(provers, after, moves));
  if (!found) return { kind: 'unproved' };
  const { ply: defence, laterMate } = found;
  if (isCheckmate(defence.after)) return { kind: 'defenderMates', defence };
  if (laterMate.length > 0) return { kind: 'tooSlow', defence, sequel: laterMate };
  if (after.isCheck()) return { ...answerToCheck(defence), defence };
  if (moves === 0) return { kind: 'notCheck', defence };
  if (defence.after.isCheck()) return { kind: 'defenderChecks', defence };
  const reason = yield* withinSlices(THREAT_SLICES, answerToQuietMove(provers, defence, moves));
  return { ...(reason ?? { kind: 'defended' }), defence };
}

/** Why a wrong move fails. `movesLeft` counts the solver's moves after it: 0 when it had to mate. */
export function* refute(played: Ply, movesLeft: number, slices = MOST_SLICES): Sliced<Refutation> {
  const { sequel = [], ...finding } = yield* examine(played, movesLeft, slices);
  const line = finding.defence ? [played, finding.defence, ...sequel] : [played];
  return { ...finding, played, movesLeft, line };
}
