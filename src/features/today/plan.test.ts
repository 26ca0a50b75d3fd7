import { afterPlaying, fakePlayer } from '../../../test/fakes/fakePlayer';
import { seededRandom } from '../../../test/fakes/seeded';
import { loadBundledCatalogue } from '../../catalogue/bundled';
import { findProblem } from '../../catalogue/findProblem';
import { isPuzzle, LEVELS, mateLength, menIn, type Puzzle, solverOf } from '../../catalogue/puzzle';
import type { Attempt } from '../../training/attempt';
import { dayOf } from '../../training/days';
import { type Player, restorePlayer, withoutHistory } from '../../training/player';
import { statusOf } from '../../training/progress';
import { withAnswer, withRunEvent } from '../../training/runs';
import { FIRST_STEPS } from '../learn/firstSteps';
import { planTheDay, runOfTheDay } from './plan';
import { outlineOf } from './puzzleDay';
import { puzzleOfTheDay } from './puzzleOfTheDay';

const catalogue = loadBundledCatalogue();
const MONDAY = new Date(2027, 0, 4).getTime();
const fresh = fakePlayer(catalogue);
const planned = (player: Player, seed = 1) =>
  planTheDay(player, MONDAY, seededRandom(seed)).puzzleIds.map((id) => findProblem(catalogue, id) as Puzzle);
const sized = (player: Player, todaySize: 5 | 10 | 20) => ({
  ...player,
  settings: { ...player.settings, todaySize },
});

test.each(LEVELS)(
  'the puzzle of the day at %s grows harder through each week, and is new for a year',
  (level) => {
    const year = Array.from({ length: 364 }, (_, day) =>
      puzzleOfTheDay(catalogue, level, dayOf(MONDAY, day))!,
    );
    expect(
      year.filter((puzzle, day) => day % 7 > 0 && puzzle.difficulty <= year[day - 1].difficulty),
    ).toEqual([]);
    expect(new Set(year.map((puzzle) => puzzle.level))).toEqual(new Set([level]));
    expect(new Set(year).size).toBe(364);
  },
);

test.each([
  [5, 2, 1],
  [10, 5, 2],
  [20, 10, 2],
] as const)(
  'a day of %i has %i reviews, %i mistakes, new puzzles and the puzzle of the day',
  (size, reviews, mistakes) => {
    const hard = catalogue.group('HIGH', 'M2').slice(-16);
    const player = sized(
      afterPlaying(afterPlaying(fresh, 'failed', hard), 'solved', hard.slice(0, 12)),
      size,
    );
    const puzzles = planned(player);
    const unseen = size - reviews - mistakes;

    expect(puzzles.map((puzzle) => statusOf(player.progress, puzzle))).toEqual([
      ...Array(reviews).fill('failedThenSolved'),
      ...Array(mistakes).fill('failed'),
      ...Array(unseen).fill('unseen'),
    ]);
    expect(outlineOf(player, MONDAY).fresh).toBe(unseen);
    expect(new Set(puzzles).size).toBe(size);
    expect(puzzles.at(-1)).toBe(planned(fakePlayer(catalogue, 1250), 2).at(-1));
    for (const { difficulty } of puzzles.slice(-unseen, -1))
      expect(Math.abs(difficulty - 1500)).toBeLessThan(50);
  },
);

test('a puzzle of the day that has been played is not counted as new', () => {
  const player = afterPlaying(fresh, 'solved', [puzzleOfTheDay(catalogue, 'INT', MONDAY)!]);
  const unseen = planned(player).filter((puzzle) => statusOf(player.progress, puzzle) === 'unseen');
  expect([unseen.length, outlineOf(player, MONDAY).fresh]).toEqual([9, 9]);
});

