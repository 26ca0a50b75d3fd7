import { marginsOf } from '../../../board/layout';
import { arrange, HEADER_HEIGHT, PANEL_HEIGHT, PANEL_WIDTH } from './arrangement';

const sizes = (from, to) => Array.from({ length: Math.ceil((to - from) / 7) }, (_, step) => from + step * 7);
const ROOMS = [true, false].flatMap((coordinates) =>
  sizes(320, 1500).flatMap((width) => sizes(300, 1500).map((height) => ({ width, height, coordinates }))),
);

test('a larger window never gets a smaller board', () => {
  const shrinks = (room) =>
    [1, 7].some(
      (more) =>
        Math.min(
          arrange({ ...room, width: room.width + more }).squareSize,
          arrange({ ...room, height: room.height + more }).squareSize,
        ) < arrange(room).squareSize,
    );
  expect(ROOMS.filter(shrinks)).toEqual([]);
});

test('on the smallest phone, either way up, and on anything larger, the board and a whole panel fit', () => {
  const fits = (room) => {
    const { isSideBySide, squareSize, hasOneHeaderRow, panelWidth, panelHeight } = arrange(room);
    const { left, right, top, bottom } = marginsOf(room.coordinates);
    const board = { width: left + 8 * squareSize + right, height: top + 8 * squareSize + bottom };
    const column = panelHeight + (hasOneHeaderRow ? HEADER_HEIGHT.oneRow : HEADER_HEIGHT.twoRows);
    return (
      panelWidth >= PANEL_WIDTH.least &&
      panelHeight >= PANEL_HEIGHT.least &&
      (isSideBySide ? board.width + panelWidth : Math.max(board.width, panelWidth)) <= room.width &&
      (isSideBySide ? Math.max(board.height, column) : board.height + column) <= room.height
    );
  };
  expect(ROOMS.filter((room) => Math.max(room.width, room.height) >= 548 && !fits(room))).toEqual([]);
});

test.each([
  [390, 844 - 47 - 34, { squareSize: 46, hasOneHeaderRow: false, isTight: false }],
  [375, 667 - 20, { squareSize: 44, hasOneHeaderRow: true }],
  [360, 640 - 24 - 24, { squareSize: 39, hasOneHeaderRow: true }],
  [600, 600, { squareSize: 40 }],
  [844 - 94, 390 - 21, { squareSize: 41, isSideBySide: true }],
  [900, 900, { squareSize: 68, isSideBySide: true }],
  [820, 1180 - 44, { squareSize: 91, isSideBySide: false }],
])('%i by %i gives %j', (width, height, expected) => {
  expect(arrange({ width, height, coordinates: true })).toMatchObject(expected);
});
