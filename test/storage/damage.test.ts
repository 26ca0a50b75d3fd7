import * as fc from 'fast-check';

import { ownerOf } from '../../src/storage/keys';
import { MemoryStorage } from '../fakes/memoryStorage';
import { catalogue, expectConsistent, histories, killsDuring, launchAfter, type Step } from './histories';
import { launch, type LaunchedApp } from './launch';

const DAMAGES: Record<string, (storage: MemoryStorage, key: string, share: number) => unknown> = {
  removed: ({ entries }, key) => entries.delete(key),
  'cut short': ({ entries }, key, share) => {
    const text = entries.get(key)!;
    entries.set(key, text.slice(0, Math.floor(text.length * share)));
  },
  'of the wrong type': ({ entries }, key, share) => entries.set(key, share < 0.5 ? '42' : 'null'),
  'of the wrong shape': ({ entries }, key, share) => entries.set(key, share < 0.5 ? '[]' : '{"name":[1]}'),
  unreadable: ({ unreadableKeys }, key) => unreadableKeys.add(key),
};

async function played({ earlierAttempts, steps }: { earlierAttempts: number[]; steps: Step[] }) {
  const app = await launchAfter(earlierAttempts);
  steps.forEach(({ run }) => run(app));
  app.addProfile('Last');
  await app.store.flush();
  return app;
}

async function repaired(storage: MemoryStorage): Promise<LaunchedApp> {
  const app = await launch(catalogue, storage);
  await app.actions.repair();
  return app;
}

function lossesFor(key: string): string[] {
  const page = /:(attempts|tests):\d+$/.exec(key);
  if (page) return [page[1]];
  if (key.endsWith(':settings')) return ['settings'];
  return key.endsWith(':bookmark') ? ['lastPuzzle'] : [];
}

test.each(Object.keys(DAMAGES))(
  'any one key that is %s is noticed, and Repair touches no other',
  async (kind) => {
    const shares = fc.nat(99).map((percent) => percent / 100);
    await fc.assert(
      fc.asyncProperty(histories, fc.infiniteStream(fc.noBias(shares)), async (history, sharesAhead) => {
        const sound = await played(history);
        for (const key of sound.storage.entries.keys()) {
          const storage = new MemoryStorage(sound.storage.entries);
          DAMAGES[kind](storage, key, sharesAhead.next().value);
          const written = new Set<string>();
          storage.afterWrite = (each) => written.add(each);

          const app = await launch(catalogue, storage);
          await app.store.flush();
          expect([app.state().phase, ...written]).toEqual(['corrupt']);
          await app.actions.repair();
          await expectConsistent(app);

          const changed = [...written].filter(
            (each) => storage.entries.get(each) !== sound.storage.entries.get(each),
          );
          expect(changed.filter((each) => each !== key)).toEqual([]);
          const { profiles, appearanceLost } = app.state().repairReport!;
          expect(appearanceLost).toBe(!ownerOf(key));
          expect(profiles.map(({ profile, lost }) => [profile, lost])).toEqual(
            sound
              .state()
              .players.map(({ profile }) => [profile, profile.id === ownerOf(key) ? lossesFor(key) : []]),
          );
          if (lossesFor(key).length === 0) expect(app.picture().players).toEqual(sound.picture().players);
        }
      }),
      { seed: kind.length, numRuns: 4 },
    );
  },
);

test('a Repair that is killed and run again ends as one that ran through', async () => {
  const blows = fc.array(fc.tuple(fc.nat(), fc.constantFrom('removed', 'cut short', 'of the wrong shape')), {
    minLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(histories, blows, async (history, damages) => {
      const { storage } = await played(history);
      for (const [index, kind] of damages) {
        const keys = [...storage.entries.keys()];
        if (keys.length > 2) DAMAGES[kind](storage, keys[index % keys.length], 0.6);
      }
      const app = await launch(catalogue, storage);
      const kills = await killsDuring(storage, app.actions.repair);

      expect(kills.length).toBeGreaterThan(0);
      for (const killed of kills) {
        expect((await repaired(killed)).state().phase).toBe('ready');
        expect(Object.fromEntries(killed.entries)).toEqual(Object.fromEntries(storage.entries));
      }
    }),
    { seed: 3, numRuns: 15 },
  );
});

test.each([
  ['fails once', 1],
  ['fails from then on', Infinity],
])('whichever read of Repair %s, nothing is destroyed', async (_, failures) => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const sound = await played(history);
      for (const key of sound.storage.entries.keys()) {
        const storage = new MemoryStorage(sound.storage.entries);
        const getItem = storage.getItem.bind(storage);
        storage.getItem = (each) => {
          if (each === key) Object.assign(storage, { failingReads: failures, getItem });
          return getItem(each);
        };
        storage.failingReads = 1;
        const app = await launch(catalogue, storage);

        expect(await killsDuring(storage, app.actions.repair)).toEqual([]);
        expect(app.state().repairFailed).toBe(failures > 1);
        storage.failingReads = 0;
        await app.actions.repair();
        expect(app.picture()).toEqual(sound.picture());
      }
    }),
    { seed: 4, numRuns: 2 },
  );
});
