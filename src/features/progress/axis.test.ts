import { axisTicks } from './axis';

test.each([
  [
    [1400, 1536.4],
    [1400, 1450, 1500, 1550],
  ],
  [
    [1500, 1500],
    [1500, 1505],
  ],
  [
    [100, 2800],
    [0, 1000, 2000, 3000],
  ],
])('the axis for %j is %j', (ratings, ticks) => {
  expect(axisTicks(ratings)).toEqual(ticks);
});
