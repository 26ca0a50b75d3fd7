import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';
import { FILE_LETTERS, squareAt } from '../chess/square';
import { useSkin } from '../theme/skin';
import { TEXT_STYLES } from '../theme/typography';
import { type BoardLayout, cornerOf, marginsOf } from './layout';

const { fontFamily, fontSize } = TEXT_STYLES.figureSmall;
const { left, right, top, bottom } = marginsOf(true);
const HALF_CAP_HEIGHT = 4;

export const Coordinates = memo(function Coordinates({
  layout,
}: {
  readonly layout: BoardLayout;
}): ReactNode {
  const skin = useSkin();
  const side = layout.squareSize * 8;
  const half = layout.squareSize / 2;
  return (
    <Svg
      width={left + side + right}
      height={top + side + bottom}
      style={StyleSheet.absoluteFill}
      testID="coordinates"
      aria-hidden
    >
      <G fill={skin.inkSoft} fontFamily={fontFamily} fontSize={fontSize} textAnchor="middle">
        {[...FILE_LETTERS].map((letter, index) => {
          const { x, y } = cornerOf(squareAt(index, index), layout);
          return (
            <Fragment key={letter}>
              <Text x={left + x + half} y={top + side + bottom / 2 + HALF_CAP_HEIGHT}>
                {letter}
              </Text>
              <Text x={left / 2} y={top + y + half + HALF_CAP_HEIGHT}>
                {index + 1}
              </Text>
            </Fragment>
          );
        })}
      </G>
    </Svg>
  );
});
