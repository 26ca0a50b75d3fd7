import { Geometry, squaresBetween } from './geometry';
import { colorOf, opposite } from './piece';
import type { Position } from './position';
import { squaresOf } from './rules';
import type { Square } from './square';

/** The enemy piece that pins the piece on a square to its king. */
export function pinnerOf(position: Position, square: Square): Square | undefined {
  const { board } = position;
  const color = colorOf(board[square]);
  const king = position.kingOf(color);
  return squaresOf(position, opposite(color)).find((from) => {
    if ((Geometry.REACHED_BY[(from << 6) | king] & (1 << board[from])) === 0) return false;
    const screens = squaresBetween(from, king).filter((between) => board[between] !== 0);
    return screens.length === 1 && screens[0] === square;
  });
}
