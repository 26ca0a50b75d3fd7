import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Piece } from '../chess/piece';
import { NO_SQUARE } from '../chess/square';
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

/**
 * While `to` is `from` the piece is held, and follows the finger through a shared value, so a drag renders
 * nothing. Given another square it slides there.
 */
const LoosePiece = memo(function LoosePiece({
  piece,
  from,
  to,
  finger,
  layout,
}: Props & Span & { readonly piece: Piece }): ReactNode {
  const isHeld = from === to;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(isHeld ? 0 : withTiming(1, SLIDE)), [isHeld, progress]);
  const { squareSize } = layout;
  const start = cornerOf(from, layout);
  const end = cornerOf(to, layout);
  const headStart = { marginLeft: (end.x - start.x) * HEAD_START, marginTop: (end.y - start.y) * HEAD_START };
  const moving = useAnimatedStyle(() => {
    const drag = isHeld ? finger.get() : null;
    const lift = drag?.lifted ? squareSize * LIFT.squares : 0;
    const slid = progress.get() * (1 - HEAD_START);
    return {
      transform: [
        { translateX: drag ? drag.x - start.x - squareSize / 2 : (end.x - start.x) * slid },
        { translateY: drag ? drag.y - start.y - squareSize / 2 - lift : (end.y - start.y) * slid },
        { scale: drag?.lifted ? LIFT.scale : 1 },
      ],
    };
  });
  return (
    <Animated.View
      style={[frameOf(from, layout.bottom), headStart, moving]}
      testID={isHeld ? 'held-piece' : 'sliding-piece'}
    >
      <BoardPiece piece={piece} size={squareSize} />
    </Animated.View>
  );
});

/** The pieces that pass over the position: those that slide, and the one in hand. */
export function LoosePieces({ scene, ...board }: Props & { readonly scene: Scene }): ReactNode {
  const { pieces, slides, selected } = scene;
  const held = selected === NO_SQUARE ? [] : [{ from: selected, to: selected }];
  // No two leave the same square, and a held piece goes on as the same view when it slides.
  return [...slides, ...held].map(({ from, to }) => (
    <LoosePiece key={from} piece={pieces[to]} from={from} to={to} {...board} />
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
