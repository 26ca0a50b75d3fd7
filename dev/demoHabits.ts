import { millisecondsInHour } from 'date-fns/constants';

import type { Catalogue } from '../src/catalogue/catalogue';
import { loadExercises } from '../src/catalogue/exercises';
import type { Problem } from '../src/catalogue/puzzle';
import { exerciseOf, type LessonId, stepsOf } from '../src/features/learn/course/course';
import { problemOfQuestion } from '../src/features/learn/course/lesson';
import { starsFor } from '../src/features/learn/standing';
import { ladderOf } from '../src/features/sprint/ladder';
import { MISSES_TO_END, planSprint } from '../src/features/sprint/sprints';
import { type Attempt, hasResult } from '../src/training/attempt';
import { type Day, dayOf } from '../src/training/days';
import { foldResults } from '../src/training/foldResults';
import { restorePlayer, type SavedPlayer } from '../src/training/player';
import { dueReviews, emptyProgress, statusOf } from '../src/training/progress';
import { nextRoundOf } from '../src/training/rounds';
import type { RunRequest } from '../src/training/runPlan';
import { finishedTests } from '../src/training/tests';
import { randomId } from '../test/fakes/seeded';
import { demoAttempt } from './demoAttempt';

/** What a player does beside new puzzles. None of it changes the rating or the list of mistakes. */
export interface Habits {
  /** This many are starred, and have been trained in three rounds. */
  readonly saved?: number;
  /** The first test has been taken twice more. */
  readonly repeatsTest?: boolean;
  /** Finished in this order. */
  readonly lessons?: readonly LessonId[];
  /** The scores of timed sprints, one on each of the last days played. */
  readonly sprints?: readonly number[];
  /** Reviews were done when due, until this many days ago. */
  readonly reviewsUntil?: number;
}

interface Circumstances {
  readonly catalogue: Catalogue;
  /** Those on which the player trained, oldest first. */
  readonly days: readonly Day[];
  readonly now: number;
  readonly random: () => number;
}

/** Each is quicker than the last, and has fewer slips. */
const ROUNDS = [
  { daysAgo: 9, slips: 3, slowness: 1.4 },
  { daysAgo: 6, slips: 1, slowness: 0.8 },
  { daysAgo: 4, slips: 0, slowness: 0.45 },
];
const HOURS = { reviews: 8, lessons: 12, saved: 15, test: 16, sprint: 17 };
const SHARE_OF_TASKS_MISSED = 0.15;

function sitting(
  problems: readonly Problem[],
  { from, slowness, fails }: { from: number; slowness: number; fails: (index: number) => boolean },
  random: () => number,
): Attempt[] {
  let startedAt = from;
  return problems.map((problem, index) => {
    const attempt = demoAttempt(
      { problem, result: fails(index) ? 'failed' : 'solved', startedAt, slowness },
      random,
    );
    startedAt = attempt.endedAt;
    return attempt;
  });
}

function withAttempts(player: SavedPlayer, attempts: readonly Attempt[]): SavedPlayer {
  return {
    ...player,
    attempts: [...player.attempts, ...attempts].sort((one, other) => one.startedAt - other.startedAt),
  };
}

function withRun(
  player: SavedPlayer,
  request: RunRequest,
  answers: readonly Attempt[],
  id: string,
): SavedPlayer {
  const dateOf = (event: SavedPlayer['runEvents'][number]): number =>
    'id' in event ? event.createdAt : Number.MAX_VALUE;
  const runEvents = [...player.runEvents, { ...request, id, createdAt: answers[0].startedAt }];
  return withAttempts(
    { ...player, runEvents: runEvents.sort((one, other) => dateOf(one) - dateOf(other)) },
    answers.map((answer) => ({ ...answer, runId: id })),
  );
}

function withRounds(
  start: SavedPlayer,
  request: RunRequest<'saved' | 'test'>,
  rounds: typeof ROUNDS,
  { catalogue, now, random }: Circumstances,
): SavedPlayer {
  const { progress } = restorePlayer(start, catalogue);
  const puzzles = request.puzzleIds.flatMap((id) => catalogue.find(id) ?? []);
  return rounds.reduce((player, { daysAgo, slips, slowness }) => {
    const from = dayOf(now, -daysAgo) + HOURS[request.kind] * millisecondsInHour;
    const fails = (index: number): boolean =>
      index < slips || statusOf(progress, puzzles[index]) === 'failed';
    return withRun(player, request, sitting(puzzles, { from, slowness, fails }, random), randomId(random));
  }, start);
}

