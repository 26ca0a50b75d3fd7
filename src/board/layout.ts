import { Color } from '../chess/piece';
import { type Square, squareAt } from '../chess/square';
import { size } from '../theme/tokens';

/** The side of a square in every SVG of the board, which is also the size that the pieces are drawn at. */
export const UNIT = 100;
export const BOARD_RADIUS = 4;

/** Everything on the board is placed through this, so that nothing can land mirrored when it is flipped. */
export interface BoardLayout {
  readonly squareSize: number;
  readonly bottom: Color;
}

/** The side at the foot of a board that the player has not flipped. */
export const bottomFor = (solver: Color, autoFlip: boolean): Color => (autoFlip ? solver : Color.White);

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box extends Point {
  readonly width: number;
  readonly height: number;
}

/** Places are counted from the top left as the player sees it. The same step turns a place into its square. */
export function placeOf(square: Square, bottom: Color): number {
  return square ^ (bottom === Color.White ? 56 : 7);
}

export function cornerOf(square: Square, { squareSize, bottom }: BoardLayout): Point {
  const place = placeOf(square, bottom);
  return { x: (place & 7) * squareSize, y: (place >> 3) * squareSize };
}

export function centreOf(square: Square, layout: BoardLayout): Point {
  const { x, y } = cornerOf(square, layout);
  return { x: x + layout.squareSize / 2, y: y + layout.squareSize / 2 };
}

/** The smallest box that holds all these squares. */
export function boxAround(squares: readonly Square[], layout: BoardLayout): Box {
  const corners = squares.map((square) => cornerOf(square, layout));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const { squareSize } = layout;
  return { x, y, width: Math.max(...xs) + squareSize - x, height: Math.max(...ys) + squareSize - y };
}

/** An SVG's view of just these squares. */
export function viewBoxAround(squares: readonly Square[], bottom: Color): string {
  const { x, y, width, height } = boxAround(squares, { squareSize: UNIT, bottom });
  return `${x} ${y} ${width} ${height}`;
}

/** `NO_SQUARE` off the board. */
export function squareUnder({ x, y }: Point, { squareSize, bottom }: BoardLayout): Square {
  const column = Math.floor(x / squareSize);
  const row = Math.floor(y / squareSize);
  return bottom === Color.White ? squareAt(column, 7 - row) : squareAt(7 - column, row);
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
