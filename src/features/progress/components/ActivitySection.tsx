import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useToday } from '../../../navigation/useToday';
import { space } from '../../../theme/tokens';
import { tallyOf } from '../../../training/attempt';
import { activityOf, daysInARow } from '../../../training/days';
import type { Player } from '../../../training/player';
import { percentOf, resultsOfWeek } from '../../../training/statistics';
import { ActivityCalendar } from './ActivityCalendar';

export function ActivitySection({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['progress', 'results', 'today', 'common']);
  const formats = useFormats();
  const today = useToday();
  const activity = useMemo(() => activityOf(player, today), [player, today]);
  const week = useMemo(() => resultsOfWeek(player.results, today), [player, today]);
  const { solved, ratingDelta, activeMs } = tallyOf(week);
  const count = daysInARow(activity);
  const figures = [
    [t('activity.played'), t('common:number', { value: week.length })],
    [
      t('results:tiles.solved'),
      week.length > 0 ? t('common:percent', { value: percentOf(solved, week.length) }) : '–',
    ],
    [t('results:tiles.rating'), ratingDelta === undefined ? '–' : formats.ratingChange(ratingDelta)],
    [t('results:tiles.time'), stopwatchText(activeMs)],
  ];
  return (
    <Section label={t('activity.label')} note={count > 1 ? t('today:daysInARow', { count }) : undefined}>
      <Card style={layout.stack}>
        <ActivityCalendar activity={activity} />
        <AppText variant="label" tone="inkQuiet" style={styles.week}>
          {t('activity.thisWeek')}
        </AppText>
        <View style={layout.spread} testID="week-figures">
          {figures.map(([name, figure]) => (
            <View key={name} accessible>
              <AppText variant="title">{figure}</AppText>
              <AppText variant="micro" tone="inkSoft">
                {name}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { marginTop: space.hair },
});
