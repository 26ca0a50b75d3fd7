import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mateLength, type Puzzle, solverOf } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { PuzzleThumbnail } from '../../../components/PuzzleThumbnail';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';

const BOARD_SIZE = 120;
export const MISTAKE_ROW_HEIGHT = BOARD_SIZE + 3 * space.tight;

export const MistakeRow = memo(function MistakeRow({
  puzzle,
  day,
}: {
  readonly puzzle: Puzzle;
  readonly day: string;
}): ReactNode {
  const { t } = useTranslation();
  const skin = useSkin();
  const navigation = useNavigation();
  return (
    <TouchableCard
      testID="mistake"
      style={[layout.roomyRow, styles.card]}
      onPress={() => navigation.navigate('Practice', { puzzleId: puzzle.id, source: { kind: 'mistakes' } })}
    >
      <PuzzleThumbnail puzzle={puzzle} size={BOARD_SIZE} />
      <View style={[layout.fill, styles.words]}>
        <View style={layout.spread}>
          <AppText variant="label" color={skin.themeAccent[puzzle.theme]}>
            {t('mateIn', { length: mateLength(puzzle) })}
          </AppText>
          <AppText variant="micro" tone="inkSoft">
            {day}
          </AppText>
        </View>
        <View style={layout.row}>
          <AppText variant="title" maxFontSizeMultiplier={1.5} style={layout.fill}>
            {t('puzzleNumber', { number: puzzle.indexInGroup })}
          </AppText>
          <Icon name="chevron-forward" size={18} tone="inkSoft" />
        </View>
        <AppText variant="caption" tone="inkSoft">
          {`${t(`toMove.${solverOf(puzzle)}`)}\n${t(`levels.${puzzle.level}`)} · ${puzzle.difficulty}`}
        </AppText>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.tight, padding: space.tight, paddingRight: 12 },
  words: { gap: 6 },
});
