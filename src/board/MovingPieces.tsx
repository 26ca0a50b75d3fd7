import { type ReactNode, useEffect } from 'react';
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

function SquarePiece({ piece, layout }: { readonly piece: Piece; readonly layout: BoardLayout }): ReactNode {
  return <PieceIcon role={roleOf(piece)} paint={COLOR_NAMES[colorOf(piece)]} size={layout.squareSize} />;
}

/** Slides once, when it is mounted. Under reduced motion Reanimated puts it straight in place. */
export function SlidingPiece({
  slide,
  layout,
}: {
  readonly slide: Slide;
  readonly layout: BoardLayout;
}): ReactNode {
  const remaining = useSharedValue(1);
  useEffect(() => remaining.set(withTiming(0, SLIDE)), [remaining]);
  const from = cornerOf(slide.from, layout);
  const to = cornerOf(slide.to, layout);
  const travelling = useAnimatedStyle(() => ({
    transform: [
      { translateX: (from.x - to.x) * remaining.get() },
      { translateY: (from.y - to.y) * remaining.get() },
    ],
  }));
  const fading = useAnimatedStyle(() => ({ opacity: remaining.get() }));
  const frame = frameOf(slide.to, layout);
  return (
    <>
      {slide.captured !== 0 && (
        <Animated.View style={[frame, fading]}>
          <SquarePiece piece={slide.captured} layout={layout} />
        </Animated.View>
      )}
      <Animated.View style={[frame, travelling]} testID="sliding-piece">
        <SquarePiece piece={slide.piece} layout={layout} />
      </Animated.View>
    </>
  );
}

interface HeldPieceProps {
  readonly piece: Piece;
  readonly square: Square;
  readonly drag: SharedValue<Drag | null>;
  readonly layout: BoardLayout;
}

/** The selected piece. It follows the finger through a shared value, so a drag renders nothing. */
export function HeldPiece({ piece, square, drag, layout }: HeldPieceProps): ReactNode {
  const { squareSize } = layout;
  const home = cornerOf(square, layout);
  const following = useAnimatedStyle(() => {
    const finger = drag.get();
    const lift = finger?.lifted ? squareSize * LIFT.squares : 0;
    return {
      transform: [
        { translateX: finger ? finger.x - home.x - squareSize / 2 : 0 },
        { translateY: finger ? finger.y - home.y - squareSize / 2 - lift : 0 },
        { scale: finger?.lifted ? LIFT.scale : 1 },
      ],
    };
  });
  const aiming = useAnimatedStyle(() => {
    const { x, y } = drag.get() ?? { x: -1, y: -1 };
    return {
      opacity: Math.min(x, y) >= 0 && Math.max(x, y) < squareSize * 8 ? 1 : 0,
      transform: [
        { translateX: x - (x % squareSize) - home.x },
        { translateY: y - (y % squareSize) - home.y },
      ],
    };
  });
  const frame = frameOf(square, layout);
  return (
    <>
      <Animated.View style={[frame, { borderWidth: 3, borderColor: boardColors.selectedRing }, aiming]} />
      <Animated.View style={[frame, following]} testID="held-piece">
        <SquarePiece piece={piece} layout={layout} />
      </Animated.View>
    </>
  );
}
