import * as fc from 'fast-check';

import { writeDemoProfiles } from '../../dev/demoProfiles';
import { LEVELS, type Problem, THEMES } from '../../src/catalogue/puzzle';
import { ownerOf, RESERVE_KEY } from '../../src/storage/keys';
import { APPEARANCES } from '../../src/training/settings';
import { mapOf } from '../../src/training/practiceSource';
import { nextRoundOf, nextSavedRound } from '../../src/training/rounds';
import { TEST_SOURCES } from '../../src/training/runPlan';
import { awaitedIn } from '../../src/training/runs';
import type { Ending } from '../../src/training/scoring';
import { finishedTests, openTest } from '../../src/training/tests';
import { fakeCatalogue } from '../fakes/fakeCatalogue';
import { PRACTICE } from '../fakes/fakePlayer';
import { MemoryStorage } from '../fakes/memoryStorage';
import { launch, type LaunchedApp } from './launch';
import { changesTo, PLAIN_PARTS, runRequests } from './valuesOf';

// Shrinking a whole history takes many minutes.
fc.configureGlobal({ endOnFailure: true });

/** Small, so that random play meets the same puzzles again. */
export const catalogue = fakeCatalogue(4);

export interface Step {
  readonly name: string;
  readonly input: unknown;
  run(app: LaunchedApp): void;
}

function step<Input>(
  name: string,
  weight: number,
  inputs: fc.Arbitrary<Input>,
  run: (app: LaunchedApp, input: Input) => unknown,
) {
  const arbitrary = inputs.map((input): Step => ({
    name,
    input,
    run(app) {
      app.clock.advance(5 * 3_600_000);
      run(app, input);
    },
  }));
  return { weight, arbitrary };
}

const puzzles = fc.constantFrom(...catalogue.puzzles.slice(0, 8), ...catalogue.puzzles.slice(-8));
const results = fc.constantFrom('solved' as const, 'failed' as const, 'abandoned' as const);
const endings = results.map((result): Ending => ({
  result,
  activeMs: 2_500,
  wrongMove: result === 'failed' ? { step: 1, uci: 'e7e8n' } : undefined,
}));
const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 8 });
const elos = fc.integer({ min: 400, max: 2800 }).map(String);
const requests = fc.record({
  source: fc.constantFrom(...TEST_SOURCES),
  themes: fc.subarray([...THEMES], { minLength: 1 }),
  size: fc.constant(5 as const),
});

const partChanges = fc.oneof(...PLAIN_PARTS.map((name) => fc.tuple(fc.constant(name), changesTo(name))));

const profileIdAt = ({ state }: LaunchedApp, index: number) =>
  state().players[index % state().players.length]?.profile.id;
const openTestOf = ({ state }: LaunchedApp) => openTest(state().player?.runs ?? []);

const exerciseId = ({ id }: Problem) => `x${id}`;

/** Of every kind, over problems that can be answered. A sprint chooses as it goes. */
const answerableRuns = fc
  .tuple(runRequests, fc.uniqueArray(puzzles, { minLength: 1, maxLength: 3 }))
  .map(([request, drawn]) => ({
    ...request,
    puzzleIds: request.kind === 'sprint' ? [] : drawn.map(request.ofExercises ? exerciseId : ({ id }) => id),
  }));

function answerNewestRun({ state, actions }: LaunchedApp, [chosen, ending]: [Problem, Ending]) {
  const run = state().player?.runs[0];
  if (!run) return;
  const id = awaitedIn(run) ?? exerciseId(chosen);
  const problem = catalogue.find(id) ?? { id, fen: '', moves: [], difficulty: 0 };
  actions.recordAttempt(actions.beginAttempt(problem, { ...PRACTICE, runId: run.plan.id }), ending);
}

function repeatLastTest(app: LaunchedApp) {
  const [last] = finishedTests(app.state().player?.runs ?? []);
  if (last && !openTestOf(app)) app.actions.startRun((_, random) => nextRoundOf(last, random));
}

