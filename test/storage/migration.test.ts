import { DEVICE_KEY, nameIn } from '../../src/storage/keys';
import { tallyOf } from '../../src/training/attempt';
import { continuation, placeOnMap } from '../../src/training/continue';
import { countsOf } from '../../src/training/progress';
import { awaitedIn } from '../../src/training/runs';
import { finishedTests, openTest } from '../../src/training/tests';
import { IosStorage } from '../fakes/iosStorage';
import { MemoryStorage } from '../fakes/memoryStorage';
import paged from '../snapshots/format-1-paged.json';
import short from '../snapshots/format-1.json';
import { catalogue, killsDuring } from './histories';
import { keyEnding, launch, type LaunchedApp, relaunch, repaired } from './launch';

beforeAll(() => jest.useFakeTimers());

/** Written by the code of format 1, which also made `paged.shown`. */
const FORMAT_1 = Object.entries(paged.stored);

function expectAsShownInFormat1({ state }: LaunchedApp) {
  const players = state().players.map((player) => ({
    profile: player.profile,
    settings: player.settings,
    rating: player.progress.rating,
    counts: countsOf(player.progress),
    mistakes: player.progress.mistakes.map(({ puzzle }) => puzzle.id).join(' '),
    continues: continuation(player)?.puzzle.id ?? null,
    openTest: openTest(player.runs) ? awaitedIn(openTest(player.runs)!) : null,
    scores: finishedTests(player.runs)
      .map(({ answers }) => `${tallyOf(answers).solved}/${answers.length}`)
      .join(' '),
  }));
  expect({ appearance: state().appearance, players }).toMatchObject(paged.shown);
}

describe.each([MemoryStorage, IosStorage])('from format 1, in %p', (Storage) => {
  test('a kill after any write loses nothing, and the next launch finishes the work', async () => {
    const storage = new Storage(FORMAT_1);
    const kills = await killsDuring(storage, () => repaired(catalogue, storage));

    expect(kills[0].entries.get(DEVICE_KEY)).toContain('"format":2');
    for (const { entries } of kills) {
      const app = await launch(catalogue, new Storage(entries));
      expectAsShownInFormat1(app);
      await app.store.flush();
      expect(app.storage.entries).toEqual(storage.entries);
    }
    expect([...storage.entries.keys()].filter((key) => /:(bookmark$|attempts$|tests)/.test(key))).toEqual([]);
    expect(await killsDuring(storage, () => repaired(catalogue, storage))).toEqual([]);
  });

  test.each([0, 300, 1_500, 6_000, 20_000])(
    'with room for %i characters the app opens whole',
    async (room) => {
      const storage = new Storage(FORMAT_1);
      storage.capacity = storage.size + room;
      await repaired(catalogue, storage);
      jest.clearAllTimers();
      const app = await launch(catalogue, storage);
      expectAsShownInFormat1(app);

      app.actions.chooseProfile(app.state().players[1].profile.id);
      app.answer('solved');
      expect(await app.store.flush()).toBe(room === 20_000);
      storage.capacity = Infinity;
      expect((await relaunch(app)).picture()).toEqual(app.picture());
    },
  );
});

test.each(['removed', 'cut short'])(
  'a key of format 1 that is %s reaches Repair if it held progress',
  async (kind) => {
    const LOSSES = { settings: 'settings', attempts: 'attempts', tests: 'runEvents' };
    for (const [key, text] of FORMAT_1) {
      const storage = new MemoryStorage(FORMAT_1);
      if (kind === 'removed') storage.entries.delete(key);
      else storage.entries.set(key, text.slice(0, -5));
      const what =
        key === DEVICE_KEY ? 'appearance' : /:(settings|\d)$/.test(key) && LOSSES[nameIn(key) as 'tests'];

      const app = await launch(catalogue, storage);
      if (!what)
        expect(app.state().players.map(({ progress }) => progress.rating)).toEqual(
          paged.shown.players.map(({ rating }) => rating),
        );
      else expect(await killsDuring(storage, app.store.flush)).toEqual([]);
      await app.actions.repair();
      expect(app.state().repairReport?.losses.map((loss) => loss.what)).toEqual(what ? [what] : undefined);
      expect((await relaunch(app)).picture()).toEqual(app.picture());
    }
  },
);

test('a damaged count in format 1 does not hide a missing last page', async () => {
  const storage = new MemoryStorage(FORMAT_1);
  storage.entries.set(keyEnding(storage, ':attempts'), '{');
  storage.entries.delete(keyEnding(storage, ':attempts:1'));
  expect((await repaired(catalogue, storage)).state().repairReport?.losses).toMatchObject([
    { what: 'attempts', fate: 'maybeLost' },
  ]);
});

test('a page of tests that cannot be read is migrated once it can', async () => {
  const storage = new MemoryStorage(FORMAT_1);
  storage.unreadableKeys.add(keyEnding(storage, ':tests:0'));
  const app = await repaired(catalogue, storage);
  await app.actions.goOnWithoutUnread();
  expect((await relaunch(app)).state().players[0].runs).toEqual([]);

  storage.unreadableKeys.clear();
  expectAsShownInFormat1(await relaunch(await relaunch(app)));
});

test('each map goes on after its last puzzle played outside a test, and Continue stays as it was', async () => {
  const storage = new MemoryStorage(Object.entries(short));
  const [, second, third] = catalogue.group('INT', 'M1');
  const advanced = catalogue.group('ADV', 'M2')[2];
  storage.entries.set(keyEnding(storage, ':bookmark'), `{"last":{"puzzleId":"${advanced.id}","results":0}}`);
  const [lucia] = (await launch(catalogue, storage)).state().players;

  expect(lucia.bookmarks.filter(({ source }) => source.kind === 'map')).toHaveLength(2);
  expect([placeOnMap(lucia, second), placeOnMap(lucia, advanced)]).toEqual([second, advanced]);
  expect(continuation(lucia)?.puzzle).toBe(third);
});
