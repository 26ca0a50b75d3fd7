import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useApp } from '../../../state/useApp';
import { useRun } from '../../results/useRun';
import { SecondLook } from '../../solve/components/SecondLook';

export function TestReviewScreen({ navigation, route }: ScreenProps<'TestReview'>): ReactNode {
  const { t } = useTranslation('tests');
  const { runId, index } = route.params;
  const catalogue = useApp((state) => state.catalogue);
  return (
    <SecondLook
      attempts={useRun(runId).answers}
      problemOf={({ puzzleId }) => catalogue.find(puzzleId)}
      index={index}
      context={t('review.context')}
      exit={{
        label: t('review.back'),
        icon: 'list',
        onPress: () => navigation.popTo('TestSummary', { runId }),
      }}
    />
  );
}
