import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Diagram } from './Diagram';
import { frameOf } from './frames';
import { BOARD_RADIUS, type BoardLayout } from './layout';
import type { Mark } from './types';
import { RING_WIDTH, washesOf } from './washes';

interface Props {
  readonly marks: readonly Mark[];
  readonly layout: BoardLayout;
}

/** Android repaints a whole SVG on any change, so the colours of marks are plain views over an empty board. */
export const Squares = memo(function Squares({ marks, layout: { squareSize, bottom } }: Props): ReactNode {
  const borderWidth = Math.round(squareSize * RING_WIDTH);
  return (
    <View style={styles.squares}>
      <Diagram size={squareSize * 8} />
      {washesOf(marks).map(({ square, fill, ring }, index) => (
        <View
          key={index}
          style={[
            frameOf(square, bottom),
            { backgroundColor: fill },
            ring !== undefined && { borderColor: ring, borderWidth },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  squares: { borderRadius: BOARD_RADIUS, overflow: 'hidden' },
});
