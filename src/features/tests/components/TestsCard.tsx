import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import { tallyOf } from '../../../training/attempt';
import { finishedTests } from '../../../training/tests';
import type { OnHome } from '../../feature';

export function TestsCard({ player }: OnHome): ReactNode {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const last = finishedTests(player.runs).at(0)?.answers;
  return (
    <HomeCard
      name="tests"
      title={t('tests')}
      caption={last ? t('lastScore', { correct: tallyOf(last).solved, size: last.length }) : t('invite')}
      piece={Role.Knight}
      icon="list"
      onPress={() => navigation.navigate('TestBuilder', { source: 'new' })}
    />
  );
}
