import type { ReactNode } from 'react';
import { type TextProps, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import type { Tone } from '../../../theme/skin';
import { TEXT_STYLES, type TextVariant } from '../../../theme/typography';
import { textWidth } from './textWidth';

/** As large as the line's own height has room for. */
const LARGEST_SCALE = 1.15;
const SMALLEST_SIZE = 10;

interface Props extends TextProps {
  readonly text: string;
  /** The width that it may take. */
  readonly room: number;
  readonly variant: TextVariant;
  readonly tone?: Tone;
  /** The same text, in parts. */
  readonly children?: ReactNode;
}

/**
 * One line that shrinks rather than be cut. `adjustsFontSizeToFit` cannot do that: browsers lack it, and iOS
 * drops to 4 points when a fixed line height is a rounding error taller than its box.
 */
export function FittedLine({ text, room, children = text, ...props }: Props): ReactNode {
  const { fontSize = SMALLEST_SIZE } = TEXT_STYLES[props.variant];
  const wanted = fontSize * Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
  const fitted = Math.max(SMALLEST_SIZE, Math.min(wanted, room / textWidth(text, 1)));
  return (
    <AppText
      {...props}
      numberOfLines={1}
      allowFontScaling={false}
      style={[layout.shrink, { fontSize: fitted }]}
    >
      {children}
    </AppText>
  );
}
