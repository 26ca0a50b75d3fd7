import { stakeFor } from './rating';
import { ratingChange } from './scoring';

test.each([
  [15_000, 1500, 100, 100],
  [15_000, 1900, 182, 18],
  [15_000, 1200, 30, 170],
  [15_364, 1536, 100, 100],
  [28_000, 1200, 0, 200],
  [4_000, 2800, 200, 0],
])('at %i tenths, difficulty %i stakes +%i and -%i', (rating, difficulty, gain, loss) => {
  expect(stakeFor(rating, difficulty)).toEqual({ gain, loss });
});

test('near the floor, the loss is what can still be lost', () => {
  expect(stakeFor(1_033, 100).loss).toBe(33);
  expect(ratingChange(stakeFor(1_000, 100), 'failed')).toEqual({ rated: true, ratingDelta: 0 });
});
