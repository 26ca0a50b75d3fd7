import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import { percentOf, ratingSeries, resultsOfWeek, statisticsOf } from './statistics';

const catalogue = fakeCatalogue(30);
const fresh = fakePlayer(catalogue);
const matesInOne = catalogue.group('INT', 'M1');

test('with no attempts there is one point, and nothing to report', () => {
  const { themes, weakestPattern } = statisticsOf(fresh.progress);
  expect(ratingSeries(fresh, 40)).toEqual([{ at: 0, rating: 15_000 }]);
  expect(themes[4]).toEqual({ theme: 'M5P', tried: 0, solved: 0, accuracy: 0, medianMs: undefined });
  expect(weakestPattern).toBeUndefined();
});

test.each([
  [3, 4],
  [9, 10],
  [300, 10],
])('the series of %i rated puzzles has %i points, from the start to the present', (count, points) => {
  const player = afterPlaying(fresh, 'solved', catalogue.puzzles.slice(0, count));
  const ratings = ratingSeries(player, 10).map((point) => point.rating);

  expect(new Set(ratings).size).toBe(points);
  expect([ratings[0], ratings.at(-1)]).toEqual([15_000, player.progress.rating]);
});

test('accuracy counts first tries, and the median those of them that solved', () => {
  let player = afterPlaying(fresh, 'failed', [matesInOne[9]], { activeMs: 500 });
  [9_000, 100_000, 20_000, 3_000].forEach((activeMs, index) => {
    player = afterPlaying(player, 'solved', [matesInOne[index], matesInOne[9]], { activeMs });
  });
  expect(statisticsOf(player.progress).themes[0]).toEqual({
    theme: 'M1',
    tried: 5,
    solved: 4,
    accuracy: 0.8,
    medianMs: 14_500,
  });
});

test('a week runs from Monday to Sunday, and a result belongs to its end', () => {
  const ends = [
    new Date(2027, 0, 3, 23, 59),
    new Date(2027, 0, 4),
    new Date(2027, 0, 10, 23, 59),
    new Date(2027, 0, 11),
  ];
  const { results } = ends.reduce(
    (player, end) => afterPlaying(player, 'solved', [matesInOne[0]], { startedAt: end.getTime() - 10_000 }),
    fresh,
  );
  expect(resultsOfWeek(results, new Date(2027, 0, 8).getTime())).toEqual(results.slice(1, 3));
});

test('a share is 100% only when it is all, and 0% only when it is none', () => {
  expect([0, 1, 578, 866, 867].map((part) => percentOf(part, 867))).toEqual([0, 1, 67, 99, 100]);
});
