import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Square } from '../chess/square';
import { boardColors, radius } from '../theme/tokens';
import { frameOf } from './frames';
import { type BoardLayout, cornerOf, UNIT } from './layout';
import type { Pieces } from './types';

/** As a share of a square's side. */
const DOT_WIDTH = 0.28;
const CAPTURE_CORNERS = 'M0 0h26l-26 26zM100 0v26l-26 -26zM100 100h-26l26 -26zM0 100v-26l26 26z';

interface Props {
  readonly pieces: Pieces;
  readonly selected: Square;
  readonly targets: ReadonlySet<Square>;
  readonly layout: BoardLayout;
}

/** The selected square and where its piece may go. */
export function Selection({ pieces, selected, targets, layout }: Props): ReactNode {
  const { squareSize, bottom } = layout;
  const inset = Math.round((squareSize * (1 - DOT_WIDTH)) / 2);
  const side = squareSize - 2 * inset;
  return (
    <>
      <View style={[styles.selected, frameOf(selected, bottom)]} />
      {[...targets].map((square) => {
        const { x, y } = cornerOf(square, layout);
        return pieces[square] === 0 ? (
          <View
            key={square}
            style={[styles.dot, { left: x + inset, top: y + inset, width: side, height: side }]}
          />
        ) : (
          <View key={square} style={frameOf(square, bottom)}>
            <Svg width={squareSize} height={squareSize} viewBox={`0 0 ${UNIT} ${UNIT}`} aria-hidden>
              <Path d={CAPTURE_CORNERS} fill={boardColors.legalDot} />
            </Svg>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: boardColors.selected, borderColor: boardColors.selectedRing, borderWidth: 3 },
  dot: { position: 'absolute', borderRadius: radius.pill, backgroundColor: boardColors.legalDot },
});
