import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { BAR_TEXT } from '../../../components/TopBar';

export const HEADLINE_HEIGHT = 56;

interface Props {
  readonly emblem: ReactNode;
  readonly title: string;
  readonly caption: string;
  readonly afterCaption?: ReactNode;
  readonly children: ReactNode;
}

/** The strip above the board. Its height is fixed, so that the board never moves. */
export function Headline({ emblem, title, caption, afterCaption, children }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.strip]}>
      {emblem}
      <View style={layout.fill}>
        <AppText variant="headline" testID="solve-title" adjustsFontSizeToFit {...BAR_TEXT}>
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
  strip: { height: HEADLINE_HEIGHT, paddingBottom: 8 },
  caption: { minHeight: 18 },
});
