import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import type { Stake } from '../../../training/rating';
import type { OpenAttempt } from '../../../training/scoring';

function Points({
  stake,
  variant,
}: {
  readonly stake: Stake;
  readonly variant: 'figure' | 'figureLarge';
}): ReactNode {
  const { solved, failed } = useSkin().status;
  const formats = useFormats();
  return (
    <AppText variant={variant} tone="inkQuiet" testID="stake">
      <AppText variant={variant} color={solved.ink}>
        {formats.ratingChange(stake.gain)}
      </AppText>
      {' / '}
      <AppText variant={variant} color={failed.ink}>
        {formats.ratingChange(stake.loss, true)}
      </AppText>
    </AppText>
  );
}

interface Props {
  readonly open: OpenAttempt;
  /** One line, to leave room for a note. */
  readonly isBrief: boolean;
}

export const StakeCard = memo(function StakeCard({ open, isBrief }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const formats = useFormats();
  const isQuiet = usePlayer((player) => player.settings.hideFigures);
  const { stake, rating, bestMs, problem } = open;
  const rated = isQuiet ? 'quiet' : 'rated';
  const kind = stake ? rated : 'repeat';

  const label = (text: string): ReactNode => (
    <AppText variant="label" tone="inkQuiet">
      {text}
    </AppText>
  );
  const worth =
    stake && !isQuiet ? (
      <Points stake={stake} variant={isBrief ? 'figure' : 'figureLarge'} />
    ) : (
      <AppText variant={isBrief ? 'control' : 'title'} testID="stake" style={!isBrief && styles.words}>
        {t(stake ? 'stake.hidden' : 'stake.practice')}
      </AppText>
    );
  if (isBrief) {
    return (
      <Card style={[layout.spread, styles.brief]}>
        {label(t(`stake.${kind}.label`))}
        {worth}
      </Card>
    );
  }
  return (
    <ScrollView tabIndex={0} style={layout.fill} alwaysBounceVertical={false}>
      <Card style={styles.card}>
        <View style={layout.spread}>
          {label(t(`stake.${kind}.label`))}
          {stake && label(t('stake.first'))}
          {bestMs !== undefined && !isQuiet && label(t('bestTime', { time: stopwatchText(bestMs) }))}
        </View>
        {worth}
        <AppText variant="caption" tone="inkSoft">
          {t(`stake.${kind}.terms`, { rating: formats.rating(rating), difficulty: problem.difficulty })}
        </AppText>
      </Card>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  brief: { paddingVertical: 7 },
  words: { paddingVertical: 4 },
});
