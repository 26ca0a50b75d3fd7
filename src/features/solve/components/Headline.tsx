import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { BAR_TEXT } from '../../../components/TitleBar';

export const HEADLINE_HEIGHT = 56;

interface Props {
  readonly emblem: ReactNode;
  readonly title: string;
  readonly caption: string;
  readonly afterCaption?: ReactNode;
  readonly children: ReactNode;
}

/** The strip above the board. It is as tall as its tallest content, so that the board never moves. */
export function Headline({ emblem, title, caption, afterCaption, children }: Props): ReactNode {
  const growth = Math.max(1, Math.min(useWindowDimensions().fontScale, BAR_TEXT.maxFontSizeMultiplier));
  return (
    <View style={[layout.row, styles.strip, { minHeight: HEADLINE_HEIGHT * growth }]}>
      {emblem}
      <View style={layout.fill}>
        <AppText
          variant="headline"
          testID="solve-title"
          adjustsFontSizeToFit
          numberOfLines={1}
          allowFontScaling={false}
        >
          {title}
        </AppText>
        <View style={[layout.tightRow, styles.caption]}>
          <AppText
            variant="caption"
            tone="inkSoft"
            testID="solve-caption"
            adjustsFontSizeToFit
            style={layout.shrink}
            {...BAR_TEXT}
          >
            {caption}
          </AppText>
          {afterCaption}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: 8 },
  caption: { minHeight: 18 },
});
