import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { mateLength, solverOf } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useWideRoom } from '../../../components/Columns';
import { layout } from '../../../components/layout';
import { PuzzleThumbnail } from '../../../components/PuzzleThumbnail';
import { skinnedSheet } from '../../../theme/skin';
import { radius, space, tinted } from '../../../theme/tokens';
import { useLargeText } from '../../../theme/useLargeText';
import type { Continuation } from '../../../training/continue';
import { useSource } from '../../practice/useSource';

/** What the column needs beside a board that spans it, and what the card needs beside a smaller one. */
const HEIGHT_OF_THE_REST = 560;
const WIDTH_OF_THE_WORDS = 230;

export function ContinueCard({ puzzle, source }: Continuation): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const styles = useSheet();
  const navigation = useNavigation();
  const { name } = useSource(source);
  const { isSplit, columnWidth } = useWideRoom();
  const roomForBoard = Math.min(
    columnWidth - 2 * space.base,
    useWindowDimensions().height - HEIGHT_OF_THE_REST,
  );
  const hasLargeBoard = isSplit && roomForBoard > columnWidth * 0.8;
  const sideBySide = !useLargeText() && !hasLargeBoard;
  const boardSize = hasLargeBoard ? roomForBoard : Math.max(128, columnWidth - WIDTH_OF_THE_WORDS);
  return (
    <Card style={[styles.card, sideBySide && styles.across]}>
      <View style={layout.centre}>
        <PuzzleThumbnail puzzle={puzzle} size={Math.floor(boardSize / 8) * 8} />
      </View>
      <View style={[styles.details, sideBySide && layout.fill]}>
        <View style={styles.words}>
          <AppText variant="label" tone="inkQuiet">
            {source.kind === 'map' ? t('common:puzzleNumber', { number: puzzle.indexInGroup }) : name}
          </AppText>
          <AppText variant="headline">{t('common:mateIn', { length: mateLength(puzzle) })}</AppText>
          <AppText variant="caption" tone="inkSoft">
            {t(`common:toMove.${solverOf(puzzle)}`)}
          </AppText>
        </View>
        <Button
          label={t('continue')}
          icon="play"
          testID="home-continue"
          onPress={() => navigation.navigate('Practice', { puzzleId: puzzle.id, source })}
        />
      </View>
    </Card>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: {
    gap: space.base,
    padding: 12,
    borderRadius: radius.card,
    borderColor: tinted(skin.cardAccent.themes).borderColor,
    backgroundColor: skin.raised,
  },
  across: { flexDirection: 'row' },
  details: { justifyContent: 'space-between', gap: space.tight },
  words: { gap: space.hair },
}));
