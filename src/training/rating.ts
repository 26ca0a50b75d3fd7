/** Rating points in whole tenths, so that sums are exact: 15364 is shown as 1536.4. */
export type Tenths = number;

/** Both amounts are zero or more. */
export interface Stake {
  readonly gain: Tenths;
  readonly loss: Tenths;
}

export const toTenths = (points: number): Tenths => Math.round(points * 10);
export const toPoints = (tenths: Tenths): number => tenths / 10;

const K_FACTOR = 20;
export const LARGEST_STAKE: Tenths = toTenths(K_FACTOR);
export const RATING_FLOOR: Tenths = toTenths(100);

export function chanceOfSolving(rating: Tenths, difficulty: number): number {
  return 1 / (1 + 10 ** ((difficulty - toPoints(rating)) / 400));
}

/** Near the floor, the loss is what can still be lost. */
export function stakeFor(rating: Tenths, difficulty: number): Stake {
  const expected = chanceOfSolving(rating, difficulty);
  return {
    gain: toTenths(K_FACTOR * (1 - expected)),
    loss: Math.min(toTenths(K_FACTOR * expected), rating - RATING_FLOOR),
  };
}
