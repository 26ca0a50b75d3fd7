import { nameIn, ownerOf } from '../../src/storage/keys';
import { tallyOf } from '../../src/training/attempt';
import { continuation } from '../../src/training/continue';
import { PART_NAMES, partNamed } from '../../src/training/parts';
import { bestMsOn, countsOf, dueReviews, statusOf } from '../../src/training/progress';
import { DEFAULT_SETTINGS } from '../../src/training/settings';
import { finishedTests, openTest } from '../../src/training/tests';
import { fakeCatalogue } from '../fakes/fakeCatalogue';
import { MemoryStorage } from '../fakes/memoryStorage';
import format1 from '../snapshots/format-1.json';
import format2 from '../snapshots/format-2.json';
import { launch, relaunch } from './launch';

const catalogue = fakeCatalogue(4);

// A snapshot stands for what is on players' phones. Never regenerate it: make the code read it.
test.each([
  [1, format1],
  [2, format2],
])('format %i opens, and play goes on in it', async (_, snapshot) => {
  const [, , unfinished, even] = catalogue.group('INT', 'M1');
  const app = await launch(catalogue, new MemoryStorage(Object.entries(snapshot)));
  const [lucia, oneil] = app.state().players;

  expect(app.state()).toMatchObject({ phase: 'ready', appearance: 'dark', players: { length: 2 } });
  expect(lucia.profile).toMatchObject({
    name: 'Lucía',
    referenceElo: 1650,
    startRating: 15_000,
    level: 'INT',
  });
  expect(lucia.settings).toEqual({ ...DEFAULT_SETTINGS, sound: false, notation: 'letters', input: 'tap' });
  expect(lucia.results[0]).toMatchObject({ startedAt: 1_768_478_461_000, endedAt: 1_768_478_501_000 });
  expect(lucia.progress.rating).toBe(15_085);
  expect(countsOf(lucia.progress)).toMatchObject({ solved: 7, failed: 1 });
  expect([statusOf(lucia.progress, even), bestMsOn(lucia.progress, even)]).toEqual(['solved', 25_000]);
  expect(dueReviews(lucia.progress, Date.UTC(2026, 0, 17))).toHaveLength(1);
  expect(continuation(lucia)?.puzzle).toBe(unfinished);
  expect(finishedTests(lucia.runs)).toMatchObject([{ plan: { source: 'new', themes: ['M2', 'M3'] } }]);
  expect(tallyOf(finishedTests(lucia.runs)[0].answers).solved).toBe(4);
  expect(openTest(lucia.runs)).toMatchObject({
    plan: { themes: ['M4', 'M5P'] },
    answers: [{ result: 'solved' }],
  });
  expect(oneil.profile).toMatchObject({ name: "O'Neil ♞", level: 'HIGH', avatar: 1 });

  app.actions.chooseProfile(oneil.profile.id);
  app.play(even, 'failed');
  expect((await relaunch(app)).picture()).toEqual(app.picture());
});

test('every value of format 2 is read whole', async () => {
  const app = await launch(catalogue, new MemoryStorage(Object.entries(format2)));
  const oneil = (await app.store.peek(catalogue))!.players[1];
  expect(oneil.attempts).toMatchObject([
    { activeMs: 8_000, endedAt: 1_768_478_409_000, wrongMove: { uci: 'e7e8n' } },
  ]);

  for (const name of PART_NAMES) {
    const part = partNamed(name);
    const stored = Object.entries(format2)
      .filter(([key]) => ownerOf(key) === oneil.profile.id && nameIn(key) === name)
      .map(([, text]) => JSON.parse(text));
    if (part.kind === 'record') expect(stored.map(() => oneil[name])).toMatchObject(stored);
    else
      expect((oneil[name] as unknown[]).map(part.toRow)).toMatchObject(stored.filter(Array.isArray).flat());
  }
});
