import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { skinnedSheet } from '../../../theme/skin';
import { size, withOpacity } from '../../../theme/tokens';
import type { Study } from '../../../training/solving/study';
import { useOverflow } from '../frame/useOverflow';
import { listedMoves } from './listedMoves';
import { MoveChip } from './MoveChip';
import { useKeptInView } from './useKeptInView';

/** So many moves surely fit in a row, beside the way to another line. */
const MOVES_IN_A_ROW = 2;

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
  const { scroller, onViewLayout, onPlaced } = useKeptInView(study.shown - 1);
  const moves = listedMoves(study);
  const wraps = rows > 1 && moves.length <= rows * MOVES_IN_A_ROW + 1;
  const list = (
    <View role="radiogroup" aria-label={t('moves.label')} style={[styles.moves, wraps && styles.wrapped]}>
      {moves.map((move) => (
        <MoveChip key={move.index} {...move} onStep={onStep} onPlaced={wraps ? undefined : onPlaced} />
      ))}
    </View>
  );
  const more = (end: 'start' | 'end'): ReactNode => (
    <View style={[layout.centre, styles.more, styles[end]]} aria-hidden testID={`more-moves-at-${end}`}>
      <AppText variant="control" tone="inkSoft" allowFontScaling={false}>
        …
      </AppText>
    </View>
  );
  if (wraps) return list;
  return (
    <View style={layout.fill} onLayout={onViewLayout} testID="moves">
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
  wrapped: { flex: 1, flexWrap: 'wrap' },
  more: {
    position: 'absolute',
    top: size.border,
    bottom: size.border,
    width: 20,
    backgroundColor: withOpacity(skin.panel, 0.96),
    pointerEvents: 'none',
  },
  start: { left: size.border },
  end: { right: 0 },
}));
