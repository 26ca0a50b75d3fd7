/** Times come from a monotonic clock, so a change of the system time cannot move it. */
export interface Stopwatch {
  readonly bankedMs: number;
  readonly runningSince?: number;
}

export const UNSTARTED: Stopwatch = { bankedMs: 0 };

export function elapsedMs({ bankedMs, runningSince }: Stopwatch, now: number): number {
  return bankedMs + (runningSince === undefined ? 0 : now - runningSince);
}

export function setRunning(stopwatch: Stopwatch, running: boolean, now: number): Stopwatch {
  return { bankedMs: elapsedMs(stopwatch, now), runningSince: running ? now : undefined };
}
