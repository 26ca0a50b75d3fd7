import { memo, type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Color, COLOR_NAMES, makePiece, Role, ROLE_NAMES } from '../chess/piece';
import { type Square, squareName, SQUARES } from '../chess/square';
import { boardColors } from '../theme/tokens';
import { PLACE_FRAMES } from './frames';
import type { BoardGesture } from './gesture';
import { placeOf } from './layout';
import { touchHandlers } from './touchHandlers';
import type { Pieces } from './types';

interface SquareProps {
  readonly place: number;
  readonly name: string;
  readonly contents: string;
  readonly isTabStop: boolean;
  readonly gesture: BoardGesture;
}

const SquareButton = memo(function SquareButton({
  place,
  name,
  contents,
  isTabStop,
  gesture,
}: SquareProps): ReactNode {
  const handlers = useMemo(() => touchHandlers(gesture, place), [gesture, place]);
  return (
    <View
      {...handlers}
      accessible
      role="button"
      aria-label={`${name}, ${contents}`}
      tabIndex={isTabStop ? 0 : -1}
      testID={`square-${name}`}
      style={[styles.square, PLACE_FRAMES[place]]}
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
  readonly bottom: Color;
  readonly gesture: BoardGesture;
}

function LabelledSquares({ pieces, selected, movable, targets, bottom, gesture }: Props): ReactNode {
  const { t } = useTranslation('board');
  const pieceNames = usePieceNames();
  const [selectedNote, targetNote] = useMemo(() => [`, ${t('selected')}`, `, ${t('target')}`], [t]);
  return SQUARES.map((place) => {
    const square = placeOf(place, bottom);
    const note = (square === selected ? selectedNote : '') + (targets.has(square) ? targetNote : '');
    return (
      <SquareButton
        key={place}
        place={place}
        name={squareName(square)}
        contents={pieceNames[pieces[square]] + note}
        isTabStop={movable.has(square) || targets.has(square)}
        gesture={gesture}
      />
    );
  });
}

/** The 64 labelled squares that take every touch. Tab stops only on those where something can be done. */
export function SquareButtons(props: Props): ReactNode {
  const current: ReactElement<Props> = <LabelledSquares {...props} />;
  const lagging = useDeferredValue<typeof current | null>(current, null);
  // The labels wait until the board is painted, unless a square that can be played would lack its name.
  return props.movable.size > 0 && props.bottom !== lagging?.props.bottom ? current : lagging;
}

const styles = StyleSheet.create({
  square: { touchAction: 'none', userSelect: 'none', outlineColor: boardColors.arrowEdge, outlineOffset: -3 },
});
