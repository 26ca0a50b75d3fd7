import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { FILE_LETTERS, squareAt } from '../chess/square';
import { useSkin } from '../theme/skin';
import { TEXT_STYLES } from '../theme/typography';
import { type BoardLayout, cornerOf, marginsOf } from './layout';

const { fontFamily, fontSize } = TEXT_STYLES.figureSmall;
const { left, top, bottom } = marginsOf(true);
const HALF_LETTER = { width: 3.3, height: 4 };

/** Two thin strips, so that turning the board repaints little. */
export const Coordinates = memo(function Coordinates({
  layout,
}: {
  readonly layout: BoardLayout;
}): ReactNode {
  const font = { fill: useSkin().inkSoft, fontFamily, fontSize };
  const side = layout.squareSize * 8;
  const half = layout.squareSize / 2;
  const diagonal = [...FILE_LETTERS].map((_, index) => cornerOf(squareAt(index, index), layout));
  return (
    <View style={StyleSheet.absoluteFill} testID="coordinates" aria-hidden>
      <Svg width={left} height={side} style={styles.ranks}>
        <Text
          {...font}
          x={diagonal.map(() => left / 2 - HALF_LETTER.width).join(' ')}
          y={diagonal.map(({ y }) => y + half + HALF_LETTER.height).join(' ')}
        >
          12345678
        </Text>
      </Svg>
      <Svg width={side} height={bottom} style={styles.files}>
        <Text
          {...font}
          x={diagonal.map(({ x }) => x + half - HALF_LETTER.width).join(' ')}
          y={bottom / 2 + HALF_LETTER.height}
        >
          {FILE_LETTERS}
        </Text>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ranks: { position: 'absolute', left: 0, top },
  files: { position: 'absolute', left, bottom: 0 },
});
