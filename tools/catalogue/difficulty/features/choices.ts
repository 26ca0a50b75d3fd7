import { pointsTaken } from '../../../../src/chess/coach/material';
import { distanceBetween } from '../../../../src/chess/geometry';
import type { Ply } from '../../../../src/chess/line';
import { fromOf, type Move, NO_MOVE, promotionOf, toOf } from '../../../../src/chess/move';
import { givesCheck } from '../../../../src/chess/moveGeneration';
import { Color, Role, roleOf } from '../../../../src/chess/piece';
import type { Position } from '../../../../src/chess/position';
import { isCheckmate, legalMoves } from '../../../../src/chess/rules';
import { type Glance, glanceAt } from './glance';

/** A move that the solver may think of. */
export interface Choice {
  readonly move: Move;
  /** The listed move, or at the last turn any mate. */
  readonly isRight: boolean;
  readonly glance: Glance;
}

/** Checks, captures of pieces, queening, and a queen or pawn that safely closes in on the king. */
export function catchesEye(position: Position, move: Move): boolean {
  const promotion = promotionOf(move);
  if (promotion) return promotion === Role.Queen || (promotion === Role.Knight && givesCheck(position, move));
  if (givesCheck(position, move) || pointsTaken(position, move) > 1) return true;
  const role = roleOf(position.board[fromOf(move)]);
  return (
    (role === Role.Queen || role === Role.Pawn) &&
    distanceBetween(toOf(move), position.kingOf(Color.Black)) <= 2 &&
    !position.isAttacked(toOf(move), Color.Black)
  );
}

/** The solver's listed move at `index`, and every other that catches the eye there. */
export function choicesAt(plies: readonly Ply[], index: number): Choice[] {
  const { before, move: listed } = plies[index];
  const reply = plies[index - 1];
  const last = {
    own: index > 1 ? plies[index - 2].move : NO_MOVE,
    reply: reply.move,
    replyGain: pointsTaken(reply.before, reply.move),
  };
  const mates = (move: Move): boolean => {
    before.play(move);
    const isMate = isCheckmate(before);
    before.undo();
    return isMate;
  };
  return legalMoves(before)
    .filter((move) => move === listed || catchesEye(before, move))
    .map((move) => ({
      move,
      isRight: move === listed || (index === plies.length - 1 && mates(move)),
      glance: glanceAt(before, move, last),
    }));
}
