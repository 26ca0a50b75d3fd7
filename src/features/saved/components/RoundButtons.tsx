import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { useActions } from '../../../state/useApp';
import { nextSavedRound } from '../../../training/rounds';
import type { Run } from '../../../training/runs';

/** Starts a round, or goes on with the one left half-way. */
export function RoundButtons({ open }: { readonly open: Run | undefined }): ReactNode {
  const { t } = useTranslation(['saved', 'results']);
  const navigation = useNavigation();
  const { startRun } = useActions();
  const show = (round: Run | undefined): void =>
    round && navigation.navigate('SavedRound', { runId: round.plan.id });
  const start = (): void => show(startRun(nextSavedRound));
  if (!open) return <Button label={t('train')} icon="play" testID="saved-train" onPress={start} />;
  return (
    <>
      <AppText variant="caption" tone="inkSoft" centred>
        {t('results:puzzleInRun', { number: open.answers.length + 1, size: open.plan.puzzleIds.length })}
      </AppText>
      <View style={layout.equalRow}>
        <Button
          kind="secondary"
          label={t('restart')}
          testID="saved-restart"
          style={layout.fill}
          onPress={start}
        />
        <Button
          label={t('resume')}
          icon="play"
          testID="saved-resume"
          style={layout.fill}
          onPress={() => show(open)}
        />
      </View>
    </>
  );
}
