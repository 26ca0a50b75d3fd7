/** Work that pauses every few milliseconds: call `next` until it is done, or just stop calling. */
export type Sliced<Result> = Generator<void, Result, void>;

/** The budget of one explanation: about 20 seconds of an interpreter. */
export const MOST_SLICES = 8000;

/** The result of `work`, or undefined if it pauses more than `slices` times. */
export function* withinSlices<Result>(slices: number, work: Sliced<Result>): Sliced<Result | undefined> {
  for (let used = 0; used <= slices; used++) {
    const step = work.next();
    if (step.done) return step.value;
    yield;
  }
  return undefined;
}
