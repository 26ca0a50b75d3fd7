import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { shieldWholeScreen } from '../../device/strayTaps';
import { useApp } from '../../state/useApp';
import { elapsedMs, setRunning, UNSTARTED } from '../../training/solving/stopwatch';

/** Gives a function that reads the milliseconds left. */
export function useCountdown(totalMs: number, isRunning: boolean, onZero: () => void): () => number {
  const clock = useApp((state) => state.clock);
  const stopwatch = useRef(UNSTARTED);
  const msLeft = useCallback(
    () => Math.max(0, totalMs - elapsedMs(stopwatch.current, clock.monotonic())),
    [totalMs, clock],
  );
  const ring = useEffectEvent(() => {
    shieldWholeScreen();
    onZero();
  });
  useEffect(() => {
    if (!isRunning) return;
    stopwatch.current = setRunning(stopwatch.current, true, clock.monotonic());
    const alarm = setTimeout(ring, msLeft());
    return () => {
      clearTimeout(alarm);
      stopwatch.current = setRunning(stopwatch.current, false, clock.monotonic());
    };
  }, [isRunning, clock, msLeft]);
  return msLeft;
}
