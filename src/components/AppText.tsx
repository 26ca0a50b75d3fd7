import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Tone, useSkin } from '../theme/skin';
import { largestScaleOf, TEXT_STYLES, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  /** An accent, in place of a tone. */
  readonly color?: string;
  readonly centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  color,
  centred,
  style,
  ...text
}: Props): ReactNode {
  const skin = useSkin();
  return (
    <Text
      maxFontSizeMultiplier={largestScaleOf(variant)}
      {...text}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? skin[tone] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
