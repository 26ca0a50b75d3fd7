import { matesInOne } from '../mateInOne';
import { type Move, toOf } from '../move';
import { type Color, makePiece, opposite, Role } from '../piece';
import type { Position } from '../position';
import { capturedBy, legalMoves, materialLead, squaresOf } from '../rules';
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

/** The end of the exchange that wins most, if one wins `least` points without allowing mate in one. */
function afterExchange(position: Position, moves: readonly Move[], least: number): Position | undefined {
  const best = moves
    .filter((move) => capturedBy(position, move) !== 0 && pointsTaken(position, move) >= least)
    .map((move) => {
      const after = position.after(move);
      return { move, after, gain: pointsTaken(position, move) - exchangeGain(after, toOf(move)) };
    })
    .sort((first, second) => second.gain - first.gain)
    .find(({ after, gain }) => gain >= least && matesInOne(after).length === 0);
  return best && afterRecaptures(best.after, toOf(best.move));
}

/** The position once both sides have taken back on a square for as long as it pays. */
export function afterRecaptures(position: Position, square: Square): Position {
  const recaptures = legalMoves(position).filter((move) => toOf(move) === square);
  return afterExchange(position, recaptures, 1) ?? position;
}

/** The position once the side to move has won more than a pawn, wherever that can be done at once. */
export function afterBestExchange(position: Position): Position | undefined {
  return afterExchange(position, legalMoves(position), 2);
}
