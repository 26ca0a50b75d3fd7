import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { TrendPill } from '../../../components/TrendPill';
import { useFormats } from '../../../i18n/formats';
import { radius } from '../../../theme/tokens';
import type { Player } from '../../../training/player';
import { RatingChart } from './RatingChart';

export function RatingCard({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const formats = useFormats();
  const { rating, rated } = player.progress;
  return (
    <Card style={[layout.stack, styles.card]}>
      <View style={layout.spread}>
        <View>
          <AppText variant="label" tone="inkQuiet">
            {t('common:trainingRating')}
          </AppText>
          <AppText variant="figureLarge" testID="progress-rating">
            {formats.rating(rating)}
          </AppText>
        </View>
        {rated.length > 0 && <TrendPill change={rating - player.profile.startRating} />}
      </View>
      {rated.length > 0 ? (
        <RatingChart player={player} />
      ) : (
        <AppText variant="caption" tone="inkSoft">
          {t('noRatings')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
});
