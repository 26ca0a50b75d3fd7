import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { IconTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';

export function TestHistoryScreen({ navigation }: ScreenProps<'TestHistory'>): ReactNode {
  const { t } = useTranslation(['tests', 'common']);
  const accent = useSkin().cardAccent.tests;
  const formats = useFormats();
  const history = usePlayer((player) => player.tests.history);
  return (
    <Screen
      selfScrolling={history.length > 0}
      top={<TitleBar overline={t('tests')} title={t('history.title')} />}
    >
      {history.length === 0 ? (
        <Notice
          icon="time-outline"
          accent={accent}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      ) : (
        <FlatList
          data={history}
          contentContainerStyle={layout.column}
          renderItem={({ item: test }) => (
            <Row
              leading={<IconTile icon="clipboard-outline" accent={accent} />}
              title={t(`source.${test.source}`)}
              caption={formats.dateAndTime(test.createdAt)}
              testID="past-test"
              style={layout.listItem}
              onPress={() => navigation.navigate('TestSummary', { testId: test.id })}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {t('common:outOf', { part: test.correct, whole: test.puzzles.length })}
              </AppText>
            </Row>
          )}
        />
      )}
    </Screen>
  );
}
