import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { THEMES, themesAt } from '../../../catalogue/puzzle';
import { Role } from '../../../chess/piece';
import { HomeCard } from '../../../components/HomeCard';
import type { OnHome } from '../../feature';

export function ThemesCard({ player }: OnHome): ReactNode {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  return (
    <HomeCard
      name="themes"
      title={t('themes')}
      caption={t('themeRange', { from: THEMES.indexOf(themesAt(player.profile.level)[0]) + 1 })}
      piece={Role.Queen}
      escort={[Role.Rook, Role.Bishop]}
      onPress={() => navigation.navigate('Themes')}
    />
  );
}
