import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mateLength, type Puzzle, solverOf } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { useIsPainted } from '../../../components/useIsPainted';
import { useSkin } from '../../../theme/skin';
import { size, space } from '../../../theme/tokens';
import { RowBoard } from '../../results/components/RowBoard';

interface Props {
  readonly puzzle: Puzzle;
  readonly isSaved: boolean;
  readonly onPress: () => void;
  readonly onStar: () => void;
}

export function SavedRow({ puzzle, isSaved, onPress, onStar }: Props): ReactNode {
  const { t } = useTranslation(['common', 'saved']);
  const skin = useSkin();
  const isPainted = useIsPainted();
  const name = `${t('mateIn', { length: mateLength(puzzle) })} · ${t('puzzleNumber', { number: puzzle.indexInGroup })}`;
  return (
    <Card style={[layout.listItem, styles.card]}>
      <Touchable
        testID="saved-puzzle"
        style={[layout.roomyRow, layout.fill, styles.puzzle]}
        onPress={onPress}
      >
        <RowBoard problem={puzzle} isDrawn={isPainted} />
        <View style={layout.fill}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" tone="inkSoft">
            {`${t(`toMove.${solverOf(puzzle)}`)}\n${t(`levels.${puzzle.level}`)} · ${puzzle.difficulty}`}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isSaved}
        aria-label={t('saved:keep', { puzzle: name })}
        testID="saved-star"
        style={[layout.centre, styles.star]}
        onPress={onStar}
      >
        <Icon name={isSaved ? 'star' : 'star-outline'} size={22} color={isSaved ? skin.star : skin.inkSoft} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  puzzle: { padding: space.tight, paddingRight: 0 },
  star: { width: size.touch },
});
