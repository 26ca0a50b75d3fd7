import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useActions } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { nextSavedRound, savedRounds } from '../../../training/rounds';
import { RoundSummary } from '../../results/components/RoundSummary';
import { useRun } from '../../results/useRun';

export function SavedSummaryScreen({ navigation, route }: ScreenProps<'SavedSummary'>): ReactNode {
  const { t } = useTranslation('saved');
  const { startRun } = useActions();
  const leave = (): void => navigation.popTo('Saved');
  const goAgain = (): void => {
    const round = startRun(nextSavedRound);
    if (round) navigation.replace('SavedRound', { runId: round.plan.id });
    else leave();
  };
  return (
    <RoundSummary
      run={useRun(route.params.runId)}
      rounds={savedRounds(useShownPlayer().runs)}
      title={t('result')}
      context={t('title')}
      accent={useSkin().star}
      onAgain={goAgain}
      onLeave={leave}
    />
  );
}
