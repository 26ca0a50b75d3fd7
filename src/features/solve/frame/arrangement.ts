import { marginsOf, squareSizeWithin } from '../../../board/layout';
import { size, space } from '../../../theme/tokens';

export const HEADER_HEIGHT = { oneRow: 56, twoRows: 112 };

/** A note of three lines, a row of moves and a row of buttons; then the same with the note's pills. */
export const PANEL_HEIGHT = { least: 197, withPills: 237, tablet: 270, withEveryNote: 440 };
export const PANEL_WIDTH = { least: 320, most: 440 };
const PHONE_SQUARE = 52;
const LARGEST_SQUARE = 96;

export interface Room {
  /** Of the window, less its safe areas. */
  readonly width: number;
  readonly height: number;
  readonly coordinates: boolean;
}

export interface Arrangement {
  readonly isSideBySide: boolean;
  readonly squareSize: number;
  /** The title bar and the headline share one row. */
  readonly hasOneHeaderRow: boolean;
  readonly panelWidth: number;
  readonly panelHeight: number;
  /** There is no room above a note for its pills. */
  readonly isTight: boolean;
  /** At the sides of the header and the panel. */
  readonly gutter: number;
}

/** Each size below can only grow with the window, so a larger window never gets a smaller board. */
export function arrange({ width, height, coordinates }: Room): Arrangement {
  const edges = 2 * size.border;
  const within = (across: number, down: number): number =>
    Math.min(LARGEST_SQUARE, squareSizeWithin(across, down - edges, coordinates));
  const stacked = Math.max(
    Math.min(PHONE_SQUARE, within(width, height - HEADER_HEIGHT.oneRow - PANEL_HEIGHT.least)),
    within(width, height - HEADER_HEIGHT.twoRows - PANEL_HEIGHT.tablet),
  );
  const beside = within(width - PANEL_WIDTH.least - space.tight - edges, height - 2 * space.hair);
  const isSideBySide = beside === stacked ? width >= height : beside > stacked;
  const squareSize = Math.max(stacked, beside);

  const { left, right, top, bottom } = marginsOf(coordinates);
  const boardWidth = left + squareSize * 8 + right;
  const heightLeft = isSideBySide
    ? Math.min(height, Math.max(640, top + squareSize * 8 + bottom + 2 * space.tight))
    : height - (top + squareSize * 8 + bottom + edges);
  const hasOneHeaderRow = heightLeft < HEADER_HEIGHT.twoRows + PANEL_HEIGHT.withPills;
  const panelHeight = heightLeft - (hasOneHeaderRow ? HEADER_HEIGHT.oneRow : HEADER_HEIGHT.twoRows);
  const panelWidth = isSideBySide
    ? Math.min(PANEL_WIDTH.most, width - boardWidth - space.tight - edges)
    : Math.min(width, Math.max(PANEL_WIDTH.most, boardWidth + space.tight));
  return {
    isSideBySide,
    squareSize,
    hasOneHeaderRow,
    panelWidth,
    panelHeight,
    isTight: panelHeight < PANEL_HEIGHT.withPills,
    gutter: panelWidth < 375 ? 10 : 16,
  };
}
