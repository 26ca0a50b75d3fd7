import { writeDemoProfiles } from '../../dev/demoProfiles';
import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { MemoryStorage } from '../../test/fakes/memoryStorage';
import { launch, relaunch } from '../../test/storage/launch';
import { DEVICE_KEY } from './keys';

const catalogue = fakeCatalogue(30);
let storage: MemoryStorage;

/** Of Ana, the first profile. */
const keyEnding = (part: string) => [...storage.entries.keys()].find((key) => key.endsWith(part))!;

async function repairAna() {
  const app = await launch(catalogue, storage);
  await app.actions.repair();
  return { app, report: app.state().repairReport?.profiles.find(({ profile }) => profile.name !== 'Ben') };
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new MemoryStorage([['another-app', 'not JSON']]);
  await writeDemoProfiles(storage, catalogue, [
    { name: 'Ana', attempts: 100 },
    { name: 'Ben', attempts: 10 },
  ]);
});

test.each<[string, (lines: string[]) => string[], number]>([
  ['cut short', (lines) => [...lines.slice(0, 41), lines[41].slice(0, -3)], 40],
  ['with one bad row', (lines) => lines.with(7, '["id",7],'), 99],
])('Repair keeps every whole row of a page %s', async (_, damage, attemptsKept) => {
  const key = keyEnding(':attempts:0');
  storage.entries.set(key, damage(storage.entries.get(key)!.split('\n')).join('\n'));

  expect((await repairAna()).report).toMatchObject({ attemptsKept, lost: ['attempts'] });
  expect(storage.entries.get('another-app')).toBe('not JSON');
});

test('a profile that has lost both copies of its record keeps its progress under a number', async () => {
  storage.entries.set(keyEnding(':record'), '{');
  storage.entries.set(keyEnding(':spare'), '{');
  expect((await repairAna()).report).toMatchObject({
    profile: { name: '#1', avatar: 0 },
    attemptsKept: 100,
    lost: ['details'],
  });
});

test.each([null, '[\n["cut'])(
  'a page that becomes %j while the app runs costs no later result',
  async (text) => {
    const app = await launch(catalogue, storage);
    const key = keyEnding(':attempts:0');
    if (text) storage.entries.set(key, text);
    else storage.entries.delete(key);
    app.actions.chooseProfile(app.state().players[0].profile.id);
    app.play(catalogue.puzzles[0], 'solved');
    await app.store.flush();

    expect((await repairAna()).report).toMatchObject({ attemptsKept: 1, lost: ['attempts'] });
  },
);

test('a Repair that cannot write says so, and can be tried again', async () => {
  storage.entries.delete(keyEnding(':settings'));
  storage.writeFault = 'refused';
  const { app } = await repairAna();
  expect(app.state()).toMatchObject({ phase: 'corrupt', repairFailed: true });

  storage.writeFault = undefined;
  await Promise.all([app.actions.repair(), app.actions.repair()]);
  expect(app.state()).toMatchObject({ phase: 'ready', repairFailed: false });
  expect(app.state().repairReport?.profiles[0].lost).toEqual(['settings']);
});

test.each([0, 1])(
  'a newer format is refused and left untouched, after %i failed reads',
  async (failingReads) => {
    storage.entries.set(DEVICE_KEY, '{"format":2}');
    storage.entries.set(keyEnding(':attempts:0'), 'something new');
    storage.failingReads = failingReads;
    const before = new Map(storage.entries);

    const { app } = await repairAna();
    app.actions.setAppearance('dark');
    app.addProfile('Eva');
    await app.store.flush();

    expect(app.state().phase).toBe('newerFormat');
    expect(storage.entries).toEqual(before);
  },
);

test('on a full disk, deleting a profile makes room for the results that are waiting', async () => {
  const app = await launch(catalogue, storage);
  const [ana, ben] = app.state().players;
  storage.capacity = storage.size;
  app.actions.chooseProfile(ben.profile.id);
  app.play(catalogue.puzzles[99], 'solved');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.state().savesFailing).toBe(true);

  app.actions.deleteProfile(ana.profile.id);

  expect((await relaunch(app)).player().progress.results).toBe(ben.progress.results + 1);
  expect(app.state().savesFailing).toBe(false);
});
