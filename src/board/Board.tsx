import { memo, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Color, COLOR_NAMES, colorOf } from '../chess/piece';
import { NO_SQUARE, type Square } from '../chess/square';
import { Annotations } from './Annotations';
import { Coordinates } from './Coordinates';
import { Diagram } from './Diagram';
import { marginsOf } from './layout';
import { DropRing, LoosePiece } from './MovingPieces';
import { PromotionPicker } from './PromotionPicker';
import { Selection } from './Selection';
import { SquareButtons } from './SquareButtons';
import type { InputMode, Mark, OfferedMove, Pieces } from './types';
import { useBoardInput } from './useBoardInput';
import { useScene } from './useScene';

interface Props {
  readonly pieces: Pieces;
  readonly offers: readonly OfferedMove[];
  readonly marks: readonly Mark[];
  readonly bottom: Color;
  readonly squareSize: number;
  readonly coordinates: boolean;
  readonly input: InputMode;
  readonly onMove: (id: number) => void;
  /** Told the square while the promotion picker is open, and `NO_SQUARE` otherwise. */
  readonly onPromoting: (square: Square) => void;
}

/** Knows no rules: it is given pieces and the moves on offer, and reports the one chosen. */
export const Board = memo(function Board(props: Props): ReactNode {
  const { pieces, offers, marks, bottom, squareSize, coordinates, input, onMove, onPromoting } = props;
  const { t } = useTranslation('board');
  const layout = useMemo(() => ({ squareSize, bottom }), [squareSize, bottom]);
  const { gesture, finger, selected, promotions, select, choose, droppedFrom } = useBoardInput(
    { offers, layout, input },
    onMove,
  );
  const { still, loose } = useScene(pieces, offers, selected, droppedFrom);

  const promotingOn = promotions?.[0].to ?? NO_SQUARE;
  useEffect(() => onPromoting(promotingOn), [onPromoting, promotingOn]);

  const movable = new Set(promotions ? [] : offers.map(({ from }) => from));
  const targets = new Set(
    promotions ? [] : offers.filter(({ from }) => from === selected).map(({ to }) => to),
  );
  const size = squareSize * 8;
  const margins = marginsOf(coordinates);
  return (
    <View
      role="group"
      aria-label={t('board')}
      testID="board"
      style={{ width: margins.left + size + margins.right, height: margins.top + size + margins.bottom }}
    >
      {coordinates && <Coordinates layout={layout} />}
      <View style={{ left: margins.left, top: margins.top, width: size, height: size }}>
        <View style={styles.diagram}>
          <Diagram pieces={still} marks={marks} bottom={bottom} size={size} />
        </View>
        {selected !== NO_SQUARE && (
          <Selection pieces={pieces} selected={selected} targets={targets} layout={layout} />
        )}
        <DropRing finger={finger} layout={layout} />
        {loose.map(({ key, ...slide }) => (
          <LoosePiece key={key} {...slide} finger={finger} layout={layout} />
        ))}
        <Annotations pieces={pieces} marks={marks} bottom={bottom} size={size} />
        <SquareButtons
          pieces={pieces}
          selected={selected}
          movable={movable}
          targets={targets}
          layout={layout}
          gesture={gesture}
        />
        {promotions && (
          <PromotionPicker
            moves={promotions}
            color={COLOR_NAMES[colorOf(pieces[selected])]}
            layout={layout}
            onPick={(move) => choose([move], true)}
            onCancel={() => select(NO_SQUARE)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  diagram: { borderRadius: 4, overflow: 'hidden' },
});
