import { distanceBetween, squaresBetween } from '../geometry';
import { fromOf, toOf } from '../move';
import { mateNetOf, pieceOn, type PlacedPiece } from '../patterns/mateNet';
import { Role } from '../piece';
import { isKingMove } from '../plies';
import type { Square } from '../square';
import { movesFrom } from './guards';
import type { Idea } from './idea';
import { isUntouched, matesBut, type Plan, spoils } from './plan';

/** Whether the goal, played instead of the move, would fail to the king's steps to just these squares. */
function areOnlyWaysOut(plan: Plan, squares: readonly Square[]): boolean {
  const { before, after } = plan.ply;
  const king = after.kingOf(after.turn);
  return (
    matesBut(plan, before, (answer) => fromOf(answer) === king && squares.includes(toOf(answer))) &&
    movesFrom(before.after(plan.aim.goal.move), king).length === squares.length
  );
}

/** The reply puts a defender on a square that its king will need. */
export function selfBlock(plan: Plan): Idea | undefined {
  const { ply, reply, sequel, aim } = plan;
  if (!reply) return undefined;
  const { after } = aim.goal;
  const king = after.kingOf(after.turn);
  const blocker = pieceOn(reply.after, toOf(reply.move));
  if (blocker.role === Role.King || distanceBetween(blocker.square, king) !== 1) return undefined;
  if (!isUntouched(blocker.square, sequel)) return undefined;
  const flight = mateNetOf(after).flights.find(({ square }) => square === blocker.square);
  // The check that forces a block covers its square too, and was not there before.
  const isForcing = ({ square }: PlacedPiece): boolean =>
    square === toOf(ply.move) &&
    ply.after.isCheck() &&
    !isKingMove(ply) &&
    !ply.before.attacks(fromOf(ply.move), blocker.square);
  if (!flight?.coveredBy.every(isForcing)) return undefined;
  const lifted = [blocker, ...flight.coveredBy].map(({ square }) => [square, 0]);
  const position = after.withPieces(Object.fromEntries(lifted));
  const escape = movesFrom(position, king).find((move) => toOf(move) === blocker.square);
  if (escape === undefined || !spoils(plan, position, escape)) return undefined;
  return { ...aim, kind: 'selfBlock', blocker, wouldMate: areOnlyWaysOut(plan, [blocker.square]) };
}

/** The piece that moves, or one that it uncovers, alone holds squares beside the king when the goal comes. */
export function newHold(plan: Plan): Idea | undefined {
  const { ply, reply, sequel, aim } = plan;
  const { move, after } = aim.goal;
  const origin = fromOf(ply.move);
  const wasHeld = (flight: Square): boolean =>
    ply.before.attacks(origin, flight) && !squaresBetween(origin, flight).includes(toOf(move));
  const isNew = ({ square: post }: PlacedPiece, flight: Square): boolean =>
    isUntouched(post, [reply, ...sequel]) &&
    (post === toOf(ply.move) ? !wasHeld(flight) : squaresBetween(post, flight).includes(origin));
  const { king, flights } = mateNetOf(after);
  // A piece lined up behind the one that checks backs it up.
  const isOpen = (post: Square, flight: Square): boolean =>
    squaresBetween(post, flight).every(
      (square) =>
        square === king ||
        (square === fromOf(move) && flight === toOf(move)) ||
        sequel[0].before.board[square] === 0,
    );
  const held = flights.filter(
    ({ square, blocker, coveredBy }) =>
      !blocker &&
      coveredBy.length === 1 &&
      isNew(coveredBy[0], square) &&
      isOpen(coveredBy[0].square, square),
  );
  if (held.length === 0) return undefined;
  const post = held.find(({ square }) => square === toOf(move));
  const [piece] = (post ?? held[0]).coveredBy;
  if (post) return { ...aim, kind: 'support', piece, wouldMate: areOnlyWaysOut(plan, [post.square]) };
  const squares = held
    .filter(({ coveredBy }) => coveredBy[0].square === piece.square)
    .map(({ square }) => square);
  return { ...aim, kind: 'cover', piece, squares, wouldMate: areOnlyWaysOut(plan, squares) };
}
