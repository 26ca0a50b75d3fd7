import type { Catalogue } from '../src/catalogue/catalogue';
import type { KeyValueStorage } from '../src/storage/keyValueStorage';
import { writeProfileKeys } from '../src/storage/lifecycle';
import { generateHistory, type HistoryOptions } from './demoHistory';

export const DEMO_PROFILES = {
  livedIn: { name: 'Lucía', referenceElo: 1400, attempts: 150, mistakes: 7, finishedTests: 4, days: 24 },
  nearlyNew: { name: 'Tom', referenceElo: 1000, attempts: 3, mistakes: 1, days: 1 },
  veteran: {
    name: 'Maximiliano Wolfgang',
    referenceElo: 1600,
    attempts: 30_000,
    mistakes: 2_000,
    finishedTests: 120,
    openTest: true,
    days: 1_100,
  },
} as const satisfies Record<string, HistoryOptions>;

/** Writes up to five generated profiles into an empty storage, by the code that the app creates them with. */
export async function writeDemoProfiles(
  storage: KeyValueStorage,
  catalogue: Catalogue,
  profiles: readonly HistoryOptions[] = Object.values(DEMO_PROFILES),
): Promise<void> {
  for (const [slot, options] of profiles.entries()) {
    await writeProfileKeys(storage, generateHistory(catalogue, { slot, ...options }));
  }
}
