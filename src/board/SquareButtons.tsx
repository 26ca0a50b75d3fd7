import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Color, COLOR_NAMES, makePiece, Role, ROLE_NAMES } from '../chess/piece';
import { type Square, squareName, SQUARES } from '../chess/square';
import { boardColors } from '../theme/tokens';
import type { BoardGesture } from './gesture';
import { type BoardLayout, cornerOf, frameOf } from './layout';
import { touchHandlers } from './touchHandlers';
import type { Pieces } from './types';

interface SquareProps {
  readonly square: Square;
  readonly label: string;
  readonly isTabStop: boolean;
  readonly layout: BoardLayout;
  readonly gesture: BoardGesture;
}

const SquareButton = memo(function SquareButton({
  square,
  label,
  isTabStop,
  layout,
  gesture,
}: SquareProps): ReactNode {
  const handlers = useMemo(
    () => touchHandlers(gesture, square, cornerOf(square, layout)),
    [gesture, square, layout],
  );
  return (
    <View
      {...handlers}
      accessible
      role="button"
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      testID={`square-${squareName(square)}`}
      style={[styles.square, frameOf(square, layout)]}
    />
  );
});

/** What to call each piece, indexed by piece. */
function usePieceNames(): readonly string[] {
  const { t } = useTranslation('board');
  return useMemo(() => {
    const names: string[] = [t('empty')];
    for (const color of Object.values(Color)) {
      for (const role of Object.values(Role)) {
        names[makePiece(color, role)] = t(`pieces.${COLOR_NAMES[color]}.${ROLE_NAMES[role]}`);
      }
    }
    return names;
  }, [t]);
}

interface Props {
  readonly pieces: Pieces;
  readonly selected: Square;
  readonly movable: ReadonlySet<Square>;
  readonly targets: ReadonlySet<Square>;
  readonly layout: BoardLayout;
  readonly gesture: BoardGesture;
}

/** The 64 labelled squares that take every touch. Tab stops only on those where something can be done. */
export function SquareButtons({ pieces, selected, movable, targets, layout, gesture }: Props): ReactNode {
  const { t } = useTranslation('board');
  const pieceNames = usePieceNames();
  const [selectedNote, targetNote] = useMemo(() => [`, ${t('selected')}`, `, ${t('target')}`], [t]);
  // Read from the top left as the player sees it.
  const readingOrder = SQUARES.map((index) => index ^ (layout.bottom === Color.White ? 56 : 7));
  return readingOrder.map((square, place) => {
    const note = (square === selected ? selectedNote : '') + (targets.has(square) ? targetNote : '');
    return (
      <SquareButton
        key={place}
        square={square}
        label={`${squareName(square)}, ${pieceNames[pieces[square]]}${note}`}
        isTabStop={movable.has(square) || targets.has(square)}
        layout={layout}
        gesture={gesture}
      />
    );
  });
}

const styles = StyleSheet.create({
  square: { touchAction: 'none', userSelect: 'none', outlineColor: boardColors.arrowEdge, outlineOffset: -3 },
});
