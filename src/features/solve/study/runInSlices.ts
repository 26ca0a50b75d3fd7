import type { Sliced } from '../../../chess/coach/slices';
import type { Clock } from '../../../state/services';

/** Timers may fire only once a frame, so each turn runs slices for about half of one. */
const TURN_MS = 8;

/** Works between frames, after a pause. Returns what stops it. */
export function runInSlices<Result>(
  work: Sliced<Result>,
  clock: Clock,
  pauseMs: number,
  onResult: (result: Result) => void,
): () => void {
  const takeTurn = (): void => {
    const deadline = clock.monotonic() + TURN_MS;
    let step = work.next();
    while (!step.done && clock.monotonic() < deadline) step = work.next();
    if (step.done) onResult(step.value);
    else timer = setTimeout(takeTurn, 0);
  };
  let timer = setTimeout(takeTurn, pauseMs);
  return () => clearTimeout(timer);
}
