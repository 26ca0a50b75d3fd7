import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Celebration } from '../../../components/Celebration';
import { Glow } from '../../../components/Glow';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { continuation } from '../../../training/continue';
import { activityOf, daysInARow, mostDaysInARow } from '../../../training/days';
import { lessonFor } from '../../learn/taught';
import { ResultList } from '../../results/components/ResultList';
import { ScoreTiles } from '../../results/components/ScoreTiles';
import { SummaryButtons } from '../../results/components/SummaryButtons';
import { useRun } from '../../results/useRun';
import { Tomorrow } from '../components/Tomorrow';
import { Week } from '../components/Week';

export function TodaySummaryScreen({ navigation, route }: ScreenProps<'TodaySummary'>): ReactNode {
  const { t } = useTranslation(['today', 'results']);
  const skin = useSkin();
  const formats = useFormats();
  const player = useShownPlayer();
  const today = useToday();
  const { plan, answers } = useRun(route.params.runId);
  const activity = useMemo(() => activityOf(player, today), [player, today]);
  const count = daysInARow(activity);
  const best = mostDaysInARow(activity);
  const keepTraining = (): void => {
    if (lessonFor(player)) return navigation.replace('FirstSteps');
    const next = continuation(player);
    if (next) navigation.replace('Practice', { puzzleId: next.puzzle.id, source: next.source });
    else navigation.replace('Themes');
  };
  return (
    <Screen
      backdrop={<Glow color={skin.star} x={10} y={45} strength={0.18} height={300} />}
      top={
        <TitleBar
          overline={`${player.profile.name} · ${formats.weekdayAndDate(plan.createdAt)}`}
          title={t('title')}
        />
      }
      footer={
        <SummaryButtons more={{ label: t('keepTraining'), testID: 'today-more', onPress: keepTraining }} />
      }
    >
      <Celebration
        emblem={<Icon name={count > 1 ? 'flame' : 'sunny'} size={60} color={skin.star} />}
        title={count > 1 ? t('daysInARow', { count }) : t('finished')}
        caption={best > Math.max(count, 1) ? t('best', { best }) : t(count > 1 ? 'bestYet' : 'comeBack')}
      />
      <View style={layout.centre}>
        <Week activity={activity} size={34} />
      </View>
      <ScoreTiles attempts={answers} />
      <ResultList
        label={t('results:worthALook')}
        attempts={answers.filter(({ result }) => result === 'failed')}
        context={t('title')}
      />
      <Tomorrow player={player} today={today} />
    </Screen>
  );
}
