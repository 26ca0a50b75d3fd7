import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { RunTrainer } from '../../results/components/RunTrainer';
import { useRun } from '../../results/useRun';

export function TodayScreen({ navigation, route: { params } }: ScreenProps<'Today'>): ReactNode {
  const { t } = useTranslation('today');
  const run = useRun(params.runId);
  const lastPuzzleId = run.plan.ofExercises ? undefined : run.plan.puzzleIds.at(-1);
  return (
    <RunTrainer
      run={run}
      allowsHelp
      context={t('title')}
      titleOf={({ id }) => (id === lastPuzzleId ? t('puzzleOfTheDay') : undefined)}
      showSummary={() => navigation.replace('TodaySummary', params)}
    />
  );
}
