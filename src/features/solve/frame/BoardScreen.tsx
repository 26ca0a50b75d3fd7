import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size, space } from '../../../theme/tokens';
import { useArrangement } from './useArrangement';

interface Props {
  /** A `BoardHeader`. */
  readonly header: ReactNode;
  /** A `PositionBoard`. */
  readonly board: ReactNode;
  /** Lights the header in this colour. */
  readonly light?: string;
  /** The panel, top to bottom. A `NoteCard` takes the height that the rest leave. */
  readonly children: ReactNode;
}

/** The frame of every screen with a board to play on. */
export function BoardScreen({ header, board, light, children }: Props): ReactNode {
  const styles = useSheet();
  const { isSideBySide, panelWidth, panelHeight, isTight, gutter } = useArrangement();
  const column = { width: panelWidth, paddingHorizontal: gutter };
  const gap = isTight ? 6 : space.tight;
  const head = <View style={column}>{header}</View>;
  return (
    <Screen
      selfScrolling
      backdrop={
        light && <Glow color={light} x={isSideBySide ? 70 : 10} y={45} strength={0.18} height={200} />
      }
    >
      <View style={[layout.fill, layout.centre, isSideBySide && styles.sideBySide]}>
        {!isSideBySide && head}
        <View style={[styles.frame, isSideBySide ? styles.card : styles.band]}>{board}</View>
        <View style={isSideBySide ? styles.beside : layout.fill}>
          {isSideBySide && head}
          <View style={[column, layout.shrink, { height: panelHeight, gap, paddingVertical: gap }]}>
            {children}
          </View>
        </View>
      </View>
    </Screen>
  );
}

const useSheet = skinnedSheet((skin) => ({
  sideBySide: { flexDirection: 'row', paddingLeft: space.tight },
  // Above the panel, for a piece that is dragged off the board.
  frame: { zIndex: 1, alignItems: 'center', borderColor: skin.line, backgroundColor: skin.panel },
  band: { alignSelf: 'stretch', borderTopWidth: size.border, borderBottomWidth: size.border },
  card: { borderWidth: size.border, borderRadius: radius.cell },
  beside: { maxHeight: '100%' },
}));
