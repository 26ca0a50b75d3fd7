import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import { useFormats } from '../../../i18n/formats';
import type { OnHome } from '../../feature';

export function ProgressCard({ player: { profile, progress } }: OnHome): ReactNode {
  const { t } = useTranslation('progress');
  const change = useFormats().ratingChange(progress.rating - profile.startRating);
  const navigation = useNavigation();
  return (
    <HomeCard
      name="progress"
      title={t('title')}
      caption={progress.rated.length > 0 ? t('sinceStart', { change }) : t('invite')}
      piece={Role.Queen}
      icon="stats-chart"
      onPress={() => navigation.navigate('Progress')}
    />
  );
}
