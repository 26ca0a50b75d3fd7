import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { IconTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';
import type { Test } from '../../../training/tests';

export function ResumeTestRow({ test }: { readonly test: Test }): ReactNode {
  const { t } = useTranslation('tests');
  const skin = useSkin();
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon="clipboard-outline" accent={skin.cardAccent.tests} />}
      title={t('resume')}
      caption={t('position', { number: test.answers.length + 1, size: test.puzzles.length })}
      testID="test-resume"
      onPress={() => navigation.navigate('TestRunner', { testId: test.id })}
    />
  );
}
