import { StyleSheet, type ViewStyle } from 'react-native';
import type { Color } from '../chess/piece';
import { type Square, SQUARES } from '../chess/square';
import { placeOf } from './layout';

const SIDE = 100 / 8;

/** The style that lays a view on each place. Being shares of the board, they serve at every size. */
export const PLACE_FRAMES = SQUARES.map(
  (place): ViewStyle =>
    StyleSheet.create({
      frame: {
        position: 'absolute',
        left: `${(place & 7) * SIDE}%`,
        top: `${(place >> 3) * SIDE}%`,
        width: `${SIDE}%`,
        height: `${SIDE}%`,
      },
    }).frame,
);

export function frameOf(square: Square, bottom: Color): ViewStyle {
  return PLACE_FRAMES[placeOf(square, bottom)];
}
