import type { Sliced } from '../../chess/coach/slices';
import type { Clock } from '../../state/services';

/** Two frames: what the player just did is painted before any search begins. */
const HEAD_START_MS = 32;
/** Timers may fire only once a frame, so each turn runs slices for about half of one. */
const TURN_MS = 7;

/** One piece of work that is still to come. Giving it another drops the first. */
export class Job {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly clock: Clock) {}

  after(delayMs: number, action: () => void): void {
    this.cancel();
    this.timer = setTimeout(action, delayMs);
  }

  inSlices<Result>(work: Sliced<Result>, onDone: (result: Result) => void, delayMs = HEAD_START_MS): void {
    this.after(delayMs, () => {
      const deadline = this.clock.monotonic() + TURN_MS;
      let step = work.next();
      while (!step.done && this.clock.monotonic() < deadline) step = work.next();
      if (step.done) onDone(step.value);
      else this.inSlices(work, onDone, 0);
    });
  }

  cancel(): void {
    clearTimeout(this.timer);
  }
}
