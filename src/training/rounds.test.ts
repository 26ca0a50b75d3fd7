import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { launch, relaunch } from '../../test/storage/launch';
import { tallyOf } from './attempt';
import { nextRoundOf, nextSavedRound, openSavedRound, roundsOfTest, savedRounds } from './rounds';
import { finishedTests, openTest } from './tests';

const catalogue = fakeCatalogue(10);

async function ana() {
  const app = await launch(catalogue);
  app.addProfile('Ana');
  return app;
}

test('a test taken again, from any of its rounds, has the same puzzles and rates none twice', async () => {
  const app = await ana();
  const finish = (solved: number) => {
    for (let index = 0; openTest(app.player().runs); index++)
      app.answer(index < solved ? 'solved' : 'failed');
    return finishedTests(app.player().runs)[0];
  };
  const [first] = [1, 0].map((solved) => {
    app.actions.startTest({ source: 'new', themes: ['M1'], size: 5 });
    return finish(solved);
  });
  const { rating } = app.player().progress;
  const last = [3, 5].reduce((round, solved) => {
    app.actions.startRun((_, random) => nextRoundOf(round, random));
    return finish(solved);
  }, first);

  const { runs, progress, bookmarks } = (await relaunch(app)).player();
  const rounds = roundsOfTest(runs, last);
  expect(rounds.map(({ answers }) => tallyOf(answers).solved)).toEqual([1, 3, 5]);
  expect(new Set(rounds.map(({ plan }) => [...plan.puzzleIds].sort().join())).size).toBe(1);
  expect([progress.rating, bookmarks, finishedTests(runs).length]).toEqual([rating, [], 4]);
});

test('a round takes each saved puzzle once, and a new round replaces one left half-way', async () => {
  const app = await ana();
  const [one, two] = catalogue.puzzles;
  expect(app.actions.startRun(nextSavedRound)).toBeUndefined();
  app.actions.savePart('saved', () => [one.id, 'gone', two.id, one.id]);
  app.play(one, 'solved', 1, app.actions.startRun(nextSavedRound)?.plan.id);
  const { plan } = app.actions.startRun(nextSavedRound)!;
  expect([...plan.puzzleIds].sort()).toEqual([one.id, two.id]);

  [one, two].forEach((puzzle) => app.play(puzzle, 'solved', 1, plan.id));
  expect(savedRounds(app.player().runs).map((round) => round.plan)).toEqual([plan]);
  expect(openSavedRound(app.player().runs)).toBeUndefined();
});
