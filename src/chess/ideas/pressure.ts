import { distanceBetween, squaresBetween } from '../geometry';
import { makePly, movesIn, type Ply } from '../line';
import { fromOf, type Move, toOf } from '../move';
import { ROLE_POINTS, roleOf } from '../piece';
import { checkKindOf, givesUpMaterial, isKingMove, isTakenBy } from '../plies';
import { checkingMoves, legalMoves } from '../rules';
import type { Square } from '../square';
import { fenceOf } from './cage';
import { decisivePins, exitsOf, movesFrom } from './guards';
import type { Idea, Pressure } from './idea';
import type { Lookahead } from './lookahead';
import { isUntouched, type Plan } from './plan';

/** A check and its reply. */
interface Round {
  readonly ply: Ply;
  readonly reply: Ply;
  readonly next: Ply;
  /** The line from `next` to the mate. */
  readonly rest: readonly Ply[];
}

/** The legal captures of the piece that has just moved. */
function capturesOf({ after, move }: Ply): Move[] {
  return legalMoves(after).filter((answer) => toOf(answer) === toOf(move));
}

export function attraction({ ply, reply, next }: Round): Pressure | undefined {
  if (!isKingMove(reply) || !isTakenBy(ply, reply)) return undefined;
  return {
    kind: 'attraction',
    isGift: givesUpMaterial(ply, reply) || ply.before.board[toOf(ply.move)] === 0,
    gainsCheck: checkKindOf(next) === 'direct' && !checkingMoves(ply.before).includes(next.move),
    fence: fenceOf(next.after, toOf(next.move)),
  };
}

export function usedPin({ ply, reply }: Round): Pressure | undefined {
  if (isTakenBy(ply, reply)) return undefined;
  const pin = decisivePins(ply.after).find(({ answer }) => answer === 'capture');
  return pin && { kind: 'pinUsed', pin };
}

/** Only a capture that seems to win material raises the question. */
export function poisonedPiece({ ply, reply, rest }: Round, lookahead: Lookahead): Pressure | undefined {
  if (isTakenBy(ply, reply)) return undefined;
  const square = toOf(ply.move);
  const pointsOn = (place: Square): number => ROLE_POINTS[roleOf(ply.after.board[place])];
  const capture = capturesOf(ply)
    .map((move) => makePly(ply.after, move))
    .find(
      ({ move, after }) => pointsOn(fromOf(move)) < pointsOn(square) || !after.isAttacked(square, after.turn),
    );
  const variation = capture && lookahead.variation(capture, movesIn(rest));
  return variation && { kind: 'poisoned', variation };
}

export function recapture({ ply, reply, next }: Round): Pressure | undefined {
  if (!isTakenBy(ply, reply) || !isTakenBy(reply, next)) return undefined;
  if (squaresBetween(fromOf(next.move), toOf(next.move)).includes(fromOf(reply.move)))
    return { kind: 'xRay' };
  return { kind: 'recapture', isGift: givesUpMaterial(ply, next) };
}

export function vainBlock({ ply, reply, next }: Round): Pressure | undefined {
  if (isTakenBy(ply, reply) || !isTakenBy(reply, next) || capturesOf(next).length > 0) return undefined;
  const exits = exitsOf(ply.after);
  return { kind: 'vainBlock', exits, fence: exits.length === 0 ? fenceOf(ply.after) : undefined };
}

export function target({ reply, sequel, aim }: Plan): Idea | undefined {
  const isTaken = reply && isTakenBy(reply, aim.goal) && isUntouched(toOf(reply.move), sequel.slice(0, -1));
  return isTaken ? { ...aim, kind: 'target' } : undefined;
}

export function drive({ reply, next, rest }: Round): Pressure | undefined {
  if (!isKingMove(reply)) return undefined;
  const fence = next.after.isCheck()
    ? fenceOf(next.after, toOf(next.move))
    : fenceOf(reply.after.afterPass());
  const end = rest[rest.length - 1].after.kingOf(reply.before.turn);
  return fence && { kind: 'drive', fence, end: distanceBetween(toOf(reply.move), end) > 1 ? end : undefined };
}

export function squeeze({ reply, next }: Round): Pressure | undefined {
  return isKingMove(reply) && next.after.isCheck()
    ? { kind: 'squeeze', exits: exitsOf(next.after) }
    : undefined;
}

export function approach({ ply, next }: Round): Pressure | undefined {
  if (fromOf(next.move) !== toOf(ply.move)) return undefined;
  const wasInReach = movesFrom(ply.before, fromOf(ply.move)).some((move) => toOf(move) === toOf(next.move));
  return wasInReach || toOf(next.move) === fromOf(ply.move) ? undefined : { kind: 'approach' };
}
