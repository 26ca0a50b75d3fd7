import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Square } from '../chess/square';
import { boardColors } from '../theme/tokens';
import { BOARD_VIEW_BOX, type BoardLayout, cornerOf, frameOf, UNIT } from './layout';
import type { Pieces } from './types';

const DOT = 'm36 50a14 14 0 1 0 28 0a14 14 0 1 0 -28 0z';
const CAPTURE_CORNERS = ['h26l-26 26z', 'm100 0v26l-26 -26z', 'm100 100h-26l26 -26z', 'm0 100v-26l26 26z'];

interface Props {
  readonly pieces: Pieces;
  readonly selected: Square;
  readonly targets: ReadonlySet<Square>;
  readonly layout: BoardLayout;
}

/** The selected square and where its piece may go. */
export function Selection({ pieces, selected, targets, layout }: Props): ReactNode {
  const outlines = [...targets].flatMap((square) => {
    const { x, y } = cornerOf(square, { ...layout, squareSize: UNIT });
    return (pieces[square] === 0 ? [DOT] : CAPTURE_CORNERS).map((shape) => `M${x} ${y}${shape}`);
  });
  const size = layout.squareSize * 8;
  return (
    <>
      <View style={[styles.selected, frameOf(selected, layout)]} />
      <Svg width={size} height={size} viewBox={BOARD_VIEW_BOX} style={StyleSheet.absoluteFill} aria-hidden>
        <Path d={outlines.join('')} fill={boardColors.legalDot} />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: boardColors.selected, borderColor: boardColors.selectedRing, borderWidth: 3 },
});
