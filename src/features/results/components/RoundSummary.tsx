import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { TrendPill } from '../../../components/TrendPill';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import { radius, space } from '../../../theme/tokens';
import { tallyOf } from '../../../training/attempt';
import type { Run } from '../../../training/runs';
import { ResultList } from './ResultList';
import { RoundList } from './RoundList';
import { RunStrip } from './RunStrip';
import { SummaryButtons } from './SummaryButtons';

interface Props {
  readonly run: Run;
  /** All the finished rounds of its set, oldest first. */
  readonly rounds: readonly Run[];
  readonly title: string;
  /** Heads the second look at each puzzle. */
  readonly context: string;
  readonly accent: string;
  readonly onAgain: () => void;
  readonly onLeave: () => void;
}

/** How a test or a round of saved puzzles went, beside the other rounds of the same set. */
export function RoundSummary({ run, rounds, title, context, accent, onAgain, onLeave }: Props): ReactNode {
  const { t } = useTranslation(['results', 'common', 'solve']);
  const skin = useSkin();
  const formats = useFormats();
  const { plan, answers } = run;
  const score = tallyOf(answers);
  return (
    <Screen
      top={<TitleBar overline={formats.dateAndTime(plan.createdAt)} title={title} />}
      footer={
        <SummaryButtons
          more={{ label: t('anotherRound'), icon: 'refresh', testID: 'summary-again', onPress: onAgain }}
          onLeave={onLeave}
        />
      }
    >
      <Card style={styles.score}>
        <Glow color={accent} y={0} strength={0.2} />
        <View style={layout.centre}>
          <AppText variant="label" tone="inkSoft">
            {t('score')}
          </AppText>
          <AppText variant="hero" testID={`${plan.kind}-score`}>
            {t('common:outOf', { part: score.solved, whole: answers.length })}
          </AppText>
        </View>
        <View style={styles.strip}>
          <RunStrip run={run} />
        </View>
        <View style={[layout.wrap, layout.centre]}>
          <Pill
            icon="stopwatch-outline"
            label={t('solve:time', { time: stopwatchText(score.activeMs) })}
            accent={skin.inkSoft}
          />
          {score.ratingDelta !== undefined && <TrendPill change={score.ratingDelta} />}
        </View>
      </Card>
      {rounds.length > 1 && <RoundList rounds={rounds} accented={run} accent={accent} />}
      <ResultList
        label={t('common:puzzles', { count: answers.length })}
        attempts={answers}
        context={context}
        testID={`${plan.kind}-answer`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { gap: space.tight, padding: space.gutter, borderRadius: radius.card, overflow: 'hidden' },
  strip: { height: 6, marginBottom: space.hair },
});
