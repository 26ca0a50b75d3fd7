import type { Catalogue } from '../catalogue/catalogue';
import type { Puzzle, Theme } from '../catalogue/puzzle';
import type { Attempt } from './attempt';
import type { Tenths } from './rating';

export const TEST_SOURCES = ['mistakes', 'new'] as const;
export type TestSource = (typeof TEST_SOURCES)[number];

/** What is stored when a test starts. Its answers are the attempts that carry its id. */
export interface TestPlan {
  readonly id: string;
  readonly source: TestSource;
  readonly themes: readonly Theme[];
  readonly puzzleIds: readonly string[];
  readonly createdAt: number;
}

export type TestEvent = TestPlan | { readonly discarded: string };

export interface TestAnswer {
  readonly puzzle: Puzzle;
  readonly solved: boolean;
  readonly activeMs: number;
  readonly rated: boolean;
  readonly ratingDelta: Tenths;
}

export interface Test extends Omit<TestPlan, 'puzzleIds'> {
  readonly puzzles: readonly Puzzle[];
  readonly answers: readonly TestAnswer[];
  /** The puzzle to answer now; undefined once the test is finished. */
  readonly current: Puzzle | undefined;
  readonly correct: number;
  readonly ratingDelta: Tenths;
}

export interface Tests {
  readonly open: Test | undefined;
  /** Finished tests, newest first. */
  readonly history: readonly Test[];
}

export function beginTest({ puzzleIds, ...plan }: TestPlan, catalogue: Catalogue): Test {
  const puzzles = puzzleIds.flatMap((id) => catalogue.find(id) ?? []);
  return { ...plan, puzzles, answers: [], current: puzzles[0], correct: 0, ratingDelta: 0 };
}

/** Only the first result on each of its puzzles answers a test. */
function answer(test: Test, { puzzleId, result, activeMs, rated, ratingDelta }: Attempt): Test {
  const answered = test.answers.map((given) => given.puzzle);
  const waiting = test.puzzles.filter((each) => !answered.includes(each));
  const puzzle = waiting.find((each) => each.id === puzzleId);
  if (!puzzle || result === 'abandoned') return test;
  const solved = result === 'solved';
  return {
    ...test,
    answers: [...test.answers, { puzzle, solved, activeMs, rated, ratingDelta }],
    current: waiting.find((each) => each !== puzzle),
    correct: test.correct + Number(solved),
    ratingDelta: test.ratingDelta + ratingDelta,
  };
}

export function answerOpenTest(tests: Tests, attempt: Attempt): Tests {
  if (!tests.open || tests.open.id !== attempt.testId) return tests;
  const test = answer(tests.open, attempt);
  return test.current ? { ...tests, open: test } : { open: undefined, history: [test, ...tests.history] };
}

export function foldTests(
  events: readonly TestEvent[],
  attempts: readonly Attempt[],
  catalogue: Catalogue,
): Tests {
  const byId = new Map<string, Test>();
  let openId: string | undefined;
  for (const event of events) {
    if ('id' in event) {
      byId.set(event.id, beginTest(event, catalogue));
      openId = event.id;
    } else if (event.discarded === openId) {
      openId = undefined;
    }
  }
  for (const attempt of attempts) {
    const test = attempt.testId && byId.get(attempt.testId);
    if (test) byId.set(test.id, answer(test, attempt));
  }
  const tests = Array.from(byId.values()).reverse();
  return {
    open: tests.find((test) => test.id === openId && test.current),
    history: tests.filter((test) => !test.current && test.puzzles.length > 0),
  };
}

/** Open or finished; a discarded test is not found. */
export function findTest({ open, history }: Tests, testId: string): Test | undefined {
  return open?.id === testId ? open : history.find((test) => test.id === testId);
}