function withSaved(player: SavedPlayer, count: number, circumstances: Circumstances): SavedPlayer {
  const before = dayOf(circumstances.now, -ROUNDS[0].daysAgo);
  const saved = restorePlayer(player, circumstances.catalogue)
    .progress.rated.flatMap(({ puzzle, solved, at }) =>
      solved && at < before && puzzle?.tags ? [puzzle.id] : [],
    )
    .slice(-count)
    .reverse();
  return withRounds({ ...player, saved }, { kind: 'saved', puzzleIds: saved }, ROUNDS, circumstances);
}

function withTestRepeated(player: SavedPlayer, circumstances: Circumstances): SavedPlayer {
  const first = finishedTests(restorePlayer(player, circumstances.catalogue).runs).at(-1);
  return first
    ? withRounds(player, nextRoundOf(first, circumstances.random), ROUNDS.slice(1), circumstances)
    : player;
}

function withLessons(
  player: SavedPlayer,
  ids: readonly LessonId[],
  { days, random }: Circumstances,
): SavedPlayer {
  const sittings = ids.map((id, index) => {
    const tasks = stepsOf(id).flatMap((step, at): Problem[] => {
      if (step.kind === 'question') return [problemOfQuestion(id, at, step)];
      return step.kind === 'exercise' ? [exerciseOf(step.exercise)] : [];
    });
    const day = days[Math.floor((index * days.length) / ids.length)];
    const from = day + (HOURS.lessons + index / ids.length) * millisecondsInHour;
    return sitting(tasks, { from, slowness: 0.6, fails: () => random() < SHARE_OF_TASKS_MISSED }, random);
  });
  const stars = sittings.map((tasks) => starsFor(tasks.filter(({ result }) => result === 'failed').length));
  const lessons = Object.fromEntries(ids.map((id, index) => [id, stars[index]]));
  return withAttempts({ ...player, lessons }, sittings.flat());
}

function withSprints(
  start: SavedPlayer,
  scores: readonly number[],
  { days, random }: Circumstances,
): SavedPlayer {
  return days.slice(-scores.length).reduce((player, day, turn) => {
    const length = scores[turn] + MISSES_TO_END;
    const ladder = ladderOf(loadExercises().all, player.attempts, random).slice(0, length);
    const misses = [Math.floor(length / 2), length - 2, length - 1];
    const from = day + HOURS.sprint * millisecondsInHour;
    const answers = sitting(
      ladder,
      { from, slowness: 0.25, fails: (index) => misses.includes(index) },
      random,
    );
    return withRun(player, planSprint('timed'), answers, randomId(random));
  }, start);
}

function withReviews(
  player: SavedPlayer,
  until: Day,
  { catalogue, days, random }: Circumstances,
): SavedPlayer {
  let progress = emptyProgress(catalogue, player.profile.startRating);
  let folded = 0;
  const reviews = days
    .filter((day) => day <= until)
    .flatMap((day) => {
      const earlier = player.attempts.filter((attempt) => hasResult(attempt) && attempt.startedAt < day);
      progress = foldResults(progress, earlier.slice(folded));
      folded = earlier.length;
      const due = dueReviews(progress, day).map(({ puzzle }) => puzzle);
      const from = day + HOURS.reviews * millisecondsInHour;
      const solves = sitting(due, { from, slowness: 0.6, fails: () => false }, random);
      progress = foldResults(progress, solves);
      return solves;
    });
  return withAttempts(player, reviews);
}

export function withHabits(start: SavedPlayer, habits: Habits, circumstances: Circumstances): SavedPlayer {
  const { saved, repeatsTest, lessons, sprints, reviewsUntil } = habits;
  let player = start;
  if (saved) player = withSaved(player, saved, circumstances);
  if (repeatsTest) player = withTestRepeated(player, circumstances);
  if (lessons) player = withLessons(player, lessons, circumstances);
  if (sprints) player = withSprints(player, sprints, circumstances);
  if (reviewsUntil) player = withReviews(player, dayOf(circumstances.now, -reviewsUntil), circumstances);
  return player;
}
