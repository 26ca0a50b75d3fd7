import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import { useFormats } from '../../../i18n/formats';
import { tallyOf } from '../../../training/attempt';
import { resultsOfWeek } from '../../../training/statistics';
import type { OnHome } from '../../feature';

export function ProgressCard({ player: { profile, progress, results }, today }: OnHome): ReactNode {
  const { t } = useTranslation('progress');
  const formats = useFormats();
  const navigation = useNavigation();
  const { ratingDelta } = useMemo(() => tallyOf(resultsOfWeek(results, today)), [results, today]);
  const caption = (): string => {
    if (ratingDelta !== undefined) return t('thisWeek', { change: formats.ratingChange(ratingDelta) });
    if (progress.rated.length === 0) return t('invite');
    return t('sinceStart', { change: formats.ratingChange(progress.rating - profile.startRating) });
  };
  return (
    <HomeCard
      name="progress"
      title={t('title')}
      caption={caption()}
      piece={Role.Queen}
      icon="stats-chart"
      onPress={() => navigation.navigate('Progress')}
    />
  );
}
