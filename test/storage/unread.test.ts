import * as fc from 'fast-check';

import { writeDemoProfiles } from '../../dev/demoProfiles';
import { RESERVE_KEY } from '../../src/storage/keys';
import { IosStorage } from '../fakes/iosStorage';
import { MemoryStorage } from '../fakes/memoryStorage';
import { catalogue, histories, killsDuring, played, TWO_PAGES } from './histories';
import { keyEnding, launch, relaunch, repaired } from './launch';

beforeAll(() => jest.useFakeTimers());

async function withAna<Storage extends MemoryStorage>(storage: Storage) {
  await writeDemoProfiles(storage, catalogue, [{ name: 'Ana', attempts: 200, referenceElo: 1730 }]);
  return storage;
}

async function goingOnWithout(storage: MemoryStorage, ...endings: string[]) {
  endings.forEach((ending) => storage.unreadableKeys.add(keyEnding(storage, ending)));
  const app = await repaired(catalogue, storage);
  expect(app.state().phase).toBe('partlyUnread');
  await app.actions.goOnWithoutUnread();
  return app;
}

test.each([MemoryStorage, IosStorage])(
  'in %p, while any key cannot be read Repair writes nothing',
  async (Storage) => {
    let refusals = 0;
    await fc.assert(
      fc.asyncProperty(histories, async (history) => {
        const sound = await played(history);
        for (const key of sound.storage.entries.keys()) {
          const storage = new Storage(sound.storage.entries);
          storage.unreadableKeys.add(key);
          const kills = await killsDuring(storage, async () => {
            const app = await repaired(catalogue, storage);
            await app.actions.repair().then(app.store.flush);
            if (app.state().phase === 'partlyUnread') refusals++;
            else expect(app.state()).toMatchObject({ phase: 'ready', repairReport: undefined });
          });
          expect(kills).toEqual([]);
        }
      }),
      { seed: 4, numRuns: 2, examples: [[TWO_PAGES]] },
    );
    expect(refusals).toBeGreaterThan(1);
  },
);

test('a key that the player goes on without is never written, and nothing played meanwhile is lost', async () => {
  await fc.assert(
    fc.asyncProperty(histories, fc.nat(), async (history, index) => {
      const sound = await played({ ...history, steps: [] });
      const keys = [...sound.storage.entries.keys()].filter((key) => key !== RESERVE_KEY);
      const key = keys[index % keys.length];
      const storage = new MemoryStorage(sound.storage.entries);
      const app = await goingOnWithout(storage, key);
      app.actions.dismissRepairReport();
      app.actions.chooseProfile(app.state().players[0].profile.id);
      history.steps.filter(({ name }) => name !== 'delete').forEach(({ run }) => run(app));

      expect((await relaunch(app)).picture()).toEqual(app.picture());
      expect(storage.entries.get(key)).toBe(sound.storage.entries.get(key));

      storage.unreadableKeys.clear();
      const resultsIn = ({ state }: typeof app) =>
        state().players.flatMap(({ results }) => results.map(({ id }) => id));
      expect(new Set(resultsIn(await relaunch(app)))).toEqual(
        new Set([...resultsIn(sound), ...resultsIn(app)]),
      );
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('records that read again are joined with what was saved meanwhile, and the stand-in gives way', async () => {
  const before = await launch(catalogue, await withAna(new MemoryStorage()));
  before.actions.savePart('saved', () => ['old']);
  before.actions.savePart('lessons', () => ({ check: 3 }));
  before.actions.changeSettings({ sound: false });
  await before.store.flush();
  const keys = [...before.storage.entries.keys()];

  const app = await goingOnWithout(before.storage, ':saved', ':lessons', ':settings', ':record', ':spare');
  expect(app.player()).toMatchObject({ profile: { name: '#1' }, saved: [] });
  expect(new Set(app.state().repairReport?.losses.map(({ fate }) => fate))).toEqual(new Set(['unread']));
  app.actions.dismissRepairReport();
  app.actions.savePart('saved', () => ['new']);
  app.actions.savePart('lessons', () => ({ pins: 1 }));
  app.actions.changeSettings({ notation: 'letters' });
  await app.store.flush();
  app.storage.unreadableKeys.clear();

  expect((await relaunch(await relaunch(app))).player()).toMatchObject({
    profile: before.player().profile,
    saved: ['new', 'old'],
    lessons: { check: 3, pins: 1 },
    settings: { sound: false, notation: 'letters' },
  });
  expect([...app.storage.entries.keys()]).toEqual(keys);
});

test('a storage that fails as a whole is left alone, and Repair can be tried again', async () => {
  const storage = await withAna(new MemoryStorage());
  const before = new Map(storage.entries);
  storage.entries.forEach((_, key) => storage.unreadableKeys.add(key));
  const app = await repaired(catalogue, storage);
  await app.actions.goOnWithoutUnread();
  expect([app.state().phase, storage.entries]).toEqual(['repairFailed', before]);

  storage.unreadableKeys.clear();
  await app.actions.repair();
  expect(app.state().repairReport).toMatchObject({ losses: [] });
});

test('on iOS, a page that a failed read hides during play is put back', async () => {
  const app = await launch(catalogue, await withAna(new IosStorage()));
  await app.store.flush();
  app.storage.unreadableKeys.add(keyEnding(app.storage, ':attempts:1'));
  app.play(catalogue.puzzles[0], 'solved');
  app.actions.changeSettings({ sound: false });

  for (const killed of await killsDuring(app.storage, app.store.flush)) {
    expect((await launch(catalogue, killed)).state().phase).toBe('ready');
  }
  expect((await relaunch(app)).picture()).toEqual(app.picture());
});
