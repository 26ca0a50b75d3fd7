import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import { seededRandom } from '../../test/fakes/seeded';
import type { Player } from './player';
import { drawTest, mistakesNeeded, previewTest, type TestRequest } from './testBuilder';

const catalogue = fakeCatalogue(12);
const fresh = fakePlayer(catalogue);
const matesInTwo = catalogue.group('INT', 'M2');
const NEW: TestRequest = { source: 'new', themes: ['M2', 'M3'], size: 10 };

function draw(player: Player, request: TestRequest, seed = 1) {
  const ids = drawTest(player, request, seededRandom(seed))?.puzzleIds ?? [];
  expect(new Set(ids).size).toBe(previewTest(player, request).size);
  return ids.map((id) => player.progress.catalogue.find(id)!);
}

test('a test from mistakes needs five, and uses them all when it asks for more', () => {
  const request: TestRequest = { source: 'mistakes', themes: [], size: 10 };
  const four = afterPlaying(fresh, 'failed', matesInTwo.slice(0, 4));
  expect(mistakesNeeded(four.progress)).toBe(1);
  expect(previewTest(four, request).problem).toBe('tooFewMistakes');
  expect(draw(four, request)).toEqual([]);

  const five = afterPlaying(four, 'failed', [matesInTwo[4]]);
  expect(new Set(draw(five, request))).toEqual(new Set(matesInTwo.slice(0, 5)));
});

test('new puzzles are drawn at random, evenly over the themes, from the current level', () => {
  const puzzles = draw(fresh, NEW);
  expect(puzzles.filter((puzzle) => puzzle.level === 'INT' && puzzle.theme === 'M2')).toHaveLength(5);
  expect(puzzles.filter((puzzle) => puzzle.level === 'INT' && puzzle.theme === 'M3')).toHaveLength(5);
  expect(draw(fresh, NEW, 2)).not.toEqual(puzzles);
});

test('a theme that runs out of unseen puzzles leaves its share to the others', () => {
  const player = afterPlaying(fresh, 'failed', matesInTwo.slice(1));
  expect(draw(player, NEW).filter((puzzle) => puzzle.theme === 'M2')).toEqual([matesInTwo[0]]);
  expect(draw(player, { ...NEW, size: 20 })).toHaveLength(13);
});

test('new puzzles lie near the rating', () => {
  const puzzles = draw(fakePlayer(fakeCatalogue(1_000), 1450), { ...NEW, size: 20 });
  expect(Math.max(...puzzles.map((puzzle) => Math.abs(puzzle.difficulty - 1450)))).toBeLessThanOrEqual(40);
});

test('the preview names why no test can be built', () => {
  const seenAll = afterPlaying(fresh, 'solved', matesInTwo);
  expect(previewTest(fresh, { ...NEW, themes: [] }).problem).toBe('noThemes');
  expect(previewTest(seenAll, { ...NEW, themes: ['M2'] }).problem).toBe('noNewPuzzles');
  expect(previewTest(fakePlayer(catalogue, 2400), { ...NEW, themes: ['M1'] }).problem).toBe('noNewPuzzles');
});
