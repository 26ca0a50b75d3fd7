import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NAMED_MATES } from '../../../chess/patterns/tags';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import type { OnHome } from '../../feature';
import { FIRST_STEPS } from '../firstSteps';
import { countDone, isReadyForPuzzles } from '../standing';

export function LearnCard({ player }: OnHome): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return (
    <HomeCard
      name="learn"
      title={t('title')}
      caption={
        isReadyForPuzzles(player)
          ? t('card.mates', countDone(player, NAMED_MATES))
          : t('card.steps', countDone(player, FIRST_STEPS))
      }
      piece={Role.Pawn}
      icon="school"
      onPress={() => navigation.navigate('Learn')}
    />
  );
}
