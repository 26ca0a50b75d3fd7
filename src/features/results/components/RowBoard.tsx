import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Problem } from '../../../catalogue/puzzle';
import { PuzzleThumbnail } from '../../../components/PuzzleThumbnail';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size, space } from '../../../theme/tokens';

const BOARD_SIZE = 64;

/** Of a row that is led by one, and the gap under it. */
export const BOARD_ROW_HEIGHT = BOARD_SIZE + 3 * space.tight + 2 * size.border;

interface Props {
  readonly problem: Problem;
  /** Until then an empty square holds its place. */
  readonly isDrawn: boolean;
}

export function RowBoard({ problem, isDrawn }: Props): ReactNode {
  return (
    <View style={useSheet().place}>{isDrawn && <PuzzleThumbnail puzzle={problem} size={BOARD_SIZE} />}</View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  place: { width: BOARD_SIZE, height: BOARD_SIZE, borderRadius: radius.cell, backgroundColor: skin.lifted },
}));
