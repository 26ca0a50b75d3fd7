import { createProfileStore } from '../../src/storage/profileStore';
import { MemoryStorage } from '../../test/fakes/memoryStorage';
import type { Driver } from '../../tools/browser/driver';
import { catalogue } from '../../tools/browser/puzzles';
import { expect, storedEntries } from '../fixtures';

/** If there is a board, it draws the position that a screen reader is told of, in English. */
export async function expectTrueBoard(app: Driver) {
  if ((await app.get('board').count()) === 0) return;
  const words = (await app.get('position').getAttribute('aria-label')).toLowerCase();
  const told = [...words.matchAll(/(white|black): ([^.]*)/g)].flatMap(([, color, groups]) =>
    groups.split('; ').flatMap((group) => {
      const [role, ...squares] = group.split(/,? /);
      return squares.map((square) => `${square} ${color} ${role}`);
    }),
  );
  expect(told.length).toBeGreaterThan(1);
  expect(await app.get('sliding-piece').count()).toBe(0);
  expect(await app.drawnBoard()).toEqual(told.sort());
}

/**
 * Only the first result of a catalogue puzzle has changed the rating, by the specification's formula, and the
 * rating on Home is the start plus those changes.
 */
export async function expectTrueRating(app: Driver) {
  const { players } = await createProfileStore(new MemoryStorage(await storedEntries(app))).peek(catalogue);
  const [{ profile, attempts }] = players;
  const decided = new Set<string>();
  let tenths = profile.startRating;
  const owed = attempts.map(({ puzzleId, result }) => {
    const puzzle = catalogue.find(puzzleId);
    if (!puzzle || result === 'abandoned' || decided.has(puzzleId)) return 0;
    decided.add(puzzleId);
    const expected = 1 / (1 + 10 ** ((puzzle.difficulty - tenths / 10) / 400));
    const change = result === 'solved' ? Math.round(200 * (1 - expected)) : 0 - Math.round(200 * expected);
    tenths += change;
    return change;
  });
  expect(decided.size).toBeGreaterThan(0);
  expect(attempts.filter(({ ratingDelta }, index) => ratingDelta !== owed[index])).toEqual([]);
  expect((await app.get('home-rating').innerText()).replace(',', '.')).toBe((tenths / 10).toFixed(1));
}
