import type { MateSearch } from '../mateSearch';
import type { Position } from '../position';

/** Work that pauses every few milliseconds: call `next` until it is done, or just stop calling. */
export type Sliced<Result> = Generator<void, Result, void>;

/** The budget of one explanation: about 20 seconds on an interpreter. */
export const MOST_NODES = 1_000_000;
/** About 2 ms on an interpreter. A slice holds less than twice as many. */
const STEP_NODES = 120;

/** Counts work in positions searched, not in time, so that every device gives the same explanation. */
export class Budget {
  spent = 0;
  private sliceStart = 0;
  private limit = Infinity;

  /** The result of `work`, or undefined if it needs more than `nodes`. */
  *within<Result>(nodes: number, work: Sliced<Result>): Sliced<Result | undefined> {
    const outerLimit = this.limit;
    const limit = Math.min(outerLimit, this.spent + nodes);
    this.limit = limit;
    let progress = work.next();
    for (; !progress.done && this.spent < limit; progress = work.next()) {
      this.sliceStart = this.spent;
      yield;
    }
    this.limit = outerLimit;
    return progress.done ? progress.value : undefined;
  }

  /** The answer to a question, or undefined if it is too big for one step. For use inside `within`. */
  *step(search: MateSearch, position: Position, question: () => boolean): Sliced<boolean | undefined> {
    if (this.spent >= Math.min(this.limit, this.sliceStart + STEP_NODES)) yield;
    const nodesBefore = search.nodes;
    const answer = search.within(Math.min(STEP_NODES, this.limit - this.spent), position, question);
    this.spent += search.nodes - nodesBefore + 1;
    return answer;
  }
}
