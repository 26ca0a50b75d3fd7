import { distanceBetween, squaresBetween } from '../geometry';
import { fromOf, type Move, toOf } from '../move';
import { pieceOn } from '../patterns/mateNet';
import { type Piece, Role, roleOf } from '../piece';
import { pinnerOf } from '../pins';
import { isKingMove } from '../plies';
import type { Position } from '../position';
import { capturedBy, legalMoves, squaresOf } from '../rules';
import type { Square } from '../square';
import { decisivePins, type Guard, guardPlaying, movesFrom } from './guards';
import type { Idea } from './idea';
import { isUntouched, matesBut, type Plan, spoils } from './plan';

/** One more block among many is no reason for a move, unless it stops the mate itself. */
function isWorthNaming({ aim }: Plan, { answer }: Guard): boolean {
  return answer === 'capture' || aim.length === 1;
}

/** The guard that plays the first of these answers that would have saved the king. */
function savingGuard(plan: Plan, position: Position, answers: readonly Move[]): Guard | undefined {
  if (!position.isCheck()) return undefined;
  const isKingOnTheRun = plan.reply !== undefined && isKingMove(plan.reply);
  const isPlainToSee = (move: Move): boolean =>
    isWorthNaming(plan, guardPlaying(position, move)) && plan.ply.before.isClear(fromOf(move), toOf(move));
  const answer = answers.find(
    (move) => (!isKingOnTheRun || isPlainToSee(move)) && spoils(plan, position, move),
  );
  return answer === undefined ? undefined : guardPlaying(position, answer);
}

/** What the defender that stood on `home` could do about the goal, were it still there. */
function guardAtHome(plan: Plan, home: Square, others: Record<Square, Piece> = {}): Guard | undefined {
  const { move, after } = plan.aim.goal;
  const isInTheWay = home === toOf(move) || squaresBetween(fromOf(move), toOf(move)).includes(home);
  if (isInTheWay || roleOf(after.board[home]) === Role.King) return undefined;
  const position = after.withPieces({ ...others, [home]: plan.ply.before.board[home] });
  return savingGuard(plan, position, movesFrom(position, home));
}

/** Whether this guard alone keeps the goal from being mate instead of the move. */
function standsAlone(plan: Plan, { piece, target }: Guard): boolean {
  const { before } = plan.ply;
  return (
    matesBut(plan, before, (answer) => fromOf(answer) === piece.square) &&
    legalMoves(before.after(plan.aim.goal.move)).some((answer) => toOf(answer) === target)
  );
}

export function capturedGuard(plan: Plan): Idea | undefined {
  const { ply, aim } = plan;
  const home = toOf(ply.move);
  if (ply.before.board[home] === 0 || movesFrom(aim.goal.after, home).length > 0) return undefined;
  const guard = guardAtHome(plan, home);
  if (!guard) return undefined;
  // A piece that only passes through the guard's square on its way has not gone there to take it.
  if (fromOf(aim.goal.move) === home && !ply.before.attacks(fromOf(ply.move), toOf(aim.goal.move)))
    return undefined;
  return { ...aim, kind: 'capturingDefender', guard, wouldMate: standsAlone(plan, guard) };
}

export function deflectedGuard(plan: Plan): Idea | undefined {
  const { reply, sequel, aim } = plan;
  if (!reply || isKingMove(reply)) return undefined;
  const exile = toOf(reply.move);
  if (!isUntouched(exile, sequel)) return undefined;
  // Its double stays where it has gone, since it may be blocking a check there, unless that makes 17 pieces.
  const isFull = squaresOf(aim.goal.after, reply.before.turn).length === 16;
  const guard = guardAtHome(plan, fromOf(reply.move), isFull ? { [exile]: 0 } : {});
  if (!guard) return undefined;
  const stillGuards = (move: Move): boolean => guard.answer === 'block' || toOf(move) === guard.target;
  if (movesFrom(aim.goal.after, exile).some(stillGuards)) return undefined;
  return { ...aim, kind: 'deflection', guard, wouldMate: standsAlone(plan, guard) };
}

/** The next move lands, with no protection, beside the square that the king is driven from. */
export function deflectedKing({ ply, reply, aim }: Plan): Idea | undefined {
  const king = ply.after.kingOf(ply.after.turn);
  const { before, move, after } = aim.goal;
  const target = toOf(move);
  if (!reply || aim.timing !== 'next' || fromOf(reply.move) !== king) return undefined;
  if (distanceBetween(king, target) !== 1 || distanceBetween(toOf(reply.move), target) === 1)
    return undefined;
  const isInView = capturedBy(before, move) !== 0 || legalMoves(ply.before).includes(move);
  if (!isInView || after.isAttacked(target, before.turn)) return undefined;
  return {
    ...aim,
    kind: 'deflection',
    guard: { piece: pieceOn(ply.after, king), answer: 'capture', target },
  };
}

/** The move, or the reply, puts a piece in a guard's way. */
export function cutOffGuard(plan: Plan): Idea | undefined {
  const { ply, reply, sequel, aim } = plan;
  if (reply && isKingMove(reply) && aim.length > 1) return undefined;
  for (const { move } of reply ? [ply, reply] : [ply]) {
    const square = toOf(move);
    if (ply.before.board[square] !== 0 || !isUntouched(square, sequel)) continue;
    if (roleOf(aim.goal.after.board[square]) === Role.King) continue;
    const position = aim.goal.after.withPieces({ [square]: 0 });
    const crossing = legalMoves(position).filter(
      (answer) =>
        squaresBetween(fromOf(answer), toOf(answer)).includes(square) &&
        isUntouched(fromOf(answer), [reply, ...sequel]),
    );
    const guard = savingGuard(plan, position, crossing);
    const by = isUntouched(square, [reply]) ? 'move' : 'reply';
    if (guard) return { ...aim, kind: 'interference', guard, by, wouldMate: standsAlone(plan, guard) };
  }
  return undefined;
}

/** A pin that the move or its reply sets up, and that still holds at the goal. */
export function pinnedGuard(plan: Plan): Idea | undefined {
  const { ply, reply, sequel, aim } = plan;
  const pins = decisivePins(aim.goal.after).filter((guard) => isWorthNaming(plan, guard));
  const pin = pins.find(
    ({ piece: { square }, pinner }) =>
      isUntouched(square, sequel) &&
      pinnerOf((reply ?? ply).after, square) === pinner.square &&
      (!isUntouched(square, [reply]) || pinnerOf(ply.before, square) === undefined),
  );
  if (!pin) return undefined;
  const { square } = pin.piece;
  const isAtOnce = isUntouched(square, [reply]) && pinnerOf(ply.after, square) === pin.pinner.square;
  return { ...aim, kind: 'pinMade', pin, by: isAtOnce ? 'move' : 'reply' };
}
