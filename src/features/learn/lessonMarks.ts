import type { Mark } from '../../board/types';
import { plainMove } from '../../chess/move';
import { type Color, colorOf } from '../../chess/piece';
import type { Position } from '../../chess/position';
import { isCheckmate, isStalemate } from '../../chess/rules';
import { parseSquare } from '../../chess/square';
import { marksOfMate, marksOfNet } from '../coach/mateMarks';
import { arrowOf } from '../coach/note';
import type { Picture } from './course/lesson';

/** For a position that no move led to. */
export function marksOfCheck(position: Position): Mark[] {
  return position.isCheck() ? [{ kind: 'check', square: position.kingOf(position.turn) }] : [];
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
      return arrowOf(plainMove(from, to), colorOf(position.board[from]) === side ? 'good' : 'defence');
    }),
  ];
}
