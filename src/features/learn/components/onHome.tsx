import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NAMED_MATES } from '../../../chess/patterns/tags';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import { SlimRow } from '../../../components/SlimRow';
import { useActions } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import type { OnHome } from '../../feature';
import { FIRST_STEPS } from '../firstSteps';
import { countDone, isReadyForPuzzles, wayInFor } from '../standing';
import { TourRow } from './TourRow';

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

export function WayInRow({ player }: OnHome): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const navigation = useNavigation();
  const accent = useSkin().cardAccent.learn;
  const { savePart } = useActions();
  const offer = wayInFor(player);
  if (!offer) return null;
  const decline = (): void => savePart('declined', (declined) => [...declined, offer]);
  if (offer === 'tour') return <TourRow onDecline={decline} />;
  const done = countDone(player, FIRST_STEPS);
  return (
    <SlimRow
      icon="school-outline"
      accent={accent}
      title={t('firstSteps')}
      caption={done.part === 0 ? t('startHere') : t('common:outOf', done)}
      testID="home-first-steps"
      onPress={() => navigation.navigate('FirstSteps')}
      onDecline={decline}
    />
  );
}
