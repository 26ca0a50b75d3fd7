import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { marginsOf, squareSizeWithin } from '../../board/layout';
import { COLUMN_WIDTH, space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';

export const SIDE_PANEL_WIDTH = 380;
const LARGEST_BOARD = 800;
/** Room under the board: the least that a phone gets, and what two rows of buttons need. */
const PANEL_HEIGHT = { least: 140, roomy: 290, tablet: 340 };

interface Arrangement {
  readonly isSideBySide: boolean;
  readonly squareSize: number;
  /** The panel has room for only one row of buttons. */
  readonly isShort: boolean;
}

/** Sizes the board from the window alone, so that it is the same before and after the result. */
export function useArrangement(headerHeight: number, coordinates: boolean): Arrangement {
  const window = useWindowDimensions();
  const hasLargeText = useLargeText();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isSideBySide = width > height;
  const underBoard = width > COLUMN_WIDTH ? PANEL_HEIGHT.tablet : PANEL_HEIGHT.least;
  const squareSize = isSideBySide
    ? squareSizeWithin(
        Math.max(width / 2, width - SIDE_PANEL_WIDTH) - space.tight,
        Math.min(LARGEST_BOARD, height - 2 * space.tight),
        coordinates,
      )
    : squareSizeWithin(Math.min(LARGEST_BOARD, width), height - headerHeight - underBoard, coordinates);
  const { top, bottom } = marginsOf(coordinates);
  const panelHeight = height - headerHeight - (isSideBySide ? 0 : top + squareSize * 8 + bottom);
  return {
    isSideBySide,
    squareSize,
    isShort: panelHeight < PANEL_HEIGHT.roomy || hasLargeText,
  };
}
