import type { Catalogue } from '../catalogue/catalogue';
import { type Attempt, hasResult } from './attempt';
import type { Bookmarks } from './bookmarks';
import type { Profile } from './profile';
import { emptyProgress, foldResults, type Progress } from './progress';
import type { RunEvent } from './runPlan';
import { foldRuns, type Runs, withAnswer } from './runs';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** All that is stored of a profile. */
export interface SavedPlayer {
  readonly profile: Profile;
  readonly settings: Settings;
  readonly bookmarks: Bookmarks;
  readonly attempts: readonly Attempt[];
  readonly runEvents: readonly RunEvent[];
}

/** A profile with all that is derived from its attempts. */
export interface Player extends Omit<SavedPlayer, 'attempts' | 'runEvents'> {
  /** Every attempt that was solved or failed, at puzzles and exercises alike, oldest first. */
  readonly results: readonly Attempt[];
  readonly progress: Progress;
  readonly runs: Runs;
}

export function withoutHistory(profile: Profile): SavedPlayer {
  return { profile, settings: DEFAULT_SETTINGS, bookmarks: [], attempts: [], runEvents: [] };
}

export function restorePlayer({ attempts, runEvents, ...saved }: SavedPlayer, catalogue: Catalogue): Player {
  const results = attempts.filter(hasResult);
  return {
    ...saved,
    results,
    progress: foldResults(emptyProgress(catalogue, saved.profile.startRating), results),
    runs: foldRuns(runEvents, results, catalogue),
  };
}

export function withAttempt(player: Player, attempt: Attempt): Player {
  if (!hasResult(attempt)) return player;
  return {
    ...player,
    results: player.results.concat(attempt),
    progress: foldResults(player.progress, [attempt]),
    runs: withAnswer(player.runs, attempt),
  };
}
