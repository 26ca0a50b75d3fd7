import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useActions } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { nextRoundOf, roundsOfTest } from '../../../training/rounds';
import { runsOf } from '../../../training/runs';
import { RoundSummary } from '../../results/components/RoundSummary';
import { useRun } from '../../results/useRun';
import { useBeginTest } from '../useBeginTest';

export function TestSummaryScreen({ navigation, route }: ScreenProps<'TestSummary'>): ReactNode {
  const { t } = useTranslation('tests');
  const { startRun } = useActions();
  const player = useShownPlayer();
  const [test] = runsOf([useRun(route.params.runId)], 'test');
  const beginTest = useBeginTest(player, (runId) => navigation.replace('TestRunner', { runId }));
  const isFromHistory = navigation.getState().routes.some(({ name }) => name === 'TestHistory');
  return (
    <RoundSummary
      run={test}
      rounds={roundsOfTest(player.runs, test)}
      title={t('result')}
      context={t('test')}
      accent={useSkin().cardAccent.tests}
      onAgain={() => beginTest(() => startRun((_, random) => nextRoundOf(test, random)))}
      onLeave={() => navigation.popTo(isFromHistory ? 'TestHistory' : 'Home')}
    />
  );
}
