import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { IconTile } from '../../../components/Tile';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { tallyOf } from '../../../training/attempt';
import { activityOf, daysInARow } from '../../../training/days';
import { isFinished } from '../../../training/runs';
import type { OnHome } from '../../feature';
import { isReadyForPuzzles } from '../../learn/standing';
import { lessonFor } from '../../learn/taught';
import { runOfTheDay } from '../plan';
import { outlineOf } from '../puzzleDay';
import { useOpenToday } from '../useOpenToday';
import { Week } from './Week';

/** A second line of caption would push Home's cards out of view. */
const PARTS_ON_A_LINE = 3;

export function TodayPanel({ player, today }: OnHome): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const styles = useSheet();
  const accent = useSkin().status.failedThenSolved.ink;
  const openToday = useOpenToday();
  const activity = useMemo(() => activityOf(player, today), [player, today]);
  const inARow = daysInARow(activity);
  const run = runOfTheDay(player, today);
  const isDone = run !== undefined && isFinished(run);
  const count = run?.plan.puzzleIds.length ?? player.settings.todaySize;
  const hasPuzzles = run ? !run.plan.ofExercises : isReadyForPuzzles(player);

  const caption = (): string => {
    if (isDone) return t('score', { part: tallyOf(run.answers).solved, whole: count });
    if (run) return t('underWay', { part: run.answers.length, whole: count });
    if (!hasPuzzles) return t(lessonFor(player) ? 'lessonFirst' : 'neverRated');
    const { reviews, mistakes, fresh } = outlineOf(player, today);
    const parts = {
      reviews: reviews.length,
      mistakes: mistakes.length,
      fresh,
      repeats: count - reviews.length - mistakes.length - fresh,
    };
    return (['reviews', 'mistakes', 'fresh', 'repeats'] as const)
      .flatMap((part) => (parts[part] > 0 ? t(part, { count: parts[part] }) : []))
      .slice(0, PARTS_ON_A_LINE)
      .join(', ');
  };

  return (
    <TouchableCard testID="home-today" onPress={openToday} style={styles.panel}>
      <View style={layout.roomyRow}>
        <IconTile icon={isDone ? 'checkmark' : 'sunny-outline'} accent={accent} />
        <View style={layout.fill}>
          <AppText variant="strong">
            {isDone
              ? t('finished')
              : `${t('title')} · ${t(hasPuzzles ? 'common:puzzles' : 'easyMates', { count })}`}
          </AppText>
          <AppText variant="caption" tone="inkSoft">
            {caption()}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="inkSoft" />
      </View>
      <View style={[layout.spread, styles.week]}>
        <Week activity={activity} size={22} />
        {inARow > 0 && <Pill icon="flame" label={t('days', { count: inARow })} accent={accent} />}
      </View>
    </TouchableCard>
  );
}

const useSheet = skinnedSheet((skin) => ({
  panel: { gap: 6, paddingVertical: 10, borderColor: skin.status.failedThenSolved.edge },
  week: { minHeight: 28, rowGap: space.hair },
}));
