import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { COLOR_NAMES, colorOf, type Piece, roleOf } from '../chess/piece';
import type { Square } from '../chess/square';
import { boardColors, MOTION_MS } from '../theme/tokens';
import type { Drag } from './gesture';
import { type BoardLayout, cornerOf, frameOf } from './layout';
import { PieceIcon } from './PieceIcon';
import type { Slide } from './slides';

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
const LIFT = { scale: 1.6, squares: 0.8 };

interface PieceProps {
  readonly piece: Piece;
  readonly layout: BoardLayout;
}

function SquarePiece({ piece, layout }: PieceProps): ReactNode {
  return <PieceIcon role={roleOf(piece)} paint={COLOR_NAMES[colorOf(piece)]} size={layout.squareSize} />;
}

interface CapturedProps extends PieceProps {
  readonly square: Square;
  readonly progress: SharedValue<number>;
}

function CapturedPiece({ piece, square, progress, layout }: CapturedProps): ReactNode {
  const fading = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  return (
    <Animated.View style={[frameOf(square, layout), fading]}>
      <SquarePiece piece={piece} layout={layout} />
    </Animated.View>
  );
}

interface Props extends Slide {
  readonly finger: SharedValue<Drag | null>;
  readonly layout: BoardLayout;
}

/**
 * A piece drawn apart from the diagram. While `to` is `from` it is held, and follows the finger through a
 * shared value, so a drag renders nothing. Given another square it slides there, or jumps under reduced motion.
 */
export function LoosePiece({ piece, from, to, captured, finger, layout }: Props): ReactNode {
  const isHeld = from === to;
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isHeld) progress.set(withTiming(1, SLIDE));
  }, [isHeld, progress]);
  const { squareSize } = layout;
  const start = cornerOf(from, layout);
  const end = cornerOf(to, layout);
  const moving = useAnimatedStyle(() => {
    const drag = isHeld ? finger.get() : null;
    const lift = drag?.lifted ? squareSize * LIFT.squares : 0;
    return {
      transform: [
        { translateX: drag ? drag.x - start.x - squareSize / 2 : (end.x - start.x) * progress.get() },
        { translateY: drag ? drag.y - start.y - squareSize / 2 - lift : (end.y - start.y) * progress.get() },
        { scale: drag?.lifted ? LIFT.scale : 1 },
      ],
    };
  });
  return (
    <>
      {captured !== 0 && <CapturedPiece piece={captured} square={to} progress={progress} layout={layout} />}
      <Animated.View
        style={[frameOf(from, layout), isHeld && styles.held, moving]}
        testID={isHeld ? 'held-piece' : 'sliding-piece'}
      >
        <SquarePiece piece={piece} layout={layout} />
      </Animated.View>
    </>
  );
}

/** Rings the square under a dragging finger. */
export const DropRing = memo(function DropRing({
  finger,
  layout: { squareSize },
}: Pick<Props, 'finger' | 'layout'>): ReactNode {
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
  held: { zIndex: 1, pointerEvents: 'none' },
});
