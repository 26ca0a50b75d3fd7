import type { Row } from './features/measures';

/** Leaves hold whole numbers: their value times this. */
export const LEAF_SCALE = 1000;

/** Boosted trees, node by node, in a form that packs small. */
export interface ForestRecord {
  readonly base: number;
  readonly roots: readonly number[];
  /** The column that a split asks about. 0 at a leaf. */
  readonly columns: readonly number[];
  /** A split's threshold, or a leaf's scaled value. */
  readonly values: readonly number[];
  /** How many nodes ahead the child for values below the threshold is; the other follows it. 0 at a leaf. */
  readonly jumps: readonly number[];
}

export class Forest {
  private readonly base: number;
  private readonly roots: Int32Array;
  /** Two numbers a node, `jump << 16 | column` and the value, so that a step reads one cache line. */
  private readonly nodes: Int32Array;
  /** The node reached in each tree that is still being walked. */
  private readonly reached: Int32Array;

  constructor({ base, roots, columns, values, jumps }: ForestRecord) {
    this.base = base;
    this.roots = Int32Array.from(roots);
    this.reached = new Int32Array(roots.length);
    this.nodes = new Int32Array(2 * values.length);
    values.forEach((value, node) => {
      this.nodes[2 * node] = (jumps[node] << 16) | columns[node];
      this.nodes[2 * node + 1] = value;
    });
  }

  /** Walks all the trees a level at a time and without branches, so that the processor overlaps their steps. */
  predict(row: Row): number {
    const { nodes, reached } = this;
    reached.set(this.roots);
    let sum = 0;
    for (let walking = reached.length, kept = 0; walking > 0; walking = kept, kept = 0) {
      for (let tree = 0; tree < walking; tree++) {
        const node = reached[tree];
        const split = nodes[2 * node];
        const value = nodes[2 * node + 1];
        const isSplit = (0 - split) >>> 31;
        const isBelow = (row[split & 0xffff] - value) >>> 31;
        sum += value & (isSplit - 1);
        reached[kept] = node + (split >> 16) + 1 - isBelow;
        kept += isSplit;
      }
    }
    return this.base + sum / LEAF_SCALE;
  }
}
