import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import type { OnHome } from '../../feature';

export function MistakesCard({ player }: OnHome): ReactNode {
  const { t } = useTranslation(['mistakes', 'common']);
  const navigation = useNavigation();
  const count = player.progress.mistakes.length;
  return (
    <HomeCard
      name="mistakes"
      title={t('title')}
      caption={count > 0 ? t('common:counts.toRetry', { count }) : t('none')}
      piece={Role.King}
      isToppled
      badge={count}
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}
