import { useDeferredValue, useEffect, useRef } from 'react';
import { MOTION_MS } from '../theme/tokens';
import type { Slide } from './scene';

/** Ends slides by the clock and not by their animation, so that they end whatever becomes of it. */
export function useArrival(slides: readonly Slide[], onArrive: (ended: readonly Slide[]) => void): void {
  const dueAt = useRef(0);
  useEffect(() => {
    dueAt.current = performance.now() + MOTION_MS;
  }, [slides]);

  // On a slow phone the words about a move take longer than its slide, whose end would make React begin them anew.
  const told = useDeferredValue(slides);
  useEffect(() => {
    if (told.length === 0) return;
    const arrival = setTimeout(() => onArrive(told), Math.max(0, dueAt.current - performance.now()));
    return () => clearTimeout(arrival);
  }, [told, onArrive]);
}