const steps = fc.oneof(
  step('create', 3, fc.tuple(names, elos), (app, [name, elo]) => app.addProfile(name, elo)),
  step('edit', 1, fc.tuple(fc.nat(4), names, elos), (app, [index, name, elo]) =>
    app.actions.saveProfile({ ...app.actions.draftProfile(profileIdAt(app, index)), name, elo }),
  ),
  step('delete', 1, fc.nat(4), (app, index) => {
    app.actions.deleteProfile(profileIdAt(app, index));
    app.actions.chooseProfile(profileIdAt(app, 0));
  }),
  step('choose', 2, fc.nat(4), (app, index) => app.actions.chooseProfile(profileIdAt(app, index))),
  step('level', 1, fc.constantFrom(...LEVELS), (app, level) => app.actions.setLevel(level)),
  step('part', 5, partChanges, (app, [name, change]) => app.actions.savePart(name, () => change)),
  step('run', 4, answerableRuns, (app, request) => app.actions.startRun(() => request)),
  step('star', 2, puzzles, (app, { id }) => app.actions.savePart('saved', (saved) => [id, ...saved])),
  step('saved round', 1, fc.constant(null), (app) => app.actions.startRun(nextSavedRound)),
  step('test again', 1, fc.constant(null), repeatLastTest),
  step('answer run', 8, fc.tuple(puzzles, endings), answerNewestRun),
  step('appearance', 1, fc.constantFrom(...APPEARANCES), (app, look) => app.actions.setAppearance(look)),
  step('open', 2, puzzles, (app, puzzle) => app.actions.rememberPuzzle(puzzle, mapOf(puzzle))),
  step(
    'play',
    10,
    fc.tuple(puzzles, results, fc.nat(90_000)),
    (app, play) => app.player() && app.play(...play),
  ),
  step('start', 4, requests, (app, request) => app.actions.startTest(request)),
  step('answer', 12, results, (app, result) => openTestOf(app) && app.answer(result)),
  step('discard', 1, fc.constant(null), (app) => app.actions.closeRun(openTestOf(app)?.plan.id ?? '')),
);

/** Earlier sizes lie just short of a full page, so that the steps cross into a new one. */
export const histories = fc.record({
  earlierAttempts: fc.array(fc.oneof(fc.nat(12), fc.integer({ min: 135, max: 158 }), fc.constant(200)), {
    maxLength: 5,
  }),
  steps: fc.array(steps, { minLength: 20, maxLength: 50, size: 'max' }),
});

/** Has a key of every part, whatever the random histories draw. */
export const TWO_PAGES = { earlierAttempts: [200], steps: [] };

export async function launchAfter(
  earlierAttempts: readonly number[],
  storage = new MemoryStorage(),
): Promise<LaunchedApp> {
  const profiles = earlierAttempts.map((attempts, index) => ({
    name: `Player ${index}`,
    attempts,
    mistakes: 6,
    finishedTests: 1,
    now: Date.UTC(2026, 0, 1),
  }));
  await writeDemoProfiles(storage, catalogue, profiles);
  const app = await launch(catalogue, storage);
  app.actions.chooseProfile(profileIdAt(app, 0));
  await app.store.flush();
  return app;
}

/** It always has a profile, and all of it is saved. */
export async function played(history: { earlierAttempts: number[]; steps: Step[] }): Promise<LaunchedApp> {
  const app = await launchAfter(history.earlierAttempts);
  history.steps.forEach(({ run }) => run(app));
  app.addProfile('Last');
  await app.store.flush();
  return app;
}

/** Checks what the app shows against the stored attempts, by sums of its own. */
export async function expectConsistent(app: LaunchedApp): Promise<void> {
  await app.store.flush();
  const stored = await app.store.peek(catalogue);
  if (!stored) throw new Error('The storage needs Repair');
  const owners = new Set([...app.storage.entries.keys()].flatMap((key) => ownerOf(key) ?? []));
  expect(owners).toEqual(new Set(app.state().players.map(({ profile }) => profile.id)));

  stored.players.forEach(({ profile, attempts }, index) => {
    const { progress, runs } = app.state().players[index];
    const rated = attempts.filter((attempt) => attempt.rated);
    expect({
      attempts: new Set(attempts.map((attempt) => attempt.id)).size,
      rated: new Set(rated.map((attempt) => attempt.puzzleId)).size,
      rating: progress.rating,
      answers: runs.map((test) => test.answers.map((answer) => `${answer.puzzleId} ${answer.result}`)),
    }).toEqual({
      attempts: attempts.length,
      rated: rated.length,
      rating: attempts.reduce((sum, attempt) => sum + attempt.ratingDelta, profile.startRating),
      answers: runs.map((test) =>
        attempts
          .filter((attempt) => attempt.runId === test.plan.id && attempt.result !== 'abandoned')
          .map((attempt) => `${attempt.puzzleId} ${attempt.result}`),
      ),
    });
  });
}

/** The storage as a kill after each single write of `work` would leave it. */
export async function killsDuring(
  storage: MemoryStorage,
  work: () => Promise<unknown>,
): Promise<MemoryStorage[]> {
  const kills: MemoryStorage[] = [];
  storage.afterWrite = (key) => key !== RESERVE_KEY && kills.push(new MemoryStorage(storage.entries));
  await work();
  storage.afterWrite = () => {};
  return kills;
}
