import { memo, type ReactNode, type Ref, useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Piece } from '../chess/piece';
import { NO_SQUARE, type Square } from '../chess/square';
import { boardColors, MOTION_MS } from '../theme/tokens';
import { frameOf } from './frames';
import type { Drag } from './gesture';
import { type BoardLayout, cornerOf } from './layout';
import { BoardPiece } from './RestingPieces';
import type { Scene } from './scene';
import type { Span } from './types';

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
/** An animation starts a frame or two late, so a sliding piece is first drawn this share of its way along. */
const HEAD_START = 0.25;
const LIFT = { scale: 1.6, squares: 0.8 };

interface Props {
  readonly finger: SharedValue<Drag | null>;
  readonly layout: BoardLayout;
}

export interface Slider {
  /** A piece that is already on its way there goes on undisturbed. */
  slideTo(square: Square): void;
}

interface PieceProps extends Props, Span {
  readonly piece: Piece;
  readonly ref?: Ref<Slider>;
}

/**
 * While `to` is `from` the piece is held, and follows the finger through a shared value, so a drag renders
 * nothing. Given another square it slides there.
 */
const LoosePiece = memo(function LoosePiece({ piece, from, to, finger, layout, ref }: PieceProps): ReactNode {
  const isHeld = from === to;
  const { squareSize } = layout;
  const start = cornerOf(from, layout);
  const end = useSharedValue(cornerOf(to, layout));
  const progress = useSharedValue(HEAD_START);
  const goal = useRef(from);
  const slideTo = useCallback(
    (square: Square) => {
      end.set(cornerOf(square, layout));
      if (square === goal.current) return;
      goal.current = square;
      progress.set(HEAD_START);
      progress.set(withTiming(1, SLIDE));
    },
    [end, progress, layout],
  );
  useEffect(() => slideTo(to), [slideTo, to]);
  useImperativeHandle(ref, () => ({ slideTo }), [slideTo]);

  const moving = useAnimatedStyle(() => {
    const drag = isHeld ? finger.get() : null;
    const lift = drag?.lifted ? squareSize * LIFT.squares : 0;
    const slid = progress.get();
    return {
      transform: [
        { translateX: drag ? drag.x - start.x - squareSize / 2 : (end.get().x - start.x) * slid },
        { translateY: drag ? drag.y - start.y - squareSize / 2 - lift : (end.get().y - start.y) * slid },
        { scale: drag?.lifted ? LIFT.scale : 1 },
      ],
    };
  });
  return (
    <Animated.View
      style={[frameOf(from, layout.bottom), moving]}
      testID={isHeld ? 'held-piece' : 'sliding-piece'}
    >
      <BoardPiece piece={piece} size={squareSize} />
    </Animated.View>
  );
});

/** The pieces that pass over the position: those that slide, and the one in hand. */
export function LoosePieces({
  scene,
  heldPiece,
  ...board
}: Props & { readonly scene: Scene; readonly heldPiece: Ref<Slider> }): ReactNode {
  const { pieces, slides, selected } = scene;
  const held = selected === NO_SQUARE ? [] : [{ from: selected, to: selected }];
  // No two leave the same square, and a held piece goes on as the same view when it slides.
  return [...slides, ...held].map(({ from, to }) => (
    <LoosePiece
      key={from}
      ref={from === to ? heldPiece : undefined}
      piece={pieces[to]}
      from={from}
      to={to}
      {...board}
    />
  ));
}

/** Rings the square under a dragging finger. */
export const DropRing = memo(function DropRing({ finger, layout: { squareSize } }: Props): ReactNode {
  const aiming = useAnimatedStyle(() => {
    const { x, y } = finger.get() ?? { x: -1, y: -1 };
    return {
      opacity: Math.min(x, y) >= 0 && Math.max(x, y) < squareSize * 8 ? 1 : 0,
      transform: [{ translateX: x - (x % squareSize) }, { translateY: y - (y % squareSize) }],
    };
  });
  return <Animated.View style={[styles.ring, { width: squareSize, height: squareSize }, aiming]} />;
});

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 3, borderColor: boardColors.selectedRing },
});
