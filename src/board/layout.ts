import type { ViewStyle } from 'react-native';
import { Color } from '../chess/piece';
import { fileOf, rankOf, type Square, squareAt } from '../chess/square';
import { size } from '../theme/tokens';

/** The side of a square in every SVG of the board, which is also the size that the pieces are drawn at. */
export const UNIT = 100;
export const BOARD_VIEW_BOX = `0 0 ${UNIT * 8} ${UNIT * 8}`;

/** Everything on the board is placed through this, so that nothing can land mirrored when it is flipped. */
export interface BoardLayout {
  readonly squareSize: number;
  readonly bottom: Color;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function cornerOf(square: Square, { squareSize, bottom }: BoardLayout): Point {
  const seen = bottom === Color.White ? square : 63 - square;
  return { x: fileOf(seen) * squareSize, y: (7 - rankOf(seen)) * squareSize };
}

/** `NO_SQUARE` off the board. */
export function squareUnder({ x, y }: Point, { squareSize, bottom }: BoardLayout): Square {
  const column = Math.floor(x / squareSize);
  const row = Math.floor(y / squareSize);
  return bottom === Color.White ? squareAt(column, 7 - row) : squareAt(7 - column, row);
}

export function frameOf(square: Square, layout: BoardLayout): ViewStyle {
  const { x, y } = cornerOf(square, layout);
  return { position: 'absolute', left: x, top: y, width: layout.squareSize, height: layout.squareSize };
}

export function marginsOf(coordinates: boolean): {
  left: number;
  right: number;
  top: number;
  bottom: number;
} {
  const { rankGutter, fileGutter, rim } = size;
  return {
    left: coordinates ? rankGutter : rim,
    right: rim,
    top: rim,
    bottom: coordinates ? fileGutter : rim,
  };
}

/** The largest whole square size at which the board and its margins fit. */
export function squareSizeWithin(width: number, height: number, coordinates: boolean): number {
  const { left, right, top, bottom } = marginsOf(coordinates);
  return Math.max(16, Math.floor(Math.min(width - left - right, height - top - bottom) / 8));
}
