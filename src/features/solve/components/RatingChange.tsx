import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { BAR_TEXT } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import { MOTION_MS } from '../../../theme/tokens';
import type { Outcome } from '../../../training/scoring';

const COUNT_STEPS = 6;

export function RatingChange({
  outcome,
  result,
}: {
  readonly outcome: Outcome;
  readonly result: 'solved' | 'failed';
}): ReactNode {
  const { t } = useTranslation('solve');
  const formats = useFormats();
  const color = useSkin().status[result].ink;
  const [stepsLeft, setStepsLeft] = useState(useReducedMotion() || !outcome.attempt.rated ? 0 : COUNT_STEPS);
  useEffect(() => {
    if (stepsLeft === 0) return;
    const timer = setTimeout(() => setStepsLeft(stepsLeft - 1), MOTION_MS / COUNT_STEPS);
    return () => clearTimeout(timer);
  }, [stepsLeft]);
  const counted = Math.round(outcome.rating - (outcome.attempt.ratingDelta * stepsLeft) / COUNT_STEPS);
  return (
    <View style={styles.change}>
      <AppText
        variant={outcome.attempt.rated ? 'figureLarge' : 'strong'}
        color={outcome.attempt.rated ? color : undefined}
        testID="solve-change"
        {...BAR_TEXT}
      >
        {outcome.attempt.rated
          ? formats.ratingChange(outcome.attempt.ratingDelta, result === 'failed')
          : t('result.practice')}
      </AppText>
      <AppText variant="caption" tone="inkSoft" testID="solve-rating" {...BAR_TEXT}>
        {t('result.rating', { rating: formats.rating(counted) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-end' },
});
