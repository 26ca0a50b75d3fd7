import * as fc from 'fast-check';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { FORMAT } from '../../src/storage/deviceRecord';
import { RESERVE_KEY } from '../../src/storage/keys';
import { fakeCatalogue } from '../fakes/fakeCatalogue';
import { PRACTICE } from '../fakes/fakePlayer';
import { MemoryStorage } from '../fakes/memoryStorage';
import { launch } from '../storage/launch';
import { changesTo, PLAIN_PARTS, runRequests } from '../storage/valuesOf';
import firstFormat from './format-1.json';

const DRAWS = { seed: 1, numRuns: 30 };
const byLength = (first: unknown, second: unknown) => JSON.stringify(second).length - JSON.stringify(first).length;

/** The first snapshot's household, whose second player then fills every part and starts every kind of run. */
async function takeSnapshot() {
  const catalogue = fakeCatalogue(4);
  const { actions, state, clock, store, storage } = await launch(catalogue, new MemoryStorage(Object.entries(firstFormat)));
  actions.chooseProfile(state().players[1].profile.id);
  for (const name of PLAIN_PARTS) actions.savePart(name, () => fc.sample(changesTo(name), DRAWS).sort(byLength)[0]);
  for (const request of fc.sample(runRequests, DRAWS)) actions.closeRun(actions.startRun(() => request)!.plan.id);
  const attempt = actions.beginAttempt(catalogue.puzzles[0], PRACTICE);
  clock.advance(9_000);
  actions.recordAttempt(attempt, { result: 'failed', activeMs: 8_000, wrongMove: { step: 1, uci: 'e7e8n' } });
  await store.flush();

  storage.entries.delete(RESERVE_KEY);
  const text = JSON.stringify(Object.fromEntries(storage.entries), null, 2);
  // A released snapshot stands for what is on players' phones, so none is overwritten.
  writeFileSync(join(__dirname, `format-${FORMAT}.json`), `${text}\n`, { flag: 'wx' });
}

void takeSnapshot();
