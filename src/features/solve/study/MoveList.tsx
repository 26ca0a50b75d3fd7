import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { skinnedSheet } from '../../../theme/skin';
import { size } from '../../../theme/tokens';
import type { Study } from '../../../training/solving/study';
import { useOverflow } from '../frame/useOverflow';
import { type ListedMove, listedMoves } from './listedMoves';
import { chipWidth, MoveChip } from './MoveChip';
import { useKeptInView } from './useKeptInView';

function rowsFor(moves: readonly ListedMove[], width: number): number {
  let rows = 1;
  let taken = 0;
  for (const chip of moves.map(chipWidth)) {
    if (taken + chip > width) [rows, taken] = [rows + 1, 0];
    taken += chip;
  }
  return rows;
}

interface Props {
  readonly study: Study;
  /** How many rows there is room for. */
  readonly rows: number;
  readonly onStep: (shown: number) => void;
}

/** The whole line where it fits, and otherwise one row that scrolls sideways and shows that there is more. */
export function MoveList({ study, rows, onStep }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  const { hasMoreBefore, hasMoreAfter, watchers } = useOverflow('width');
  const { scroller, view, onViewLayout, onPlaced } = useKeptInView(study.shown - 1);
  const moves = listedMoves(study);
  const wraps = rows > 1 && rowsFor(moves, view.width) <= rows;
  const list = (
    <View role="radiogroup" aria-label={t('moves.label')} style={[styles.moves, wraps && styles.wrapped]}>
      {moves.map((move) => (
        <MoveChip key={move.index} {...move} onStep={onStep} onPlaced={wraps ? undefined : onPlaced} />
      ))}
    </View>
  );
  const more = (end: 'start' | 'end'): ReactNode => (
    <View style={[layout.centre, styles.more, styles[end]]} aria-hidden>
      <AppText variant="control" tone="inkSoft" allowFontScaling={false}>
        …
      </AppText>
    </View>
  );
  if (wraps) {
    return (
      <View style={layout.fill} onLayout={onViewLayout}>
        {list}
      </View>
    );
  }
  return (
    <View style={layout.fill} onLayout={onViewLayout}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} {...watchers}>
        {list}
      </ScrollView>
      {hasMoreBefore && more('start')}
      {hasMoreAfter && more('end')}
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  moves: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  more: {
    position: 'absolute',
    top: size.border,
    bottom: size.border,
    width: 20,
    backgroundColor: skin.panel,
    pointerEvents: 'none',
  },
  start: { left: 0 },
  end: { right: 0 },
}));
