import { millisecondsInDay } from 'date-fns/constants';

import type { Catalogue } from '../src/catalogue/catalogue';
import { type Level, LEVELS, type Puzzle, type Theme, themesAt } from '../src/catalogue/puzzle';
import type { Tag } from '../src/chess/patterns/tags';
import type { Attempt, ResultKind } from '../src/training/attempt';
import { type SavedPlayer, withoutHistory } from '../src/training/player';
import { newProfile, type Profile } from '../src/training/profile';
import { stakeFor } from '../src/training/rating';
import { ratingChange } from '../src/training/scoring';
import { testOf } from '../src/training/testBuilder';
import { mapOf } from '../src/training/practiceSource';
import type { RunPlan } from '../src/training/runPlan';
import { randomId, seededRandom } from '../test/fakes/seeded';
import { demoAttempt } from './demoAttempt';
import { eveningMoments, playingDays } from './demoCalendar';
import { type Habits, withHabits } from './demoHabits';

export interface HistoryOptions extends Habits {
  readonly name: string;
  /** Exactly this many are stored, repeats and abandoned ones included. Habits add their own. */
  readonly attempts: number;
  /** How many are listed in Mistakes at the end: at most `attempts`, and a quarter of the catalogue. */
  readonly mistakes?: number;
  /** The share of first tries that failed and were solved later, as far as the repeats reach. */
  readonly solvedLater?: number;
  /** Failures gather on puzzles with this pattern. */
  readonly weakAt?: Tag;
  /** Easier puzzles are passed over. */
  readonly easiest?: number;
  /** Tests of ten new puzzles, as many of them as the first tries can fill. */
  readonly finishedTests?: number;
  readonly openTest?: boolean;
  readonly referenceElo?: number;
  /** The avatar, from 0 to 4, and the seed: each profile of one storage needs its own. */
  readonly slot?: number;
  /** The history spans this many days up to `now`. */
  readonly days?: number;
  /** Puts it in sittings on scattered days, with this many in a row up to yesterday. Otherwise it is evenly spread. */
  readonly streak?: number;
  readonly now?: number;
}

interface PlannedTry {
  readonly puzzle: Puzzle;
  readonly result: ResultKind;
  /** First tries stand at whole numbers, and repeats between them. */
  readonly position: number;
}

const TEST_SIZE = 10;
const ANSWERS_IN_OPEN_TEST = 3;
const SHARE_OF_FIRST_TRIES = 0.85;
const SHARE_SOLVED_LATER = 0.06;
const PUZZLES_BEFORE_A_CORRECTION = 12;
const SHARE_OF_REPEATS_ABANDONED = 0.15;
/** For each failure on other puzzles. */
const FAILURES_WHEN_WEAK = 4;
/** For each puzzle of a theme, the player does this many mates in 1. */
const RARITY: Record<Theme, number> = { M1: 1, M2: 1.8, M3: 3.2, M4: 9, M5P: 30 };

/** Up each map, one level after another. */
function playingOrder(catalogue: Catalogue, firstLevel: Level, easiest: number): Puzzle[] {
  return [...new Set([firstLevel, ...LEVELS])].flatMap((level) =>
    themesAt(level)
      .flatMap((theme) =>
        catalogue
          .group(level, theme)
          .filter(({ difficulty }) => difficulty >= easiest)
          .map((puzzle, index) => ({ puzzle, turn: (index + 1) * RARITY[theme] })),
      )
      .sort((first, second) => first.turn - second.turn)
      .map(({ puzzle }) => puzzle),
  );
}

function planTries(
  puzzles: readonly Puzzle[],
  mistakes: number,
  { attempts, weakAt, solvedLater: share = SHARE_SOLVED_LATER }: HistoryOptions,
  random: () => number,
): PlannedTry[] {
  const repeats = attempts - puzzles.length;
  const solvedLater = Math.min(repeats, Math.round(puzzles.length * share));
  const firstTries = puzzles
    .map((puzzle, position) => ({
      position,
      luck: random() / (weakAt && puzzle.tags?.includes(weakAt) ? FAILURES_WHEN_WEAK : 1),
    }))
    .sort((first, second) => first.luck - second.luck)
    .map(({ position }, drawn): PlannedTry => ({
      puzzle: puzzles[position],
      result: drawn < mistakes + solvedLater ? 'failed' : 'solved',
      position,
    }));
  const endingSolved = firstTries.slice(mistakes);
  const laterTries = Array.from({ length: repeats }, (_, index): PlannedTry => {
    const abandoned =
      endingSolved.length === 0 || (index >= solvedLater && random() < SHARE_OF_REPEATS_ABANDONED);
    const pool = abandoned ? firstTries : endingSolved;
    const { puzzle, position } = pool[index % pool.length];
    const reach = Math.min(
      puzzles.length - position,
      index < solvedLater ? PUZZLES_BEFORE_A_CORRECTION : Infinity,
    );
    const delay = Math.floor(random() * reach) + 0.5;
    return { puzzle, result: abandoned ? 'abandoned' : 'solved', position: position + delay };
  });
  return [...firstTries, ...laterTries].sort((first, second) => first.position - second.position);
}

