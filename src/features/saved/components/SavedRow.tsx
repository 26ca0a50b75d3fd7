import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mateLength, type Puzzle, solverOf } from '../../../catalogue/puzzle';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { RowWords } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useIsPainted } from '../../../components/useIsPainted';
import { space } from '../../../theme/tokens';
import { RowBoard } from '../../results/components/RowBoard';
import { SaveStar } from '../../solve/study/SaveStar';

interface Props {
  readonly puzzle: Puzzle;
  readonly onPress: () => void;
}

export function SavedRow({ puzzle, onPress }: Props): ReactNode {
  const { t } = useTranslation(['common', 'saved']);
  const isPainted = useIsPainted();
  const name = t('puzzleNumber', { number: puzzle.indexInGroup });
  const task = t('mateIn', { length: mateLength(puzzle) });
  return (
    <Card style={[layout.tightRow, layout.listItem, styles.card]}>
      <Touchable
        testID="saved-puzzle"
        style={[layout.roomyRow, layout.fill, styles.puzzle]}
        onPress={onPress}
      >
        <RowBoard problem={puzzle} isDrawn={isPainted} />
        <RowWords
          title={name}
          caption={`${task} · ${t(`toMove.${solverOf(puzzle)}`)}\n${t(`levels.${puzzle.level}`)} · ${puzzle.difficulty}`}
        />
      </Touchable>
      <SaveStar puzzleId={puzzle.id} label={t('saved:keep', { puzzle: `${task}, ${name}` })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: space.tight },
  puzzle: { padding: space.tight, paddingRight: 0 },
});
