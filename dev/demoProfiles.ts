import type { Catalogue } from '../src/catalogue/catalogue';
import { NAMED_MATES } from '../src/chess/patterns/tags';
import { FIRST_STEPS } from '../src/features/learn/firstSteps';
import type { KeyValueStorage } from '../src/storage/keyValueStorage';
import { writeProfileKeys } from '../src/storage/lifecycle';
import { generateHistory, type HistoryOptions } from './demoHistory';

export const DEMO_PROFILES = {
  livedIn: {
    name: 'Lucía',
    referenceElo: 1400,
    attempts: 380,
    mistakes: 7,
    solvedLater: 0.17,
    weakAt: 'sacrifice',
    finishedTests: 4,
    days: 110,
    streak: 11,
    saved: 12,
    repeatsTest: true,
    lessons: NAMED_MATES.slice(0, 9),
    sprints: [9, 12, 11, 15, 14, 13, 17, 16, 19, 18, 23, 20],
    reviewsUntil: 1,
  },
  beginner: {
    name: 'Tom',
    referenceElo: 800,
    attempts: 0,
    days: 4,
    lessons: FIRST_STEPS.slice(0, 8),
    sprints: [5, 8],
  },
  /** Her rating has settled in the next level's band. */
  climber: {
    name: 'Inés',
    referenceElo: 1720,
    attempts: 110,
    mistakes: 12,
    solvedLater: 0.1,
    easiest: 1700,
    days: 30,
    streak: 2,
    sprints: [21, 26, 24],
  },
  veteran: {
    name: 'Maximiliano Wolfgang',
    referenceElo: 1600,
    attempts: 30_000,
    mistakes: 2_000,
    finishedTests: 120,
    openTest: true,
    days: 1_100,
    streak: 140,
    weakAt: 'quietMove',
    saved: 40,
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
