import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { IconTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';
import { countsOf, type Progress } from '../../../training/progress';

/** Stands in for Continue. It offers another level only while one has something left to solve. */
export function LevelComplete({ progress }: { readonly progress: Progress }): ReactNode {
  const { t } = useTranslation('home');
  const skin = useSkin();
  const navigation = useNavigation();
  const { solved, total } = countsOf(progress);
  const news = solved === total ? 'allSolved' : 'levelComplete';
  return (
    <Row
      leading={<IconTile icon="trophy-outline" accent={skin.status.solved.ink} />}
      title={t(`${news}.title`)}
      caption={t(`${news}.caption`)}
      onPress={() => navigation.navigate(solved === total ? 'Themes' : 'Level')}
    />
  );
}
