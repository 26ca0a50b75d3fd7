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
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useSkin } from '../../../theme/skin';
import { scoreOf } from '../../../training/attempt';
import { finishedTests } from '../../../training/tests';

export function TestHistoryScreen({ navigation }: ScreenProps<'TestHistory'>): ReactNode {
  const { t } = useTranslation(['tests', 'common']);
  const accent = useSkin().cardAccent.tests;
  const formats = useFormats();
  const history = finishedTests(useShownPlayer().runs);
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
          keyExtractor={({ plan }) => plan.id}
          contentContainerStyle={layout.column}
          renderItem={({ item: { plan, answers } }) => (
            <Row
              leading={<IconTile icon="clipboard-outline" accent={accent} />}
              title={t(`source.${plan.source}`)}
              caption={formats.dateAndTime(plan.createdAt)}
              testID="past-test"
              style={layout.listItem}
              onPress={() => navigation.navigate('TestSummary', { runId: plan.id })}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {t('common:outOf', { part: scoreOf(answers).solved, whole: answers.length })}
              </AppText>
            </Row>
          )}
        />
      )}
    </Screen>
  );
}
