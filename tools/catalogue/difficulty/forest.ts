import type { Row } from './features/measures';

/** Leaves hold whole numbers: their value times this. */
export const LEAF_SCALE = 1000;

/** Boosted trees, node by node, in a form that packs small. */
export interface ForestRecord {
  readonly base: number;
  readonly roots: readonly number[];
  /** The column that a split asks about. */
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

  constructor({ base, roots, columns, values, jumps }: ForestRecord) {
    this.base = base;
    this.roots = Int32Array.from(roots);
    this.nodes = new Int32Array(2 * values.length);
    values.forEach((value, node) => {
      this.nodes[2 * node] = (jumps[node] << 16) | columns[node];
      this.nodes[2 * node + 1] = value;
    });
  }

  predict(row: Row): number {
    const { nodes, roots } = this;
    let sum = 0;
    for (let tree = 0; tree < roots.length; tree++) {
      let index = 2 * roots[tree];
      for (let split = nodes[index]; split >> 16 !== 0; split = nodes[index]) {
        // The sign bit picks the child: a branch here would be mispredicted half the time.
        index += 2 * ((split >> 16) + 1 + ((row[split & 0xffff] - nodes[index + 1]) >> 31));
      }
      sum += nodes[index + 1];
    }
    return this.base + sum / LEAF_SCALE;
  }
}
