import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { IconTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useSkin } from '../../../theme/skin';

const TOPICS = ['rating', 'levels', 'puzzles', 'privacy', 'credits'] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation('settings');
  const skin = useSkin();
  return (
    <Screen top={<TitleBar overline={t('about.version', { version })} title={t('about.title')} />}>
      {TOPICS.map((topic) => (
        <Section key={topic} label={t(`about.${topic}.title`)}>
          <Card>
            <AppText>{t(`about.${topic}.text`)}</AppText>
          </Card>
        </Section>
      ))}
      <Row
        leading={<IconTile icon="document-text-outline" accent={skin.actionInk} />}
        title={t('licences.title')}
        caption={t('licences.caption')}
        testID="about-licences"
        onPress={() => navigation.navigate('Licences')}
      />
    </Screen>
  );
}