test('one of the new puzzles has the weak pattern', () => {
  const even = catalogue.puzzles.filter(({ difficulty }) => Math.abs(difficulty - 1500) < 300);
  const ladders = even.filter(({ tags }) => tags?.includes('ladderMate')).slice(0, 25);
  const plain = even.filter(({ tags }) => !tags);
  const player = ladders.reduce(
    (before, puzzle, index) =>
      afterPlaying(afterPlaying(before, 'failed', [puzzle]), 'solved', [plain[index * 20]]),
    fresh,
  );
  for (const seed of [1, 2, 3]) {
    const unseen = planned(player, seed).filter((puzzle) => statusOf(player.progress, puzzle) === 'unseen');
    expect(unseen.some(({ tags }) => tags?.includes('ladderMate'))).toBe(true);
  }
});

test('with the level solved, repeats fill the day', () => {
  const [solve] = afterPlaying(fresh, 'solved', catalogue.puzzles.slice(0, 1)).results;
  const attempts = catalogue.puzzles
    .filter(({ level }) => level === 'INT')
    .map(({ id }) => ({ ...solve, puzzleId: id, ratingDelta: 0 }));
  const player = restorePlayer({ ...withoutHistory(fresh.profile), attempts }, catalogue);
  expect([new Set(planned(player)).size, outlineOf(player, MONDAY).fresh]).toEqual([10, 0]);
});

test('each date keeps its own plan, whichever way the clock has moved', () => {
  const runs = [0, 40, -1].reduce((before, days) => {
    const plan = planTheDay(fresh, dayOf(MONDAY, days), seededRandom(1));
    return withRunEvent(before, { ...plan, id: `${days}`, createdAt: 0 }, catalogue);
  }, fresh.runs);
  const found = [-1, 0, 1].map((days) => runOfTheDay({ ...fresh, runs }, dayOf(MONDAY, days))?.plan.id);
  expect(found).toEqual(['-1', '0', undefined]);
});

test('a beginner gets each lesson in turn, with exercises that climb, and then puzzles', () => {
  const after = (lessons: number): Player => ({
    ...sized(fakePlayer(catalogue, 700), 20),
    lessons: Object.fromEntries(FIRST_STEPS.slice(0, lessons).map((id) => [id, 1])),
  });
  const days = FIRST_STEPS.map((_, lessons) => planned(after(lessons)));

  expect(
    FIRST_STEPS.map((_, lessons) => planTheDay(after(lessons), MONDAY, seededRandom(1)).lessonId),
  ).toEqual(FIRST_STEPS);
  expect(days.filter((day) => new Set(day).size < 20 || day.some(isPuzzle))).toEqual([]);
  expect(
    days[0].filter((each) => mateLength(each) > 1 || solverOf(each) === 'black' || menIn(each) > 12),
  ).toEqual([]);
  const tagsBeforePawns = days
    .slice(0, FIRST_STEPS.indexOf('withPawn'))
    .flatMap((day) => day.flatMap(({ tags = [] }) => tags));
  expect(tagsBeforePawns.filter((tag) => /^(promotion|pin|discoveredCheck|doubleCheck)$/.test(tag))).toEqual(
    [],
  );
  expect(days.at(-1)![0].difficulty).toBeGreaterThan(days[0].at(-1)!.difficulty + 300);
  expect(planned(after(FIRST_STEPS.length)).every(isPuzzle)).toBe(true);
});

test('two of the exercises that a beginner missed come back the next time, and none that was solved', () => {
  const beginner = fakePlayer(catalogue, 700);
  const plan = { ...planTheDay(beginner, dayOf(MONDAY, -1), seededRandom(1)), id: 'sunday', createdAt: 0 };
  const results = plan.puzzleIds.map(
    (puzzleId, turn) => ({ puzzleId, runId: plan.id, result: turn < 7 ? 'solved' : 'failed' }) as Attempt,
  );
  const runs = results.reduce(withAnswer, withRunEvent([], plan, catalogue));
  const monday = planned({ ...beginner, results, runs }).map(({ id }) => id);

  expect(new Set(monday).size).toBe(10);
  expect(monday.filter((id) => plan.puzzleIds.includes(id))).toEqual(plan.puzzleIds.slice(7, 9));
});
