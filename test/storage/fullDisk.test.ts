import { writeDemoProfiles } from '../../dev/demoProfiles';
import { RESERVE_KEY } from '../../src/storage/keys';
import { IosStorage } from '../fakes/iosStorage';
import { MemoryStorage } from '../fakes/memoryStorage';
import { catalogue, killsDuring } from './histories';
import { launch, type LaunchedApp, relaunch } from './launch';

beforeAll(() => jest.useFakeTimers());

describe.each([MemoryStorage, IosStorage])('%p', (Storage) => {
  let app: LaunchedApp;

  beforeEach(async () => {
    const storage = new Storage();
    await writeDemoProfiles(storage, catalogue, [
      { name: 'Ana', attempts: 100 },
      { name: 'Ben', attempts: 100 },
    ]);
    app = await launch(catalogue, storage);
    app.actions.chooseProfile(app.state().players[0].profile.id);
    await app.store.flush();
  });

  async function playUntilUnsaved() {
    app.storage.capacity = app.storage.size;
    let saved = -1;
    do {
      app.play(catalogue.puzzles[0], 'solved');
      saved++;
    } while (await app.store.flush());
    return saved;
  }

  test('the reserve is given up to a failed write, and taken again when there is room', async () => {
    app.storage.capacity = app.storage.size;
    app.play(catalogue.puzzles[0], 'solved');
    await app.store.flush();
    expect(app.state()).toMatchObject({ unsaved: undefined, isStorageNearlyFull: true });

    app.storage.capacity = Infinity;
    app.play(catalogue.puzzles[0], 'solved');
    await app.store.flush();
    expect([app.state().isStorageNearlyFull, app.storage.entries.has(RESERVE_KEY)]).toEqual([false, true]);
    expect((await relaunch(app)).picture()).toEqual(app.picture());
  });

  test('it holds many evenings, and after that deleting a profile makes room for what is waiting', async () => {
    expect(await playUntilUnsaved()).toBeGreaterThan(700);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(app.state().unsaved).toBe('failing');

    app.actions.deleteProfile(app.state().players[1].profile.id);

    expect((await relaunch(app)).picture()).toEqual(app.picture());
    expect(app.state().unsaved).toBeUndefined();
  });

  test('a write that hangs counts as unsaved until it lands', async () => {
    const answer = app.storage.hang();
    app.play(catalogue.puzzles[0], 'solved');
    await jest.advanceTimersByTimeAsync(2_000);
    expect(app.state().unsaved).toBe('hanging');

    answer();
    expect((await relaunch(app)).picture()).toEqual(app.picture());
    expect(app.state().unsaved).toBeUndefined();
  });

  test('a long list that becomes a short one is whole after a kill', async () => {
    app.actions.savePart('saved', () => Array.from({ length: 300 }, (_, index) => `id${index}`));
    await app.store.flush();
    app.actions.savePart('saved', () => ['last']);

    const kills = await killsDuring(app.storage, app.store.flush);
    const reopened = await Promise.all(kills.map((killed) => launch(catalogue, killed)));
    expect(reopened.map(({ state }) => state().players[0]?.saved)).toEqual([['last']]);
  });
});
