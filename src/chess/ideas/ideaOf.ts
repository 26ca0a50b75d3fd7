import { movesIn, type Ply } from '../line';
import { toOf } from '../move';
import { givesUpMaterial, isTakenBy } from '../plies';
import { fenceOf } from './cage';
import { newHold, selfBlock } from './closedFlights';
import type { Aim, Idea, Pressure } from './idea';
import { Lookahead } from './lookahead';
import { capturedGuard, cutOffGuard, deflectedGuard, deflectedKing, pinnedGuard } from './lostGuards';
import { clearance, openedLine } from './openedLines';
import { type Plan, plansOf } from './plan';
import {
  approach,
  attraction,
  drive,
  poisonedPiece,
  recapture,
  squeeze,
  target,
  usedPin,
  vainBlock,
} from './pressure';
import { threatOf } from './threat';

type Finder = (plan: Plan) => Idea | undefined;

/** What a reply gives up. */
export const CONCESSIONS: readonly Finder[] = [deflectedGuard, openedLine, selfBlock];
/** Where several are true of a move, the first is the one that a player would name. */
const TACTICS: readonly Finder[] = [...CONCESSIONS, deflectedKing, cutOffGuard, pinnedGuard, clearance];

/** The idea that alone stands between a move and mate, or else the one with the nearest goal. */
export function bestIdea(plans: readonly Plan[], finders: readonly Finder[]): Idea | undefined {
  const ideas = plans.flatMap((plan) => finders.flatMap((find) => find(plan) ?? []));
  return ideas.find(({ wouldMate }) => wouldMate) ?? ideas[0];
}

function nextMove(rest: readonly Ply[]): Aim {
  return { goal: rest[0], timing: 'next', length: movesIn(rest) };
}

function ifNext(idea: Idea | undefined): Idea | undefined {
  return idea?.timing === 'next' ? idea : undefined;
}

function ideaOfCheck(
  [previous, ply, reply, ...rest]: readonly Ply[],
  lookahead: Lookahead,
): Idea | undefined {
  const round = { ply, reply, next: rest[0], rest };
  const aimed = (pressure: Pressure | undefined): Idea | undefined =>
    pressure && { ...nextMove(rest), ...pressure };
  const plans = plansOf(ply, reply, rest, lookahead);
  // A piece that has just been thrown in against a check is taken for that, whatever else it guards.
  const mopsUp = previous.before.isCheck() && isTakenBy(previous, ply) && !isTakenBy(ply, reply);
  const tactic = bestIdea(plans, mopsUp ? TACTICS : [capturedGuard, ...TACTICS]);
  const hold = bestIdea(plans, [newHold]);
  const tradesGuard = tactic?.kind === 'capturingDefender' && !givesUpMaterial(ply, reply);
  return (
    [tactic, hold].find((idea) => idea?.wouldMate) ??
    (tradesGuard ? ifNext(tactic) : undefined) ??
    aimed(attraction(round) ?? usedPin(round)) ??
    ifNext(tactic) ??
    aimed(poisonedPiece(round, lookahead) ?? recapture(round) ?? vainBlock(round)) ??
    ifNext(hold) ??
    aimed(drive(round)) ??
    tactic ??
    bestIdea(plans, [target]) ??
    hold ??
    aimed(squeeze(round) ?? approach(round))
  );
}

function ideaOfThreat(ply: Ply, threat: readonly Ply[], lookahead: Lookahead): Idea {
  const aim: Aim = { ...nextMove(threat), timing: 'threat' };
  const plans = plansOf(ply, undefined, threat, lookahead).slice(0, 1);
  const change = ifNext(bestIdea(plans, [capturedGuard, ...TACTICS, newHold]));
  if (change) return { ...change, ...aim };
  if (ply.before.isCheck()) return { ...aim, kind: 'checkParried' };
  return { ...aim, kind: 'threat', fence: fenceOf(aim.goal.after, toOf(aim.goal.move)) };
}

function ideaWithoutCheck([, ply, reply, ...rest]: readonly Ply[], lookahead: Lookahead): Idea | undefined {
  const threat = threatOf(ply, rest, lookahead);
  if (!threat) return bestIdea(plansOf(ply, reply, rest, lookahead), [capturedGuard, clearance, newHold]);
  return threat.length > 0 ? ideaOfThreat(ply, threat, lookahead) : { ...nextMove(rest), kind: 'zugzwang' };
}

/**
 * Why the solver plays `line[index]`, a move before the last. The line starts with a move of the defender's
 * and goes on as a forced mate against the longest defence.
 */
export function ideaOf(line: readonly Ply[], index: number): Idea {
  const find = line[index].after.isCheck() ? ideaOfCheck : ideaWithoutCheck;
  return (
    find(line.slice(index - 1), new Lookahead()) ?? {
      ...nextMove(line.slice(index + 2)),
      kind: 'unexplained',
    }
  );
}
