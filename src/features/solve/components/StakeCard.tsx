import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import type { OpenAttempt } from '../../../training/scoring';

export const StakeCard = memo(function StakeCard({ ticket }: { readonly ticket: OpenAttempt }): ReactNode {
  const { t } = useTranslation('solve');
  const { solved, failed } = useSkin().status;
  const formats = useFormats();
  const { stake, rating, bestMs, problem } = ticket;
  const bestTime = bestMs !== undefined && t('bestTime', { time: stopwatchText(bestMs) });
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <AppText variant="label" tone="inkQuiet">
          {t(stake ? 'stake.label' : 'stake.repeat')}
        </AppText>
        <AppText variant="label" tone="inkQuiet">
          {stake ? t('stake.first') : bestTime}
        </AppText>
      </View>
      {stake ? (
        <AppText variant="figureLarge" tone="inkQuiet" testID="stake">
          <AppText variant="figureLarge" color={solved.ink}>
            {formats.ratingChange(stake.gain)}
          </AppText>
          {' / '}
          <AppText variant="figureLarge" color={failed.ink}>
            {formats.ratingChange(stake.loss, true)}
          </AppText>
        </AppText>
      ) : (
        <AppText variant="title" testID="stake" style={styles.practice}>
          {t('stake.practice')}
        </AppText>
      )}
      <AppText variant="caption" tone="inkSoft">
        {stake
          ? t('stake.terms', { rating: formats.rating(rating), difficulty: problem.difficulty })
          : t('stake.onlyFirst')}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  practice: { paddingVertical: 4 },
});
