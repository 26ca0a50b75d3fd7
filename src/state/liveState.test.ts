import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { launch, type LaunchedApp, relaunch } from '../../test/storage/launch';
import { indexCatalogue } from '../catalogue/catalogue';
import { continuation } from '../training/continue';
import { countsOf } from '../training/progress';
import type { TestRequest } from '../training/testBuilder';
import { PRACTICE } from '../../test/fakes/fakePlayer';
import { tallyOf } from '../training/attempt';
import { mapOf } from '../training/practiceSource';
import { awaitedIn } from '../training/runs';
import { finishedTests, openTest } from '../training/tests';

const catalogue = fakeCatalogue(4);
const [easy, , , even] = catalogue.group('INT', 'M1');
const REQUEST: TestRequest = { source: 'new', themes: ['M2', 'M3'], size: 5 };

let app: LaunchedApp;
let anaId: string;

beforeEach(async () => {
  app = await launch(catalogue);
  anaId = app.addProfile('Ana');
});

describe('profiles', () => {
  test('a lone profile is active, when it is saved and at launch; of several, none is at launch', async () => {
    expect((await relaunch(app)).player().profile.name).toBe('Ana');
    app.addProfile('Ben');
    expect(app.player().profile.name).toBe('Ana');
    expect((await relaunch(app)).player()).toBeUndefined();
  });

  test('saving one form twice makes one profile, and a refused form makes none', () => {
    const form = { ...app.actions.draftProfile(), name: 'Ben' };
    expect([app.actions.saveProfile(form).ok, app.actions.saveProfile(form).ok]).toEqual([true, true]);
    app.addProfile('ben');
    expect(app.state().players.map(({ profile }) => profile.referenceElo)).toEqual([1500, 1200]);
  });

  test('editing the reference Elo changes neither rating nor level', async () => {
    app.actions.saveProfile({ ...app.actions.draftProfile(anaId), elo: '2400' });
    const { profile, progress } = (await relaunch(app)).player();
    expect([profile.referenceElo, profile.level, progress.rating]).toEqual([2400, 'INT', 15_000]);
  });

  test('deleting a profile leaves the storage as it was without it, whatever its screens still send', async () => {
    await app.store.flush();
    const before = new Map(app.storage.entries);
    const benId = app.addProfile('Ben');
    app.actions.chooseProfile(benId);
    app.play(easy, 'solved');
    const open = app.actions.beginAttempt(even, PRACTICE);
    await app.store.flush();

    app.actions.deleteProfile(benId);
    app.actions.recordAttempt(open, { result: 'abandoned', activeMs: 1 });
    await app.store.flush();

    expect(app.player()).toBeUndefined();
    expect(app.storage.entries).toEqual(before);
  });
});

describe('attempts', () => {
  test('the first is rated by its stake, and a repeat only sets a better time', () => {
    expect(app.actions.beginAttempt(even, PRACTICE)).toMatchObject({
      stake: { gain: 100, loss: 100 },
      hintsAllowed: false,
    });
    expect(app.play(even, 'solved', 40_000.4)).toEqual({
      attempt: expect.objectContaining({ rated: true, ratingDelta: 100 }),
      rating: 15_100,
      bestMs: 40_000,
      newBest: false,
    });

    expect(app.actions.beginAttempt(even, PRACTICE)).toMatchObject({
      stake: undefined,
      bestMs: 40_000,
      hintsAllowed: true,
    });
    expect(app.actions.beginAttempt(even, { rated: true, hints: false }).hintsAllowed).toBe(false);
    expect(app.play(even, 'solved', 25_000)).toEqual({
      attempt: expect.objectContaining({ rated: false, ratingDelta: 0 }),
      rating: 15_100,
      bestMs: 25_000,
      newBest: true,
    });
    expect(app.play(even, 'solved', 30_000)).toMatchObject({ bestMs: 25_000, newBest: false });
    app.play(even, 'solved', 20_900);
    expect(app.play(even, 'solved', 20_100)).toMatchObject({ bestMs: 20_100, newBest: false });
  });

  test('an attempt ends once, and a second one for the same puzzle is not rated', async () => {
    const [open, spare] = [
      app.actions.beginAttempt(even, PRACTICE),
      app.actions.beginAttempt(even, PRACTICE),
    ];
    const outcome = app.actions.recordAttempt(open, { result: 'solved', activeMs: 1 });

    expect(app.actions.recordAttempt(open, { result: 'abandoned', activeMs: 2 })).toBe(outcome);
    expect(app.actions.recordAttempt(spare, { result: 'failed', activeMs: 3 }).attempt.rated).toBe(false);
    await app.store.flush();
    expect(await app.store.peek(catalogue)).toMatchObject({ players: [{ attempts: { length: 2 } }] });
  });

  test('an attempt goes to the profile that began it', () => {
    const open = app.actions.beginAttempt(even, PRACTICE);
    app.actions.chooseProfile(app.addProfile('Ben'));
    app.actions.recordAttempt(open, { result: 'failed', activeMs: 1 });
    expect(app.state().players.map(({ progress }) => progress.rating)).toEqual([14_900, 15_000]);
  });

  test('the puzzle in hand survives a kill', async () => {
    app.actions.rememberPuzzle(easy, mapOf(easy));
    expect(continuation((await relaunch(app)).player())?.puzzle).toBe(easy);
  });

  test('progress on a puzzle that the catalogue lacks is ignored, and kept with its rating change', async () => {
    app.play(even, 'failed');
    const without = await relaunch(
      app,
      indexCatalogue(catalogue.puzzles.filter((puzzle) => puzzle !== even)),
    );
    expect(without.player().progress).toMatchObject({ rating: 14_900, mistakes: [] });

    without.play(easy, 'solved');
    expect(countsOf((await relaunch(without, catalogue)).player().progress)).toMatchObject({
      solved: 1,
      failed: 1,
    });
  });
});

