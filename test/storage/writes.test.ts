import * as fc from 'fast-check';
import { deepStrictEqual } from 'node:assert';

import { openTest } from '../../src/training/tests';
import { IosStorage } from '../fakes/iosStorage';
import { MemoryStorage } from '../fakes/memoryStorage';
import { catalogue, expectConsistent, histories, killsDuring, launchAfter, type Step } from './histories';
import { launch } from './launch';

const times = (count: number, name: string, run: Step['run']) =>
  Array<Step>(count).fill({ name, input: null, run });

/** The random histories change with the table of parts, so this one makes sure of the rarer cases. */
const EVERY_CASE = {
  earlierAttempts: [120],
  steps: [
    ...times(1, 'start', ({ actions }) => actions.startTest({ source: 'mistakes', themes: [], size: 5 })),
    ...times(5, 'answer', (app) => app.answer('solved')),
    ...times(40, 'play', (app) => app.play(catalogue.puzzles[0], 'failed')),
    ...times(1, 'create', (app) => app.addProfile('Ben')),
    ...times(1, 'delete', (app) => app.actions.deleteProfile(app.player().profile.id)),
  ],
};

const withBookmarksOf = (source: any, picture: any) => ({
  ...picture,
  players: picture.players.map((player: any, index: number) => ({
    ...player,
    bookmarks: source.players[index].bookmarks,
  })),
});

beforeAll(() => jest.useFakeTimers());

test('a kill after any write leaves each action whole or undone, and one write commits a result', async () => {
  const seen = { newPage: 0, halfDeleted: 0, halfCreated: 0, finishedTest: 0 };
  await fc.assert(
    fc.asyncProperty(histories, async ({ earlierAttempts, steps }) => {
      const app = await launchAfter(earlierAttempts);
      let after = app.picture();
      for (const { name, run } of steps) {
        const before = after;
        run(app);
        after = app.picture();
        const kills = await killsDuring(app.storage, app.store.flush);
        if (kills.length === 0) expect(after).toEqual(before);

        const committedByLastWrite = ['create', 'edit', 'level'].includes(name);
        // A change of level first forgets an unfinished detour, which costs no progress.
        const undone = name === 'level' ? withBookmarksOf(after, before) : before;
        for (const killed of kills) {
          const reopened = await launch(catalogue, killed);
          expect(reopened.state().phase).toBe('ready');
          deepStrictEqual(
            reopened.picture(),
            committedByLastWrite && killed !== kills.at(-1) ? undone : after,
          );
          await expectConsistent(reopened);
        }

        if (name === 'play' && kills.length > 1 && app.player().progress.results > 100) seen.newPage++;
        if (name === 'delete' && kills.length > 1) seen.halfDeleted++;
        if (name === 'create' && kills.length > 1) seen.halfCreated++;
        if (name === 'answer' && kills.length > 0 && !openTest(app.player().runs)) seen.finishedTest++;
      }
    }),
    { seed: 1, numRuns: 6, examples: [[EVERY_CASE]] },
  );
  expect(Object.entries(seen).filter(([, count]) => count === 0)).toEqual([]);
});

test.each([MemoryStorage, IosStorage])(
  'while writes to %p fail play goes on, nothing unsaved passes for saved, and afterwards all lands once',
  async (Storage) => {
    const faults = fc.array(fc.constantFrom('refused' as const, 'unconfirmed' as const, undefined), {
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(histories, faults, async ({ earlierAttempts, steps }, spells) => {
        const app = await launchAfter(earlierAttempts, new Storage());
        for (const [index, { run }] of steps.entries()) {
          app.storage.writeFault = spells[Math.floor((index * spells.length) / steps.length)];
          const wasUnsaved = app.state().unsaved;
          run(app);
          const landed = await app.store.flush();
          expect(app.state().unsaved).toBe(landed ? undefined : 'failing');
          if (!landed || !wasUnsaved) continue;
          expect((await launch(catalogue, new MemoryStorage(app.storage.entries))).picture()).toEqual(
            app.picture(),
          );
        }

        app.storage.writeFault = undefined;
        await jest.runAllTimersAsync();

        expect(app.state().unsaved).toBeUndefined();
        const reopened = await launch(catalogue, app.storage);
        expect(reopened.picture()).toEqual(app.picture());
        await expectConsistent(reopened);
      }),
      { seed: 2, numRuns: 20 },
    );
  },
);
