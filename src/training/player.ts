import type { Catalogue } from '../catalogue/catalogue';
import type { Attempt } from './attempt';
import type { Profile } from './profile';
import { emptyProgress, foldAttempts, type Progress } from './progress';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { answerOpenTest, foldTests, type TestEvent, type Tests } from './tests';

/** The last puzzle opened in practice. */
export interface Bookmark {
  readonly puzzleId: string;
  /** How many results the puzzle had then. While it has no more, it is unfinished. */
  readonly results: number;
}

/** All that is stored of a profile. */
export interface SavedPlayer {
  readonly profile: Profile;
  readonly settings: Settings;
  readonly bookmark: Bookmark | undefined;
  readonly attempts: readonly Attempt[];
  readonly testEvents: readonly TestEvent[];
}

/** A profile with all that is derived from its attempts. */
export interface Player extends Omit<SavedPlayer, 'attempts' | 'testEvents'> {
  readonly progress: Progress;
  readonly tests: Tests;
}

export function withoutHistory(profile: Profile): SavedPlayer {
  return { profile, settings: DEFAULT_SETTINGS, bookmark: undefined, attempts: [], testEvents: [] };
}

export function restorePlayer({ attempts, testEvents, ...saved }: SavedPlayer, catalogue: Catalogue): Player {
  return {
    ...saved,
    progress: foldAttempts(emptyProgress(catalogue, saved.profile.startRating), attempts),
    tests: foldTests(testEvents, attempts, catalogue),
  };
}

export function withAttempt(player: Player, attempt: Attempt): Player {
  return {
    ...player,
    progress: foldAttempts(player.progress, [attempt]),
    tests: answerOpenTest(player.tests, attempt),
  };
}
