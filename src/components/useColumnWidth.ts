import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '../theme/tokens';

/** The width inside a screen's gutters, known before layout so that drawings appear in the first frame. */
export function useColumnWidth(): number {
  return Math.min(COLUMN_WIDTH, useWindowDimensions().width) - 2 * space.gutter;
}
