/** Work that pauses every few milliseconds: call `next` until it is done, or just stop calling. */
export type Sliced<Result> = Generator<void, Result, void>;

/** About 2 ms on an interpreter. */
export const SLICE_WORK = 120;

/**
 * Counts work, not time, so that every device gives the same reply.
 * The unit is what the mate search takes for one position.
 */
export class Budget {
  spent = 0;
  private sliceEnd = SLICE_WORK;

  /** True once for each slice of work: the caller should then pause. */
  endsSlice(): boolean {
    if (this.spent < this.sliceEnd) return false;
    this.sliceEnd = this.spent + SLICE_WORK;
    return true;
  }

  /** The result of a task, or undefined if it pauses with `work` or more spent on it. */
  *within<Result>(work: number, task: Sliced<Result>): Sliced<Result | undefined> {
    const limit = this.spent + work;
    for (;;) {
      const progress = task.next();
      if (progress.done) return progress.value;
      yield;
      if (this.spent >= limit) return undefined;
    }
  }
}
