import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { TrendPill } from '../../../components/TrendPill';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { useSkin } from '../../../theme/skin';
import { radius, space } from '../../../theme/tokens';
import { scoreOf } from '../../../training/attempt';
import { ResultList } from '../../results/components/ResultList';
import { RunStrip } from '../../results/components/RunStrip';
import { useRun } from '../../results/useRun';

export function TestSummaryScreen({ navigation, route }: ScreenProps<'TestSummary'>): ReactNode {
  const { t } = useTranslation(['tests', 'common', 'solve']);
  const skin = useSkin();
  const formats = useFormats();
  const test = useRun(route.params.runId);
  const isFromHistory = navigation.getState().routes.some(({ name }) => name === 'TestHistory');
  const score = scoreOf(test.answers);
  return (
    <Screen
      top={<TitleBar overline={formats.dateAndTime(test.plan.createdAt)} title={t('summary.title')} />}
      footer={
        <Button
          label={t('common:done')}
          icon="checkmark"
          testID="summary-done"
          onPress={() => navigation.popTo(isFromHistory ? 'TestHistory' : 'Home')}
        />
      }
    >
      <Card style={styles.score}>
        <Glow color={skin.cardAccent.tests} y={0} strength={0.2} />
        <View style={layout.centre}>
          <AppText variant="label" tone="inkSoft">
            {t('summary.score')}
          </AppText>
          <AppText variant="hero" testID="test-score">
            {t('common:outOf', { part: score.solved, whole: test.answers.length })}
          </AppText>
        </View>
        <RunStrip run={test} />
        <View style={[layout.wrap, layout.centre]}>
          <Pill
            icon="stopwatch-outline"
            label={t('solve:time', { time: stopwatchText(score.activeMs) })}
            accent={skin.inkSoft}
          />
          {score.ratingDelta !== undefined && <TrendPill change={score.ratingDelta} />}
        </View>
      </Card>
      <ResultList
        label={t('common:puzzles', { count: test.answers.length })}
        attempts={test.answers}
        context={t('test')}
        testID="test-answer"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { gap: space.tight, padding: space.gutter, borderRadius: radius.card, overflow: 'hidden' },
});
