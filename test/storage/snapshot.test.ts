import { countsOf, dueReviews, progressOn } from '../../src/training/progress';
import { continuePuzzle } from '../../src/training/continue';
import { fakeCatalogue } from '../fakes/fakeCatalogue';
import { MemoryStorage } from '../fakes/memoryStorage';
import snapshot from '../snapshots/format-1.json';
import { launch, relaunch } from './launch';

// The snapshot stands for what is on players' phones. Never regenerate it: make the code read it.
test('format 1 opens, and play goes on in it', async () => {
  const catalogue = fakeCatalogue(4);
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
  expect(lucia.settings).toMatchObject({
    coordinates: true,
    sound: false,
    autoFlip: true,
    notation: 'letters',
    input: 'tap',
  });
  expect(lucia.progress.rating).toBe(15_085);
  expect(countsOf(lucia.progress)).toMatchObject({ solved: 7, failed: 1 });
  expect(progressOn(lucia.progress, even)).toMatchObject({ status: 'solved', bestMs: 25_000 });
  expect(dueReviews(lucia.progress, Date.UTC(2026, 0, 17))).toHaveLength(1);
  expect(continuePuzzle(lucia)).toBe(unfinished);
  expect(lucia.tests.history).toMatchObject([{ source: 'new', themes: ['M2', 'M3'], correct: 4 }]);
  expect(lucia.tests.open).toMatchObject({ themes: ['M4', 'M5P'], answers: [{ solved: true }] });
  expect(oneil.profile).toMatchObject({ name: "O'Neil ♞", level: 'HIGH', avatar: 1 });

  app.actions.chooseProfile(oneil.profile.id);
  app.play(even, 'failed');
  expect((await relaunch(app)).picture()).toEqual(app.picture());
});
