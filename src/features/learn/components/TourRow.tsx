import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SlimRow } from '../../../components/SlimRow';
import { useSkin } from '../../../theme/skin';

export function TourRow({ onDecline }: { readonly onDecline?: () => void }): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return (
    <SlimRow
      icon="compass-outline"
      accent={useSkin().cardAccent.learn}
      title={t('tour.title')}
      caption={t('tour.length')}
      testID="tour"
      onPress={() => navigation.navigate('Tour')}
      onDecline={onDecline}
    />
  );
}
