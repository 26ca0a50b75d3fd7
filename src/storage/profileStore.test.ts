import { writeDemoProfiles } from '../../dev/demoProfiles';
import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { MemoryStorage } from '../../test/fakes/memoryStorage';
import { keyEnding, launch, relaunch, repaired } from '../../test/storage/launch';
import { PART_NAMES, PARTS } from '../training/parts';
import { DEFAULT_SETTINGS } from '../training/settings';
import { FORMAT } from './deviceRecord';
import { DEVICE_KEY, nameIn, ownerOf, profileKey } from './keys';

const catalogue = fakeCatalogue(30);
let storage: MemoryStorage;
let anaId: string;

/** Of Ana, the first profile. Undefined removes the key. */
function rewrite(name: string, change: (text: string) => string | undefined) {
  const key = profileKey(anaId, name);
  const text = change(storage.entries.get(key)!);
  if (text === undefined) storage.entries.delete(key);
  else storage.entries.set(key, text);
}

const setFields = (name: string, fields: object) =>
  rewrite(name, (text) => JSON.stringify({ ...JSON.parse(text), ...fields }));

async function repairAna() {
  const app = await repaired(catalogue, storage);
  const report = app.state().repairReport;
  app.actions.chooseProfile(anaId);
  return {
    app,
    kept: report?.attemptsKept.get(anaId),
    losses: report?.losses.map(({ what, fate }) => `${what} ${fate}`),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new MemoryStorage([['another-app', 'not JSON']]);
  await writeDemoProfiles(storage, catalogue, [
    { name: 'Ana', attempts: 200, referenceElo: 1637, finishedTests: 1 },
    { name: 'Ben', attempts: 0 },
  ]);
  anaId = ownerOf(keyEnding(storage, ':record'))!;
});

describe('a profile stored before', () => {
  test.each(PART_NAMES.filter((name) => name !== 'attempts'))(
    '%s existed opens without Repair',
    async (name) => {
      for (const key of [...storage.entries.keys()]) {
        if (ownerOf(key) === anaId && nameIn(key) === name) storage.entries.delete(key);
      }
      for (const copy of ['ledger', 'spareLedger']) setFields(copy, { [name]: undefined });

      const { app, losses } = await repairAna();
      expect(losses).toBeUndefined();
      expect((await app.store.peek(catalogue))?.players[0][name]).toEqual(PARTS[name].initial);
    },
  );

  test('a setting existed gets its default and keeps the others', async () => {
    setFields('settings', { sound: false, pace: undefined });
    const { app, losses } = await repairAna();
    expect([losses, app.player().settings]).toEqual([undefined, { ...DEFAULT_SETTINGS, sound: false }]);
  });
});

describe('Repair', () => {
  test.each<[string, (lines: string[]) => string[], number]>([
    ['cut short', (lines) => [...lines.slice(0, -4), lines.at(-4)!.slice(0, -3)], 197],
    ['with one bad row', (lines) => lines.with(7, '["id",7],'), 199],
    ['with a date of 1e43', (lines) => lines.with(7, lines[7].replace(/,\d{13},/, ',1e43,')), 199],
  ])('keeps every sound row of a page %s', async (_, damage, kept) => {
    rewrite('attempts:1', (page) => damage(page.split('\n')).join('\n'));

    expect(await repairAna()).toMatchObject({ kept, losses: ['attempts lost'] });
    expect(storage.entries.get('another-app')).toBe('not JSON');
  });

  test('keeps the sound fields and items of a record', async () => {
    setFields('settings', { sound: false, notation: 7 });
    rewrite('lessons', () => '{"check":3,"pins":1e9}');
    rewrite('saved', () => '["one",2,"three"]');
    const { app, losses } = await repairAna();

    expect(losses?.sort()).toEqual(['lessons lost', 'saved lost', 'settings lost']);
    expect([app.player().settings, app.player().lessons, app.player().saved]).toEqual([
      { ...DEFAULT_SETTINGS, sound: false },
      { check: 3 },
      ['one', 'three'],
    ]);
  });

  test.each([
    [['ledger'], 'attempts lost'],
    [['ledger', 'spareLedger'], 'attempts maybeLost'],
  ])('notices a missing last page with %j damaged', async (copies, loss) => {
    copies.forEach((copy) => rewrite(copy, () => '{'));
    rewrite('attempts:1', () => undefined);
    expect((await repairAna()).losses).toEqual([loss]);
  });

  test('opens the app on a disk that takes no write, and reports the same until it has been read', async () => {
    rewrite('attempts:1', (page) => page.slice(0, -9));
    const report = { kept: 199, losses: ['attempts lost'] };
    storage.writeFault = 'refused';
    expect(await repairAna()).toMatchObject(report);
    storage.writeFault = undefined;
    expect(await repairAna()).toMatchObject(report);

    const { app, ...third } = await repairAna();
    expect(third).toEqual(report);
    app.actions.dismissRepairReport();
    expect((await relaunch(app)).state()).toMatchObject({ phase: 'ready', repairReport: undefined });
  });

  test.each([undefined, '[\n["cut'])('keeps a result saved after its page became %j', async (text) => {
    const { app } = await repairAna();
    rewrite('attempts:1', () => text);
    const { attempt } = app.play(catalogue.puzzles[0], 'solved');
    await app.store.flush();

    const after = await repairAna();
    expect([after.losses, after.app.player().results.at(-1)]).toEqual([['attempts lost'], attempt]);
  });
});

