import { checkMates } from '../mateInOne';
import { toOf } from '../move';
import { type Color, makePiece, opposite, Role } from '../piece';
import type { Position } from '../position';
import { capturedBy, checkingMoves, legalMoves, materialLead, squaresOf } from '../rules';
import type { Square } from '../square';
import { exchangeGain, pointsTaken } from './material';

const BY_WORTH = [Role.Queen, Role.Rook, Role.Bishop, Role.Knight, Role.Pawn];

/** What one side has given and got, the best first. Like pieces on both sides cancel out. */
export interface Trade {
  readonly lost: readonly Role[];
  readonly won: readonly Role[];
  /** The net gain, counting 1, 3, 3, 5 and 9. */
  readonly points: number;
  /** A pawn has become a piece, so only `points` tells the whole story. */
  readonly hasPromotion: boolean;
}

function countOf(position: Position, color: Color, role: Role): number {
  return squaresOf(position, color).filter((square) => position.board[square] === makePiece(color, role))
    .length;
}

export function tradeBetween(start: Position, end: Position, color: Color): Trade {
  const lost: Role[] = [];
  const won: Role[] = [];
  let hasPromotion = false;
  for (const role of BY_WORTH) {
    const [own, enemy] = [color, opposite(color)].map(
      (side) => countOf(start, side, role) - countOf(end, side, role),
    );
    hasPromotion ||= own < 0 || enemy < 0;
    (own > enemy ? lost : won).push(...Array<Role>(Math.abs(own - enemy)).fill(role));
  }
  return { lost, won, hasPromotion, points: materialLead(end, color) - materialLead(start, color) };
}

function allowsMate(position: Position): boolean {
  return checkingMoves(position).some((check) => checkMates(position, check));
}

/**
 * The position once the side to move has taken back on a square for as long as that pays. If `mayTurnAway`,
 * it takes a piece elsewhere instead when that wins more.
 */
export function afterRecaptures(position: Position, square: Square, mayTurnAway = true): Position {
  const best = legalMoves(position)
    .filter((move) =>
      toOf(move) === square ? capturedBy(position, move) : mayTurnAway && capturedBy(position, move),
    )
    .map((move) => {
      const after = position.after(move);
      return { after, to: toOf(move), gain: pointsTaken(position, move) - exchangeGain(after, toOf(move)) };
    })
    .filter(({ to, gain }) => gain > (to === square ? 0 : 1))
    .sort((first, second) => second.gain - first.gain)
    .find(({ after }) => !allowsMate(after));
  return best ? afterRecaptures(best.after, best.to, false) : position;
}
