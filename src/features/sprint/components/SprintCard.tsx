import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import type { OnHome } from '../../feature';
import { bestOf, lastPace, sprintsAt } from '../sprints';

export function SprintCard({ player: { runs } }: OnHome): ReactNode {
  const { t } = useTranslation('sprint');
  const navigation = useNavigation();
  const best = bestOf(sprintsAt(runs, lastPace(runs)));
  return (
    <HomeCard
      name="sprint"
      title={t('title')}
      caption={best > 0 ? t('best', { best }) : t('timed.title')}
      piece={Role.Bishop}
      icon="flash"
      onPress={() => navigation.navigate('SprintStart')}
    />
  );
}