test.each<[string, () => void]>([
  ['a cut bookmark', () => rewrite('bookmarks', () => '[{')],
  ['both ledgers gone', () => ['ledger', 'spareLedger'].forEach((copy) => rewrite(copy, () => undefined))],
  ['a count of 9,999 pages', () => setFields('ledger', { attempts: 9_999 })],
  ['a stray page', () => rewrite('attempts:9999', () => 'stray')],
  ['a name of a million letters', () => setFields('record', { name: 'A'.repeat(1e6) })],
  ['another starting rating in the record', () => setFields('record', { startRating: 26_370 })],
  ['another starting rating in the spare', () => setFields('spare', { startRating: 16_000 })],
])('%s costs nothing and needs no Repair, even on a full disk', async (_, damage) => {
  const { profile, progress } = (await launch(catalogue, new MemoryStorage(storage.entries))).state()
    .players[0];
  damage();
  storage.writeFault = 'refused';

  const [ana] = (await launch(catalogue, storage)).state().players;
  expect([ana.profile, ana.progress.rating]).toEqual([profile, progress.rating]);
});

describe('the starting rating', () => {
  test('of a profile that lost both copies of its record is worked out from its stakes', async () => {
    for (const copy of ['record', 'spare']) rewrite(copy, () => '{');
    const { app, ...report } = await repairAna();

    expect(report).toEqual({ kept: 200, losses: ['details lost'] });
    expect(app.player().profile).toMatchObject({ name: '#1', avatar: 0, startRating: 16_370 });
  });

  test('can be corrected once when Repair had to guess it', async () => {
    for (const copy of ['record', 'spare']) rewrite(copy, () => undefined);
    const { app } = await repairAna();
    const { rating } = app.player().progress;
    const save = (fields: object) =>
      app.actions.saveProfile({ ...app.actions.draftProfile(anaId), ...fields });

    save({ name: 'Ana', elo: '2000' });
    expect(app.actions.draftProfile(anaId).start).toBe('1637');
    expect(save({ start: '17' })).toMatchObject({ errors: { start: 'eloOutOfRange' } });
    save({ start: '1.700' });
    save({ start: '2800' });

    expect(app.player().progress.rating).toBe(rating + 630);
    expect(app.actions.draftProfile(anaId).start).toBeUndefined();
    expect((await relaunch(app)).picture()).toEqual(app.picture());
  });

  test('is in doubt when its copies differ and nothing tells which is right', async () => {
    anaId = (await launch(catalogue, storage)).state().players[1].profile.id;
    setFields('record', { startRating: 24_000, referenceElo: 1500 });
    const { app, losses } = await repairAna();
    expect([losses, app.actions.draftProfile(anaId).start]).toEqual([['startRating maybeLost'], '2400']);
  });
});

test.each([
  [2, ['settings']],
  [2, ['attempts:0']],
  [5, ['spare']],
  [5, ['settings', 'attempts:0']],
])('%i profiles stay as many beside the stray keys %j', async (profiles, names) => {
  const app = await launch(catalogue, storage);
  for (let count = 2; count < profiles; count++) app.addProfile(`Player ${count}`);
  for (const name of names)
    storage.entries.set(profileKey('0', name), storage.entries.get(profileKey(anaId, name))!);

  expect((await relaunch(app)).picture()).toEqual(app.picture());
});

test.each([0, 1])(
  'a newer format is refused and left untouched, after %i failed reads',
  async (failingReads) => {
    storage.entries.set(DEVICE_KEY, `{"format":${FORMAT + 1}}`);
    rewrite('attempts:0', () => 'something new');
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
