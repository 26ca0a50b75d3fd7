import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import type { ResultKind } from './attempt';
import { bestMsOn, countsOf, dueReviews, statusOf } from './progress';

const DAY = 86_400_000;
const catalogue = fakeCatalogue(4);
const [first, second, third, even] = catalogue.group('INT', 'M1');
const fresh = fakePlayer(catalogue);

test.each<[ResultKind[], string, number]>([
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
  expect(bestMsOn(player.progress, first)).toBeUndefined();

  for (const activeMs of [40_000, 25_000, 30_000])
    player = afterPlaying(player, 'solved', [first], { activeMs });
  player = afterPlaying(player, 'failed', [first], { activeMs: 1_000 });
  expect(bestMsOn(player.progress, first)).toBe(25_000);
});

test('Mistakes lists the newest failure first, even if the clock was set back', () => {
  const earlier = afterPlaying(fresh, 'failed', [first, second, third], { startedAt: DAY });
  const { progress } = afterPlaying(earlier, 'failed', [second]);
  expect(progress.mistakes.map((mistake) => mistake.puzzle)).toEqual([second, third, first]);
});

describe('Review', () => {
  // March 2026, in which the clocks change.
  const at = (day: number, hour = 0) => new Date(2026, 2, 2 + day, hour).getTime();
  const solved = (player: typeof fresh, startedAt: number, hinted = false) =>
    afterPlaying(player, 'solved', [first], { startedAt, hinted });
  const failed = afterPlaying(fresh, 'failed', [first]);
  const mended = solved(afterPlaying(failed, 'solved', [second]), at(0, 20));
  /** The first day after the last result on which anything is due, if there is one. */
  const dueAt = ({ progress, results }: typeof fresh) =>
    Array.from({ length: 99 }, (_, day) => at(day))
      .filter((day) => day > results.at(-1)!.endedAt && dueReviews(progress, day).length > 0)
      .slice(0, 1);

  test('brings a mended mistake back after 1, 3, 7 and 21 calendar days, and then no more', () => {
    let player = mended;
    for (const day of [1, 4, 11, 32]) {
      expect(dueReviews(player.progress, at(day) - 1)).toEqual([]);
      expect(dueReviews(player.progress, at(day))).toMatchObject([{ puzzle: first }]);
      player = solved(player, at(day, 19));
    }
    expect(dueAt(player)).toEqual([]);
  });

  test('dates a result by its end', () => {
    expect(dueAt(solved(failed, at(1) - 1_000))).toEqual([at(2)]);
  });

  test('is not hidden by a solve dated in the future', () => {
    const ahead = solved(failed, at(900));
    expect(dueReviews(ahead.progress, at(1))).toHaveLength(1);
    expect(dueAt(solved(ahead, at(1)))).toEqual([at(4)]);
  });

  test('is not advanced by an early or a hinted solve', () => {
    expect(dueAt(solved(mended, at(0, 23)))).toEqual([at(1)]);
    expect(dueAt(solved(mended, at(1), true))).toEqual([at(2)]);
  });

  test('sends a failure back to Mistakes, and starts over from there', () => {
    const again = afterPlaying(solved(mended, at(1)), 'failed', [first], { startedAt: at(4) });
    expect(dueAt(again)).toEqual([]);
    expect(dueAt(solved(again, at(5)))).toEqual([at(6)]);
  });
});
