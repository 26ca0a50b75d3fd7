import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { type Attempt, tallyOf } from '../../../training/attempt';

/** Score, rating change and time. The rating is left out when nothing was at stake. */
export function ScoreTiles({ attempts }: { readonly attempts: readonly Attempt[] }): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const { status } = useSkin();
  const formats = useFormats();
  const { solved, ratingDelta, activeMs } = tallyOf(attempts);
  const tile = (name: 'solved' | 'rating' | 'time', figure: string, color?: string): ReactNode => (
    <Card accessible style={[layout.centre, styles.tile]}>
      <AppText
        variant="figureLarge"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.figure}
        testID={`summary-${name}`}
      >
        {figure}
      </AppText>
      <AppText variant="caption" tone="inkSoft">
        {t(`tiles.${name}`)}
      </AppText>
    </Card>
  );
  return (
    <View style={[layout.equalRow, styles.tiles]}>
      {tile('solved', `${solved}/${attempts.length}`)}
      {ratingDelta !== undefined &&
        tile('rating', formats.ratingChange(ratingDelta), status[ratingDelta < 0 ? 'failed' : 'solved'].ink)}
      {tile('time', stopwatchText(activeMs))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, minWidth: '28%', paddingVertical: 10, paddingHorizontal: space.hair },
  figure: { fontSize: 20, lineHeight: 26 },
});
