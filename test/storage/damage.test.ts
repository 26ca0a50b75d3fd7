import * as fc from 'fast-check';
import { deepStrictEqual } from 'node:assert';

import { DEVICE_KEY, nameIn, ownerOf, REPORT_KEY, RESERVE_KEY } from '../../src/storage/keys';
import { isDispensable, type Loss } from '../../src/storage/losses';
import { parseStored } from '../../src/storage/parseStored';
import { PART_NAMES, partNamed } from '../../src/training/parts';
import { MemoryStorage } from '../fakes/memoryStorage';
import { catalogue, expectConsistent, histories, killsDuring, played, TWO_PAGES } from './histories';
import { launch, repaired } from './launch';

beforeAll(() => jest.useFakeTimers());

const DAMAGES: Record<string, (text: string, share: number) => string | undefined> = {
  removed: () => undefined,
  'cut short': (text, share) => text.slice(0, Math.floor(text.length * share)),
  'of the wrong type': (_, share) => (share < 0.5 ? '42' : 'null'),
  'of the wrong shape': (_, share) => (share < 0.5 ? '[]' : '{"name":[1]}'),
};

const partIn = (key: string) => PART_NAMES.find((name) => name === nameIn(key));
const keysOf = ({ entries }: MemoryStorage) => [...entries.keys()].filter((key) => key !== RESERVE_KEY);

/** Does nothing, and says so, where the result would be a sound value of that record. */
function damage({ entries }: MemoryStorage, key: string, kind: string, share: number): boolean {
  const text = DAMAGES[kind](entries.get(key)!, share);
  const part = partIn(key) && partNamed(partIn(key)!);
  if (part?.kind === 'record' && parseStored(part.schema, text) !== undefined) return false;
  if (text === undefined) entries.delete(key);
  else entries.set(key, text);
  return true;
}

function lossesFor(key: string): Loss[] {
  const what = ownerOf(key) ? partIn(key) : 'appearance';
  return what ? [{ profileId: ownerOf(key), what, fate: 'lost' }] : [];
}

test.each(Object.keys(DAMAGES))(
  'any one key that is %s is mended, by way of Repair if progress was lost, and no other part is touched',
  async (kind) => {
    const shares = fc.nat(99).map((percent) => percent / 100);
    const damaged = new Set<string | undefined>();
    await fc.assert(
      fc.asyncProperty(histories, fc.array(fc.noBias(shares), { minLength: 7 }), async (history, drawn) => {
        const sound = await played(history);
        const { players } = sound.picture();
        for (const [index, key] of keysOf(sound.storage).entries()) {
          const storage = new MemoryStorage(sound.storage.entries);
          if (!damage(storage, key, kind, drawn[index % drawn.length])) continue;
          damaged.add(nameIn(key));
          const written = new Set<string>();
          storage.afterWrite = (each) => written.add(each);
          const losses = lossesFor(key);
          const needsRepair = !losses.every(isDispensable);

          const app = await launch(catalogue, storage);
          await app.store.flush();
          if (needsRepair) expect([app.state().phase, ...written]).toEqual(['corrupt']);
          else expect([app.state().phase, written.has(key)]).toEqual(['ready', true]);
          await app.actions.repair();
          await expectConsistent(app);

          expect([...written].filter((each) => each !== key && partIn(each))).toEqual([]);
          expect(app.state().repairReport?.losses).toEqual(needsRepair ? losses : undefined);
          const unharmed = ({ profile }: any) => profile.id !== losses[0]?.profileId;
          deepStrictEqual(app.picture().players.filter(unharmed), players.filter(unharmed));
        }
      }),
      { seed: kind.length, numRuns: 2, examples: [[TWO_PAGES, [0.3, 0.8]]] },
    );
    if (kind === 'removed') expect(PART_NAMES.filter((name) => !damaged.has(name))).toEqual([]);
  },
);

const blows = fc.array(fc.tuple(fc.nat(), fc.constantFrom('removed', 'cut short', 'of the wrong shape')), {
  minLength: 8,
});

async function battered(...[history, damages]: [Parameters<typeof played>[0], [number, string][]]) {
  const sound = await played(history);
  const storage = new MemoryStorage(sound.storage.entries);
  for (const [index, kind] of damages) {
    const keys = keysOf(storage);
    if (keys.length > 4) damage(storage, keys[index % keys.length], kind, 0.6);
  }
  return { sound, storage };
}

test('a Repair that is killed after any write ends as one that ran through, with the same report', async () => {
  await fc.assert(
    fc.asyncProperty(histories, blows, async (history, damages) => {
      const { storage } = await battered(history, damages);
      storage.entries.delete(DEVICE_KEY);
      const app = await launch(catalogue, storage);
      const kills = await killsDuring(storage, () => app.actions.repair().then(app.store.flush));

      expect(kills.length).toBeGreaterThan(1);
      for (const killed of kills) {
        const again = await launch(catalogue, killed);
        await again.store.flush();
        expect(again.state().repairReport).toEqual(app.state().repairReport);
        expect(Object.fromEntries(killed.entries)).toEqual(Object.fromEntries(storage.entries));
      }
      app.actions.dismissRepairReport();
      await app.store.flush();
      expect(storage.entries.has(REPORT_KEY)).toBe(false);
    }),
    { seed: 3, numRuns: 6 },
  );
});

test('whatever is damaged, and however little room Repair has, lost attempts are reported each time', async () => {
  let reported = 0;
  await fc.assert(
    fc.asyncProperty(histories, blows, fc.nat(600), async (history, damages, room) => {
      const { sound, storage } = await battered(history, damages);
      storage.entries.delete(RESERVE_KEY);
      storage.capacity = storage.size + room;
      for (let launches = 0; launches < 2; launches++) {
        const { players, repairReport } = (await repaired(catalogue, storage)).state();
        for (const { profile, results } of sound.state().players) {
          const kept = players.find((player) => player.profile.id === profile.id)!;
          if (kept.results.length === results.length) continue;
          expect(repairReport?.losses).toContainEqual(
            expect.objectContaining({ profileId: profile.id, what: 'attempts' }),
          );
          reported++;
        }
      }
    }),
    { seed: 5, numRuns: 30 },
  );
  expect(reported).toBeGreaterThan(3);
});
