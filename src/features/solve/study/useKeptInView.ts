import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

interface KeptInView {
  readonly scroller: RefObject<ScrollView | null>;
  readonly view: Pick<LayoutRectangle, 'width' | 'height'>;
  /** For a view that is as large as the scroll view. */
  onViewLayout(event: LayoutChangeEvent): void;
  onPlaced(index: number, place: LayoutRectangle): void;
}

/** Keeps the item at `index` in the middle of a scroll view, whichever way that scrolls. */
export function useKeptInView(index: number): KeptInView {
  const scroller = useRef<ScrollView>(null);
  const [view, setView] = useState({ width: 0, height: 0 });
  const [places, setPlaces] = useState<Partial<Record<number, LayoutRectangle>>>({});
  useEffect(() => {
    const { x = 0, y = 0, width = 0, height = 0 } = places[index] ?? {};
    scroller.current?.scrollTo({
      x: Math.max(0, x + (width - view.width) / 2),
      y: Math.max(0, y + (height - view.height) / 2),
      animated: false,
    });
  }, [places, index, view]);
  return {
    scroller,
    view,
    onViewLayout: ({ nativeEvent }) => setView(nativeEvent.layout),
    onPlaced: useCallback((item, place) => setPlaces((known) => ({ ...known, [item]: place })), []),
  };
}
