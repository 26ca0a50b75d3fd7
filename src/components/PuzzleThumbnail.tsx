import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Diagram } from '../board/Diagram';
import { bottomFor } from '../board/layout';
import type { Problem } from '../catalogue/puzzle';
import { parseLine } from '../chess/line';
import { usePlayer } from '../state/useApp';
import { radius } from '../theme/tokens';
import { marksOfPly } from './plyMarks';

/** The position that the player will face. */
export const PuzzleThumbnail = memo(function PuzzleThumbnail({
  puzzle,
  size,
}: {
  readonly puzzle: Problem;
  readonly size: number;
}): ReactNode {
  const autoFlip = usePlayer((player) => player.settings.autoFlip);
  const [setup] = parseLine(puzzle.fen, puzzle.moves.slice(0, 1));
  return (
    <View style={styles.frame}>
      <Diagram
        pieces={setup.after.board}
        marks={marksOfPly(setup)}
        bottom={bottomFor(setup.after.turn, autoFlip)}
        size={size}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radius.cell, overflow: 'hidden' },
});
