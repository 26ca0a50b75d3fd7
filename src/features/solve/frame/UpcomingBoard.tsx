import { type ReactNode, type Ref, useDeferredValue, useImperativeHandle, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Diagram } from '../../../board/Diagram';
import { BOARD_RADIUS, bottomFor, marginsOf } from '../../../board/layout';
import type { Problem } from '../../../catalogue/puzzle';
import { parseFen } from '../../../chess/fen';
import { opposite } from '../../../chess/piece';
import { usePlayer } from '../../../state/useApp';
import { useArrangement } from './useArrangement';

export interface Unveiler {
  unveil(): void;
}

interface Props {
  readonly problem: Problem;
  readonly ref: Ref<Unveiler>;
}

/**
 * The next problem's first position, drawn unseen over a `PositionBoard`. Unveiling it takes no render, so it can
 * answer a touch while the real board is on its way. It must be removed when that arrives.
 */
export function UpcomingBoard({ problem, ref }: Props): ReactNode {
  const { autoFlip, coordinates } = usePlayer((player) => player.settings);
  const { squareSize } = useArrangement();
  const { left, top } = marginsOf(coordinates);
  const opacity = useSharedValue(0);
  const veil = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useImperativeHandle(ref, () => ({ unveil: () => opacity.set(1) }), [opacity]);
  const fen = useDeferredValue(problem.fen, '');
  const start = useMemo(() => (fen ? parseFen(fen) : undefined), [fen]);
  return (
    <Animated.View style={[styles.cover, { left, top }, veil]} testID="upcoming-pieces">
      {start && (
        <Diagram
          pieces={start.board}
          bottom={bottomFor(opposite(start.turn), autoFlip)}
          size={squareSize * 8}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', borderRadius: BOARD_RADIUS, overflow: 'hidden', pointerEvents: 'none' },
});
