import { finishedTests, openTest } from '../../src/training/tests';
import { generateHistory } from '../../dev/demoHistory';
import { DEMO_PROFILES, writeDemoProfiles } from '../../dev/demoProfiles';
import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import { bestOf, sprintsAt } from '../../src/features/sprint/sprints';
import { ownerOf, RESERVE_KEY } from '../../src/storage/keys';
import { tallyOf } from '../../src/training/attempt';
import { activityOf, dayOf, daysInARow } from '../../src/training/days';
import { restorePlayer } from '../../src/training/player';
import { dueReviews } from '../../src/training/progress';
import { savedRounds } from '../../src/training/rounds';
import { settledLevel } from '../../src/training/settledLevel';
import { statisticsOf } from '../../src/training/statistics';
import { MemoryStorage } from '../fakes/memoryStorage';
import { expectConsistent } from './histories';
import { launch, type LaunchedApp } from './launch';

const catalogue = loadBundledCatalogue();
let app: LaunchedApp;

beforeAll(async () => {
  const storage = new MemoryStorage();
  await writeDemoProfiles(storage, catalogue);
  app = await launch(catalogue, storage);
});

test('the demo profiles open as they are described', async () => {
  const [veteran, livedIn, climber, beginner] = app.state().players;

  expect(livedIn.progress.mistakes).toHaveLength(7);
  expect(livedIn.progress.rating).toBeGreaterThan(livedIn.profile.startRating + 500);
  expect(finishedTests(livedIn.runs)).toHaveLength(6);
  expect(savedRounds(livedIn.runs).map(({ answers }) => tallyOf(answers).solved)).toEqual([9, 11, 12]);
  expect(statisticsOf(livedIn.progress).weakestPattern).toBe(DEMO_PROFILES.livedIn.weakAt);
  expect(daysInARow(activityOf(livedIn, dayOf(Date.now())))).toBe(11);
  expect(dueReviews(livedIn.progress, Date.now()).length).toBeGreaterThan(0);
  expect([livedIn, climber].map(settledLevel)).toEqual([undefined, 'ADV']);
  expect([livedIn, climber, beginner].map(({ runs }) => bestOf(sprintsAt(runs, 'timed')))).toEqual([
    23, 26, 8,
  ]);
  expect(Object.keys(beginner.lessons)).toHaveLength(8);
  expect(veteran.profile.name).toHaveLength(20);
  expect(veteran.progress.mistakes).toHaveLength(Math.min(2_000, Math.floor(catalogue.puzzles.length / 4)));
  expect(openTest(veteran.runs)?.answers).toHaveLength(3);
  await expectConsistent(app);
});

test('30,000 attempts fit 5 MiB at two bytes a character, in few and small values', () => {
  const owners = [app.state().players[0].profile.id, undefined];
  const alone = new MemoryStorage(
    new Map([...app.storage.entries].filter(([key]) => owners.includes(ownerOf(key)))),
  );
  expect(alone.size * 2).toBeLessThan(5 * 2 ** 20);
  expect(app.storage.entries.size).toBeLessThan(300);
  expect(
    Math.max(...[...app.storage.entries].map(([key, value]) => (key === RESERVE_KEY ? 0 : value.length))),
  ).toBeLessThan(13_000);
});

test('saving a result after 30,000 attempts writes one page', async () => {
  const written: string[] = [];
  app.storage.afterWrite = (key) => written.push(key);
  app.actions.chooseProfile(app.state().players[0].profile.id);
  app.play(catalogue.puzzles[0], 'solved');
  await app.store.flush();

  expect(written.filter((key) => !/ledger$/i.test(key))).toEqual([expect.stringMatching(/:attempts:\d+$/)]);
});

test.each([
  [0, 0],
  [4, 4],
  [20, 19],
  [500, 60],
])('a generated history has exactly %i attempts and %i mistakes', (attempts, mistakes) => {
  const saved = generateHistory(catalogue, { name: 'Ana', attempts, mistakes });

  expect(saved.attempts).toHaveLength(attempts);
  expect(restorePlayer(saved, catalogue).progress.mistakes).toHaveLength(mistakes);
});
