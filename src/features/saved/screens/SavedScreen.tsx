import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Puzzle } from '../../../catalogue/puzzle';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { mapOf } from '../../../training/practiceSource';
import { openSavedRound, savedPuzzles, savedRounds } from '../../../training/rounds';
import { RoundList } from '../../results/components/RoundList';
import { BOARD_ROW_HEIGHT } from '../../results/components/RowBoard';
import { RoundButtons } from '../components/RoundButtons';
import { SavedRow } from '../components/SavedRow';
import { latestResultsOn } from '../latestResults';

export function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const { t } = useTranslation(['saved', 'results', 'common']);
  const skin = useSkin();
  const { height } = useWindowDimensions();
  const player = useShownPlayer();
  const starred = savedPuzzles(player);
  // A puzzle that loses its star keeps its row until the screen is left, so that a second tap undoes it.
  const [atOpening] = useState(() => new Set(starred));
  const listed = [...starred.filter((puzzle) => !atOpening.has(puzzle)), ...atOpening];
  const rounds = savedRounds(player.runs);
  const lastRound = rounds.at(-1);

  const lookAt = (puzzle: Puzzle): void => {
    const attempts = latestResultsOn(listed, player.results);
    const index = attempts.findIndex(({ puzzleId }) => puzzleId === puzzle.id);
    // Repair can leave a saved puzzle without its result.
    if (index < 0) navigation.navigate('Practice', { puzzleId: puzzle.id, source: mapOf(puzzle) });
    else navigation.navigate('SecondLook', { attempts, index, context: t('title') });
  };
  return (
    <Screen
      selfScrolling={listed.length > 0}
      top={<TitleBar overline={t('common:puzzles', { count: starred.length })} title={t('title')} />}
      footer={starred.length > 0 && <RoundButtons open={openSavedRound(player.runs)} />}
    >
      {listed.length === 0 ? (
        <Notice
          icon="star-outline"
          accent={skin.star}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <FlatList
          data={listed}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SavedRow puzzle={item} onPress={() => lookAt(item)} />}
          ListHeaderComponent={
            <View style={[layout.sections, styles.header]}>
              {lastRound && <RoundList rounds={rounds} accented={lastRound} accent={skin.star} />}
              <Section label={t('newestFirst')} note={t('results:tapToLook')} />
            </View>
          }
          initialNumToRender={Math.floor(height / BOARD_ROW_HEIGHT)}
          maxToRenderPerBatch={4}
          windowSize={5}
          contentContainerStyle={layout.column}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.tight },
});
