import { useEffect, useLayoutEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { NO_SQUARE, type Square } from '../chess/square';
import { BoardGesture, type Drag, type GestureTarget } from './gesture';
import type { OfferedMove } from './types';

/** A choice holds only for the offers that it was made among, so a new position starts with none. */
interface Choice {
  readonly offers: readonly OfferedMove[];
  readonly selected: Square;
  readonly promotions?: readonly OfferedMove[];
  readonly droppedFrom?: Square;
}

interface BoardInput extends Pick<GestureTarget, 'selected' | 'select' | 'choose'> {
  readonly gesture: BoardGesture;
  readonly finger: SharedValue<Drag | null>;
  /** The moves to pick among, while the picker is open. */
  readonly promotions?: readonly OfferedMove[];
  /** Where the last move began, if it was dragged into place from among these offers. */
  droppedFrom(offers: readonly OfferedMove[]): Square | undefined;
}

export function useBoardInput(
  board: Pick<GestureTarget, 'offers' | 'layout' | 'input'>,
  onMove: (id: number) => void,
): BoardInput {
  const { offers } = board;
  const finger = useSharedValue<Drag | null>(null);
  const [choice, setChoice] = useState<Choice>();
  const standing = choice?.offers === offers ? choice : undefined;
  const target: GestureTarget = {
    ...board,
    selected: standing?.selected ?? NO_SQUARE,
    select: (selected) => setChoice({ offers, selected }),
    drag: (point) => finger.set(point),
    choose(moves, dropped) {
      const [{ id, from }] = moves;
      if (moves.length > 1) {
        finger.set(null);
        setChoice({ offers, selected: from, promotions: moves });
      } else {
        setChoice({ offers, selected: NO_SQUARE, droppedFrom: dropped ? from : undefined });
        onMove(id);
      }
    },
  };
  const [gesture] = useState(() => new BoardGesture(target));
  useLayoutEffect(() => gesture.follow(target));
  // Only once the new position is drawn, or a dropped piece would flash back to its old square.
  useEffect(() => finger.set(null), [finger, offers]);
  return {
    ...target,
    gesture,
    finger,
    promotions: standing?.promotions,
    droppedFrom: (among) => (choice?.offers === among ? choice.droppedFrom : undefined),
  };
}
