import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { RunTrainer } from '../../results/components/RunTrainer';
import { useRun } from '../../results/useRun';

export function SavedRoundScreen({ navigation, route: { params } }: ScreenProps<'SavedRound'>): ReactNode {
  const { t } = useTranslation('saved');
  return (
    <RunTrainer
      run={useRun(params.runId)}
      allowsHelp={false}
      context={t('title')}
      resumedFrom="Saved"
      showSummary={() => navigation.replace('SavedSummary', params)}
    />
  );
}
