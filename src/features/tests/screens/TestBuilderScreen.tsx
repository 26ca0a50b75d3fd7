import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { themesAt } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SizeChoice } from '../../../components/SizeChoice';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useActions } from '../../../state/useApp';
import { size } from '../../../theme/tokens';
import { mistakesNeeded, previewTest, TEST_SIZES, type TestRequest } from '../../../training/testBuilder';
import { ResumeTestRow } from '../components/ResumeTestRow';
import { SourceChoice } from '../components/SourceChoice';
import { ThemeChoice } from '../components/ThemeChoice';
import { useBeginTest } from '../useBeginTest';

export function TestBuilderScreen({ navigation, route }: ScreenProps<'TestBuilder'>): ReactNode {
  const { t } = useTranslation(['tests', 'mistakes']);
  const { startTest } = useActions();
  const player = useShownPlayer();
  const beginTest = useBeginTest(player, (runId) => navigation.navigate('TestRunner', { runId }));
  const [request, setRequest] = useState<TestRequest>({
    source: route.params.source,
    themes: themesAt(player.profile.level),
    size: 10,
  });
  const preview = previewTest(player, request);
  const outlook = (): string => {
    if (preview.problem === 'tooFewMistakes')
      return t('mistakes:needed', { count: mistakesNeeded(player.progress) });
    if (preview.problem) return t(`problem.${preview.problem}`);
    const plan = t(`plan.${request.source}`, { count: preview.size });
    return preview.size < request.size ? `${t('fewer', { size: request.size })}\n${plan}` : plan;
  };

  return (
    <Screen
      top={
        <TitleBar overline={t('tests')} title={t('build')}>
          <Button
            kind="secondary"
            icon="time-outline"
            label={t('history.action')}
            testID="test-history"
            style={styles.history}
            onPress={() => navigation.navigate('TestHistory')}
          />
        </TitleBar>
      }
      footer={
        <>
          <AppText variant="control" testID="test-outlook" aria-live="polite" centred>
            {outlook()}
          </AppText>
          <Button
            label={t('start')}
            icon="play"
            testID="test-start"
            disabled={preview.problem !== undefined}
            onPress={() => beginTest(() => startTest(request))}
          />
        </>
      }
    >
      <ResumeTestRow player={player} />
      <SourceChoice
        player={player}
        value={request.source}
        onChange={(source) => setRequest({ ...request, source })}
      />
      {request.source === 'new' && (
        <ThemeChoice
          player={player}
          value={request.themes}
          onChange={(themes) => setRequest({ ...request, themes })}
        />
      )}
      <SizeChoice
        label={t('size')}
        testID="size"
        options={TEST_SIZES}
        value={request.size}
        onChange={(chosen) => setRequest({ ...request, size: chosen })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  history: { minHeight: size.touch, paddingHorizontal: 12 },
});
