import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import type { AttemptResult } from './attempt';
import { countsOf, dueReviews, progressOn, statusOf } from './progress';

const DAY = 86_400_000;
const catalogue = fakeCatalogue(4);
const [first, second, third, even] = catalogue.group('INT', 'M1');
const fresh = fakePlayer(catalogue);

test.each<[AttemptResult[], string, number]>([
  [['abandoned'], 'unseen', 15_000],
  [['abandoned', 'solved'], 'solved', 15_100],
  [['solved', 'solved'], 'solved', 15_100],
  [['failed', 'abandoned'], 'failed', 14_900],
  [['failed', 'solved', 'solved'], 'failedThenSolved', 14_900],
  [['solved', 'failed'], 'failed', 15_100],
  [['solved', 'failed', 'solved'], 'failedThenSolved', 15_100],
])('%j leaves a puzzle %s and the rating at %i tenths', (results, status, rating) => {
  const { progress } = results.reduce((player, result) => afterPlaying(player, result, [even]), fresh);
  const failed = Number(status === 'failed');
  const solved = Number(/solved/i.test(status));

  expect(statusOf(progress, even)).toBe(status);
  expect(progress.rating).toBe(rating);
  expect(progress.mistakes).toHaveLength(failed);
  expect(countsOf(progress, 'INT', 'M1')).toEqual({ total: 4, solved, failed, unseen: 4 - solved - failed });
});

test('a result gives new progress and leaves the old as it was', () => {
  const before = afterPlaying(fresh, 'failed', [first]);
  const text = JSON.stringify(before);

  expect(afterPlaying(before, 'solved', [first, second]).progress).not.toBe(before.progress);
  expect(JSON.stringify(before)).toBe(text);
});

test('counts add up by level and over the catalogue', () => {
  const { progress } = afterPlaying(fresh, 'solved', [first, catalogue.group('HIGH', 'M2')[0]]);
  expect(countsOf(progress, 'HIGH')).toMatchObject({ total: 16, solved: 1 });
  expect(countsOf(progress)).toMatchObject({ total: 56, solved: 2 });
});

test('only a solve without a hint sets a best time', () => {
  let player = afterPlaying(fresh, 'failed', [first], { activeMs: 1_000 });
  player = afterPlaying(player, 'solved', [first], { activeMs: 2_000, hinted: true });
  expect(progressOn(player.progress, first)?.bestMs).toBeUndefined();

  for (const activeMs of [40_000, 25_000, 30_000])
    player = afterPlaying(player, 'solved', [first], { activeMs });
  player = afterPlaying(player, 'failed', [first], { activeMs: 1_000 });
  expect(progressOn(player.progress, first)?.bestMs).toBe(25_000);
});

test('Mistakes lists the newest failure first, even if the clock was set back', () => {
  const earlier = afterPlaying(fresh, 'failed', [first, second, third], { startedAt: DAY });
  const { progress } = afterPlaying(earlier, 'failed', [second]);
  expect(progress.mistakes.map((mistake) => mistake.puzzle)).toEqual([second, third, first]);
});

describe('Review', () => {
  const mended = afterPlaying(afterPlaying(fresh, 'failed', [first]), 'solved', [first, second]);
  const dueAt = (player: typeof fresh) =>
    dueReviews(player.progress, Infinity).map((entry) => entry.review?.dueAt);

  test('brings a mended mistake back after 1, 3, 7 and 21 days, and then no more', () => {
    let player = mended;
    for (const day of [1, 4, 11, 32]) {
      expect(dueReviews(player.progress, day * DAY - 1)).toEqual([]);
      expect(dueReviews(player.progress, day * DAY)).toMatchObject([{ puzzle: first }]);
      player = afterPlaying(player, 'solved', [first], { startedAt: day * DAY });
    }
    expect(dueAt(player)).toEqual([]);
  });

  test('is not advanced by an early or a hinted solve', () => {
    expect(dueAt(afterPlaying(mended, 'solved', [first], { startedAt: DAY / 2 }))).toEqual([DAY]);
    expect(dueAt(afterPlaying(mended, 'solved', [first], { startedAt: DAY, hinted: true }))).toEqual([
      2 * DAY,
    ]);
  });

  test('sends a failure back to Mistakes, and starts over from there', () => {
    const passed = afterPlaying(mended, 'solved', [first], { startedAt: DAY });
    const failed = afterPlaying(passed, 'failed', [first], { startedAt: 4 * DAY });
    expect(dueAt(failed)).toEqual([]);
    expect(dueAt(afterPlaying(failed, 'solved', [first], { startedAt: 5 * DAY }))).toEqual([6 * DAY]);
  });
});
