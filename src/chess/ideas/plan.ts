import { movesIn, type Ply } from '../line';
import { fromOf, type Move, promotionOf, toOf } from '../move';
import type { Position } from '../position';
import { capturedBy, checkingMoves, legalMoves } from '../rules';
import type { Square } from '../square';
import type { Aim } from './idea';
import type { Lookahead } from './lookahead';

/** A move, and a later check that it may be preparing. */
export interface Plan {
  readonly ply: Ply;
  /** A threat has none. */
  readonly reply?: Ply;
  /** The moves after the reply, up to the goal, which is the last. */
  readonly sequel: readonly Ply[];
  readonly aim: Aim;
  readonly lookahead: Lookahead;
}

/** One plan for each check that a player would have in mind: the solver's next two moves, and the mate. */
export function plansOf(
  ply: Ply,
  reply: Ply | undefined,
  rest: readonly Ply[],
  lookahead: Lookahead,
): Plan[] {
  return rest.flatMap((goal, index): Plan | [] => {
    const isInMind = index === 0 || index === 2 || index === rest.length - 1;
    const followsPromotion = rest.slice(0, index).some(({ move }) => promotionOf(move));
    if (!isInMind || followsPromotion || !goal.after.isCheck()) return [];
    const aim: Aim = { goal, timing: index === 0 ? 'next' : 'later', length: movesIn(rest.slice(index)) };
    return { ply, reply, sequel: rest.slice(0, index + 1), aim, lookahead };
  });
}

/** Whether nothing leaves a square or lands on it. */
export function isUntouched(square: Square, plies: readonly (Ply | undefined)[]): boolean {
  return plies.every((ply) => !ply || (fromOf(ply.move) !== square && toOf(ply.move) !== square));
}

/** Whether an answer to the goal, which only an altered position allows, would have spoilt the attack. */
export function spoils({ aim, lookahead }: Plan, position: Position, answer: Move): boolean {
  return lookahead.matesByChecks(position.after(answer), aim.length - 1) !== true;
}

/** Whether the goal is mate, and played in `position` would be a check with no answers but those excused. */
export function matesBut({ aim }: Plan, position: Position, isExcused: (answer: Move) => boolean): boolean {
  const { before, move } = aim.goal;
  return (
    aim.length === 1 &&
    position.kingOf(aim.goal.after.turn) === before.kingOf(aim.goal.after.turn) &&
    position.board[fromOf(move)] === before.board[fromOf(move)] &&
    capturedBy(position, move) === capturedBy(before, move) &&
    !position.afterPass().isCheck() &&
    checkingMoves(position).includes(move) &&
    legalMoves(position.after(move)).every(isExcused)
  );
}
