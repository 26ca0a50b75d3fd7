import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { RunTrainer } from '../../results/components/RunTrainer';
import { useRun } from '../../results/useRun';

export function TestRunnerScreen({ navigation, route: { params } }: ScreenProps<'TestRunner'>): ReactNode {
  const { t } = useTranslation('tests');
  return (
    <RunTrainer
      run={useRun(params.runId)}
      allowsHelp={false}
      context={t('test')}
      showSummary={() => navigation.replace('TestSummary', params)}
    />
  );
}
