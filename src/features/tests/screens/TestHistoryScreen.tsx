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
import { tallyOf } from '../../../training/attempt';
import { roundsOfTest } from '../../../training/rounds';
import { finishedTests, type Test } from '../../../training/tests';

export function TestHistoryScreen({ navigation }: ScreenProps<'TestHistory'>): ReactNode {
  const { t } = useTranslation(['tests', 'results', 'common']);
  const accent = useSkin().cardAccent.tests;
  const formats = useFormats();
  const { runs } = useShownPlayer();
  const history = finishedTests(runs);
  const nameOf = (test: Test): string =>
    test.plan.repeats === undefined
      ? t(`source.${test.plan.source}`)
      : `${t('takenAgain')} · ${t('results:round', { number: roundsOfTest(runs, test).indexOf(test) + 1 })}`;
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
          renderItem={({ item: test }) => (
            <Row
              leading={<IconTile icon="clipboard-outline" accent={accent} />}
              title={nameOf(test)}
              caption={formats.dateAndTime(test.plan.createdAt)}
              testID="past-test"
              style={layout.listItem}
              onPress={() => navigation.navigate('TestSummary', { runId: test.plan.id })}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {t('common:outOf', { part: tallyOf(test.answers).solved, whole: test.answers.length })}
              </AppText>
            </Row>
          )}
        />
      )}
    </Screen>
  );
}
