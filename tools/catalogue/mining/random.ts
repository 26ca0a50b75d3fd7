import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { sumSimple } from 'simple-statistics';

/** Gives a number from 0 up to 1. */
export type Random = () => number;

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat32(generator);
}

/** An index, drawn in proportion to its weight; -1 when every weight is 0. */
export function drawIndex(random: Random, weights: number[]): number {
  let rest = random() * sumSimple(weights);
  return weights.findIndex((weight) => (rest -= weight) < 0);
}