describe('tests', () => {
  const open = () => openTest(app.player().runs)!;
  function startTest() {
    const { id, puzzleIds } = app.actions.startTest(REQUEST)!.plan;
    return { id, puzzles: puzzleIds.map((each) => catalogue.find(each)!) };
  }

  test('a test starts once, resumes where it was and ends in the history with its score', async () => {
    const { id, puzzles } = startTest();
    expect(app.actions.startTest(REQUEST)?.plan.id).toBe(id);
    app.answer('solved');
    expect(countsOf(app.player().progress, 'INT', puzzles[0].theme).solved).toBe(1);
    app.answer('failed');
    app.answer('abandoned');

    app = await relaunch(app);
    expect(awaitedIn(open())).toBe(puzzles[2].id);
    for (let left = 3; left > 0; left--) app.answer('solved');

    const { runs, progress } = app.player();
    const [{ plan, answers }] = finishedTests(runs);
    expect([open(), plan.id]).toEqual([undefined, id]);
    expect(tallyOf(answers)).toMatchObject({ solved: 4, ratingDelta: progress.rating - 15_000 });
    expect(answers.map(({ result }) => result)).toEqual(['solved', 'failed', 'solved', 'solved', 'solved']);
  });

  test('a puzzle cannot be answered twice, and one that was rated meanwhile is answered unrated', () => {
    const { id, puzzles } = startTest();
    app.answer('failed');
    app.play(puzzles[0], 'solved', 1, id);
    app.play(puzzles[1], 'failed');
    app.answer('solved');

    expect(open()?.answers).toMatchObject([
      { result: 'failed', rated: true },
      { result: 'solved', rated: false },
    ]);
  });

  test('discarding keeps the answers given, and discarding again spares the next test', async () => {
    const { id } = startTest();
    app.answer('solved');
    app.actions.closeRun(id);
    expect((await relaunch(app)).player()).toMatchObject({
      runs: [{ isClosed: true }],
      progress: { results: 1 },
    });

    const next = app.actions.startTest(REQUEST);
    app.actions.closeRun(id);
    expect(open()).toBe(next);
  });

  test('an open test goes on without the puzzles that the catalogue has lost', async () => {
    const { puzzles } = startTest();
    const kept = (puzzle: (typeof puzzles)[number]) => puzzle.theme !== puzzles[0].theme;
    app = await relaunch(app, indexCatalogue(catalogue.puzzles.filter(kept)));
    expect(open().plan.puzzleIds).toEqual(puzzles.filter(kept).map(({ id }) => id));
    expect(awaitedIn(open())).toBe(puzzles[1].id);
  });
});

describe('two browser tabs', () => {
  test('keep the results of both, and rate a puzzle once', async () => {
    const other = await relaunch(app);
    app.play(even, 'solved');
    await app.store.flush();
    other.play(even, 'solved');
    const { ratingDelta } = other.play(easy, 'failed').attempt;
    await other.actions.refresh();
    await app.actions.refresh();

    expect(app.player().progress).toMatchObject({ results: 3, rating: 15_100 + ratingDelta });
    expect(other.picture()).toEqual(app.picture());
  });

  test('do not bring back a profile that one of them deleted', async () => {
    const other = await relaunch(app);
    app.actions.deleteProfile(anaId);
    await app.store.flush();
    other.play(even, 'solved');
    other.actions.setLevel('ADV');

    expect((await relaunch(other)).state()).toMatchObject({ phase: 'ready', players: [] });
  });

  test('a refresh undoes nothing that happens during it', async () => {
    await app.store.flush();
    const multiGet = app.storage.multiGet.bind(app.storage);
    app.storage.multiGet = (keys) => multiGet(keys).finally(() => app.play(even, 'solved'));
    await app.actions.refresh();
    expect(app.player().progress.rating).toBe(15_100);
  });
});
