import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SlimRow } from '../../../components/SlimRow';
import { useSkin } from '../../../theme/skin';
import type { HomeRow, OnHome } from '../../feature';
import { useDecline } from '../../useDecline';
import { FIRST_STEPS } from '../firstSteps';
import { countDone, wayInFor } from '../standing';
import { TourRow } from './TourRow';

function WayInRow({ player }: OnHome): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const navigation = useNavigation();
  const accent = useSkin().cardAccent.learn;
  const decline = useDecline();
  const offer = wayInFor(player);
  if (!offer) return null;
  if (offer === 'tour') return <TourRow onDecline={() => decline(offer)} />;
  const done = countDone(player, FIRST_STEPS);
  return (
    <SlimRow
      icon="school-outline"
      accent={accent}
      title={t('firstSteps')}
      caption={done.part === 0 ? t('startHere') : t('common:outOf', done)}
      testID="home-first-steps"
      onPress={() => navigation.navigate('FirstSteps')}
      onDecline={() => decline(offer)}
    />
  );
}

export const wayInRow: HomeRow = {
  applies: ({ player }) => wayInFor(player) !== undefined,
  isWayIn: true,
  Row: WayInRow,
};