function attemptsOf(
  tries: readonly PlannedTry[],
  moments: readonly number[],
  profile: Profile,
  random: () => number,
): Attempt[] {
  let rating = profile.startRating;
  return tries.map(({ puzzle, result, position }, index) => {
    const change = ratingChange(
      Number.isInteger(position) ? stakeFor(rating, puzzle.difficulty) : undefined,
      result,
    );
    rating += change.ratingDelta;
    return { ...demoAttempt({ problem: puzzle, result, startedAt: moments[index] }, random), ...change };
  });
}

/** Where each test begins among the first tries. An open test reaches past their end. */
function testStarts(firstTries: number, { finishedTests = 0, openTest = false }: HistoryOptions): number[] {
  const room = Math.max(0, firstTries - (openTest ? ANSWERS_IN_OPEN_TEST : 0));
  const count = Math.min(finishedTests, Math.floor(room / TEST_SIZE));
  const finished = Array.from(
    { length: count },
    (_, index) => Math.floor((room * (index + 1)) / count) - TEST_SIZE,
  );
  return openTest ? [...finished, room] : finished;
}

/** A profile whose history obeys the rules. The same options and catalogue always give the same one. */
export function generateHistory(catalogue: Catalogue, options: HistoryOptions): SavedPlayer {
  const { name, referenceElo = 1400, slot = 0, days = 30, easiest = 0, streak, now = Date.now() } = options;
  // Negative, to stay clear of the ids that the fake services hand out.
  const random = seededRandom(-1 - slot);
  const profile = newProfile(
    { id: randomId(random), name, referenceElo },
    [],
    now - days * millisecondsInDay,
  );
  const order = playingOrder(catalogue, profile.level, easiest);
  const mistakes = Math.min(options.mistakes ?? 0, options.attempts, Math.floor(order.length / 4));
  const firstTries = Math.max(
    mistakes,
    Math.ceil(Math.min(options.attempts, order.length) * SHARE_OF_FIRST_TRIES),
  );
  const tries = planTries(order.slice(0, firstTries), mistakes, options, random);
  const calendar = playingDays(days, streak ?? days, now, random);
  const interval = (now - profile.createdAt) / (tries.length + 1);
  const moments =
    streak === undefined
      ? tries.map((_, index) => Math.round(profile.createdAt + (index + 1) * interval))
      : eveningMoments(tries.length, calendar, streak, random);
  const attempts = attemptsOf(tries, moments, profile, random);

  const rated = attempts.filter((attempt) => attempt.rated);
  const plans = testStarts(firstTries, options).map((start): RunPlan => ({
    id: randomId(random),
    ...testOf('new', order.slice(start, start + TEST_SIZE)),
    createdAt: rated[start]?.startedAt ?? now,
  }));
  const testIds = new Map(plans.flatMap((plan) => plan.puzzleIds.map((id) => [id, plan.id] as const)));
  const upcoming = order[firstTries + (options.openTest ? TEST_SIZE : 0)];
  const player = {
    ...withoutHistory({ ...profile, avatar: slot, level: upcoming?.level ?? profile.level }),
    bookmarks:
      upcoming && firstTries > 0
        ? [{ source: mapOf(upcoming), level: upcoming.level, puzzleId: upcoming.id, results: 0 }]
        : [],
    attempts: attempts.map((attempt) =>
      attempt.rated ? { ...attempt, runId: testIds.get(attempt.puzzleId) } : attempt,
    ),
    runEvents: plans,
  };
  return withHabits(player, options, { catalogue, days: calendar, now, random });
}
