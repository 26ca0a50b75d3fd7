import type { Mark } from '../../board/types';
import { mateNetOf } from '../../chess/patterns/mateNet';
import { type Color, colorOf } from '../../chess/piece';
import type { Position } from '../../chess/position';
import { isCheckmate, isStalemate } from '../../chess/rules';
import { parseSquare } from '../../chess/square';
import { marksOfMate } from '../coach/mateMarks';
import { arrowOf } from '../coach/note';
import type { Picture } from './course/lesson';

/** For a position that no move led to. */
export function marksOfCheck(position: Position): Mark[] {
  return position.isCheck() ? [{ kind: 'check', square: position.kingOf(position.turn) }] : [];
}

/** The squares that the king to move cannot go to, each with its reason. */
export function marksOfNet(position: Position): Mark[] {
  return mateNetOf(position).flights.flatMap(({ square, blocker, coveredBy }): Mark | [] => {
    if (blocker) return { kind: 'blocked', square };
    return coveredBy.length > 0 ? { kind: 'covered', square, by: coveredBy.map(({ role }) => role) } : [];
  });
}

/** Why the game is over, if it is. */
export function marksOfEnd(position: Position): Mark[] {
  if (isCheckmate(position)) return marksOfMate(position);
  return isStalemate(position) ? marksOfNet(position) : [];
}

/** The arrows of the player's `side` are green, and the other side's amber. */
export function marksOfPicture(
  position: Position,
  { arrows = [], squares = [] }: Omit<Picture, 'fen'>,
  side: Color,
): Mark[] {
  return [
    ...squares.map((name): Mark => ({ kind: 'good', square: parseSquare(name) })),
    ...marksOfCheck(position),
    ...marksOfEnd(position),
    ...arrows.map((arrow) => {
      const [from, to] = [arrow.slice(0, 2), arrow.slice(2, 4)].map(parseSquare);
      return arrowOf(from | (to << 6), colorOf(position.board[from]) === side ? 'good' : 'defence');
    }),
  ];
}
