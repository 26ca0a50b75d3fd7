import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { type Color, colorOf } from '../chess/piece';
import { NO_SQUARE, type Square } from '../chess/square';
import { BoardGesture, type Drag, type GestureTarget } from './gesture';
import { centreOf } from './layout';
import type { Slider } from './MovingPieces';
import { samePieces, type Scene, sceneAfter, stillScene, withSelection } from './scene';
import type { OfferedMove } from './types';
import { useArrival } from './useArrival';
import { useHandOver } from './useHandOver';

interface Given
  extends Pick<Scene, 'pieces' | 'lastMove'>, Pick<GestureTarget, 'offers' | 'layout' | 'input'> {
  readonly waitingSide?: Color;
  readonly onChoose?: (id: number) => void;
  readonly onMove: (id: number) => void;
}

interface LiveScene extends Pick<GestureTarget, 'select' | 'choose'> {
  readonly scene: Scene;
  readonly gesture: BoardGesture;
  readonly finger: SharedValue<Drag | null>;
  readonly heldPiece: RefObject<Slider | null>;
}

interface Choice {
  readonly move: OfferedMove;
  readonly isDropped: boolean;
}

/** Follows the positions that the board is given, and the player's touches. */
export function useScene(given: Given): LiveScene {
  const { pieces, lastMove, offers, waitingSide, layout, input, onChoose, onMove } = given;
  const heldPiece = useRef<Slider>(null);
  const finger = useSharedValue<Drag | null>(null);
  const isMotionReduced = useReducedMotion();
  const canHold = (square: Square): boolean =>
    offers.some(({ from }) => from === square) ||
    (pieces[square] > 0 && colorOf(pieces[square]) === waitingSide);

  const [scene, setScene] = useState(() => stillScene({ pieces, lastMove }));
  const { slides, selected } = scene;
  if (!samePieces(scene.pieces, pieces)) {
    const next = sceneAfter(scene, { pieces, lastMove });
    setScene(isMotionReduced ? { ...next, slides: [] } : next);
  } else if (selected !== NO_SQUARE && !canHold(selected)) {
    setScene(withSelection(scene, NO_SQUARE));
  }

  useArrival(
    slides,
    useCallback((ended) => setScene((now) => (now.slides === ended ? { ...now, slides: [] } : now)), []),
  );

  // Only once the new position is drawn, or a dropped piece would flash back to its old square.
  useEffect(() => {
    if (selected === NO_SQUARE) finger.set(null);
  }, [finger, selected]);

  const reportSoon = useHandOver(({ move, isDropped }: Choice) => {
    setScene((now) => ({ ...withSelection(now, NO_SQUARE), dropped: isDropped ? move : undefined }));
    onMove(move.id);
  });

  const target: GestureTarget = {
    offers,
    layout,
    input,
    selected,
    canHold,
    select: (square) => setScene((now) => withSelection(now, square)),
    drag: (point) => finger.set(point),
    choose(moves, isDropped) {
      const [move] = moves;
      if (moves.length > 1) {
        finger.set(null);
        setScene((now) => ({ ...withSelection(now, move.from), promotions: moves }));
      } else if (reportSoon({ move, isDropped })) {
        // The piece moves with no render, and the move is judged meanwhile.
        if (isDropped) finger.set({ ...centreOf(move.to, layout), lifted: false });
        else heldPiece.current?.slideTo(move.to);
        onChoose?.(move.id);
      }
    },
  };
  const [gesture] = useState(() => new BoardGesture());
  useLayoutEffect(() => gesture.follow(target));
  return { scene, gesture, finger, heldPiece, select: target.select, choose: target.choose };
}
