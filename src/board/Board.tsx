import { memo, type ReactNode, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Color, COLOR_NAMES, colorOf } from '../chess/piece';
import { NO_SQUARE, type Square } from '../chess/square';
import { admitTapsOn } from '../device/strayTaps';
import { Annotations } from './Annotations';
import { Coordinates } from './Coordinates';
import { marginsOf } from './layout';
import { DropRing, LoosePieces } from './MovingPieces';
import { PromotionPicker } from './PromotionPicker';
import { RestingPieces } from './RestingPieces';
import { Selection } from './Selection';
import { SquareButtons } from './SquareButtons';
import { Squares } from './Squares';
import type { BoardMove, InputMode, Mark, OfferedMove, Pieces } from './types';
import { useScene } from './useScene';

interface Props {
  readonly pieces: Pieces;
  /** The move that led to `pieces`. It slides when it is played, and slides back when it is undone. */
  readonly lastMove?: BoardMove;
  readonly offers: readonly OfferedMove[];
  /** The side whose turn is about to come. Its pieces can be taken up already, to be played when it does. */
  readonly waitingSide?: Color;
  readonly marks: readonly Mark[];
  readonly bottom: Color;
  readonly squareSize: number;
  readonly coordinates: boolean;
  readonly input: InputMode;
  /** Told within the touch, a frame before `onMove`. It should cause no render. */
  readonly onChoose?: (id: number) => void;
  readonly onMove: (id: number) => void;
  /** Told the square while the promotion picker is open, and `NO_SQUARE` otherwise. */
  readonly onPromoting?: (square: Square) => void;
}

/** Knows no rules: it is given pieces and the moves on offer, and reports the one chosen. */
export const Board = memo(function Board(props: Props): ReactNode {
  const { offers, marks, bottom, squareSize, coordinates, onPromoting } = props;
  const { t } = useTranslation('board');
  const layout = useMemo(() => ({ squareSize, bottom }), [squareSize, bottom]);
  const paintedLayout = useDeferredValue(layout);
  const { scene, gesture, finger, heldPiece, select, choose } = useScene({ ...props, layout });
  const { pieces, selected, promotions } = scene;

  const promotingOn = promotions?.[0].to ?? NO_SQUARE;
  useEffect(() => onPromoting?.(promotingOn), [onPromoting, promotingOn]);

  const surface = useRef<View>(null);
  const canPlay = offers.length > 0 && !promotions;
  useEffect(() => {
    if (canPlay) admitTapsOn(surface.current);
  }, [canPlay]);

  const tappable = canPlay ? offers.filter(({ dragOnly }) => !dragOnly) : [];
  const movable = new Set(tappable.map(({ from }) => from));
  const targets = new Set(tappable.filter(({ from }) => from === selected).map(({ to }) => to));
  const size = squareSize * 8;
  const margins = marginsOf(coordinates);
  return (
    <View
      role="group"
      aria-label={t('board')}
      testID="board"
      style={{ width: margins.left + size + margins.right, height: margins.top + size + margins.bottom }}
    >
      {coordinates && <Coordinates layout={paintedLayout} />}
      <View
        ref={surface}
        collapsable={false}
        style={{ left: margins.left, top: margins.top, width: size, height: size }}
      >
        <Squares marks={marks} layout={layout} />
        {selected !== NO_SQUARE && (
          <Selection pieces={pieces} selected={selected} targets={targets} layout={layout} />
        )}
        {selected !== NO_SQUARE && <DropRing finger={finger} layout={layout} />}
        <View style={styles.pieces} testID="pieces">
          <RestingPieces scene={scene} layout={layout} />
        </View>
        <Annotations pieces={pieces} marks={marks} layout={layout} />
        <View style={styles.pieces} testID="loose-pieces">
          <LoosePieces scene={scene} heldPiece={heldPiece} finger={finger} layout={layout} />
        </View>
        <SquareButtons
          pieces={pieces}
          selected={selected}
          movable={movable}
          targets={targets}
          bottom={bottom}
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
  pieces: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
