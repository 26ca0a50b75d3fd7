import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { useFormats } from '../../../i18n/formats';
import { MOTION_MS } from '../../../theme/tokens';
import type { Attempt } from '../../../training/attempt';
import type { Tenths } from '../../../training/rating';

const COUNT_STEPS = 6;

interface Props {
  readonly attempt: Attempt;
  readonly text: string;
  readonly color: string;
  /** After the attempt, if that has only just ended. */
  readonly rating: Tenths | undefined;
}

export function RatingChange({ attempt: { rated, ratingDelta }, text, color, rating }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const formats = useFormats();
  const [stepsLeft, setStepsLeft] = useState(useReducedMotion() || !rated ? 0 : COUNT_STEPS);
  useEffect(() => {
    if (stepsLeft === 0) return;
    const timer = setTimeout(() => setStepsLeft(stepsLeft - 1), MOTION_MS / COUNT_STEPS);
    return () => clearTimeout(timer);
  }, [stepsLeft]);
  const toCount = Math.round((ratingDelta * stepsLeft) / COUNT_STEPS);
  return (
    <View style={styles.change}>
      <AppText
        variant={rated ? 'figureLarge' : 'strong'}
        color={color}
        testID="solve-change"
        allowFontScaling={false}
      >
        {text}
      </AppText>
      {rating !== undefined && (
        <AppText variant="caption" tone="inkSoft" testID="solve-rating" maxFontSizeMultiplier={1.15}>
          {t('result.rating', { rating: formats.rating(rating - toCount) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-end' },
});
