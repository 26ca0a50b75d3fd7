import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import type { Action } from '../../solve/components/RoundAction';
import { SolveView } from '../../solve/components/SolveView';
import { useSession } from '../../solve/useSession';
import { useApp } from '../../../state/useApp';
import { useRun } from '../../results/useRun';

export function TestReviewScreen({ navigation, route }: ScreenProps<'TestReview'>): ReactNode {
  const { t } = useTranslation(['tests', 'solve']);
  const { runId, index } = route.params;
  const catalogue = useApp((state) => state.catalogue);
  const puzzles = useRun(runId).answers.flatMap(({ puzzleId }) => catalogue.find(puzzleId) ?? []);
  const [session, open] = useSession(puzzles[index], { kind: 'review' });
  const number = puzzles.indexOf(session.puzzle) + 1;
  const next: Action = {
    label: t('solve:next'),
    icon: 'arrow-forward',
    testID: 'solve-next',
    onPress: () => open(puzzles[number]),
  };
  const back: Action = {
    label: t('review.back'),
    icon: 'list',
    testID: 'solve-back',
    onPress: () => navigation.popTo('TestSummary', { runId }),
  };
  return (
    <SolveView
      session={session}
      context={t('review.context')}
      title={t('position', { number, size: puzzles.length })}
      exits={number < puzzles.length ? { primary: next, others: [back] } : { primary: back, others: [] }}
    />
  );
}
