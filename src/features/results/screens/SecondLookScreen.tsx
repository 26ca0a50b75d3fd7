import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findProblem } from '../../../catalogue/findProblem';
import type { ScreenProps } from '../../../navigation/routes';
import { useApp } from '../../../state/useApp';
import { SecondLook } from '../../solve/components/SecondLook';

export function SecondLookScreen({ navigation, route }: ScreenProps<'SecondLook'>): ReactNode {
  const { t } = useTranslation('results');
  const catalogue = useApp((state) => state.catalogue);
  return (
    <SecondLook
      {...route.params}
      problemOf={({ puzzleId }) => findProblem(catalogue, puzzleId)}
      exit={{ label: t('backToList'), icon: 'list', onPress: () => navigation.goBack() }}
    />
  );
}
