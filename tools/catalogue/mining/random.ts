import { sumSimple } from 'simple-statistics';

/** Gives a number from 0 up to 1. */
export type Random = () => number;

/** An index, drawn in proportion to its weight; -1 when every weight is 0. */
export function drawIndex(random: Random, weights: number[]): number {
  let rest = random() * sumSimple(weights);
  return weights.findIndex((weight) => (rest -= weight) < 0);
}
