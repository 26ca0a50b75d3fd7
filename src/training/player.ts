import type { Catalogue } from '../catalogue/catalogue';
import { type Attempt, hasResult } from './attempt';
import { foldResults } from './foldResults';
import { gatherParts, PARTS, type Parts } from './parts';
import type { Profile } from './profile';
import { emptyProgress, type Progress } from './progress';
import { foldRuns, type Runs, withAnswer } from './runs';

/** All that is stored of a profile. */
export interface SavedPlayer extends Parts {
  readonly profile: Profile;
}

/** A profile with all that is derived from its attempts. */
export interface Player extends Omit<SavedPlayer, 'attempts' | 'runEvents'> {
  /** Every attempt that was solved or failed, at puzzles and exercises alike, oldest first. */
  readonly results: readonly Attempt[];
  readonly progress: Progress;
  readonly runs: Runs;
}

export function withoutHistory(profile: Profile): SavedPlayer {
  return { profile, ...gatherParts((name) => PARTS[name].initial) };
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

/** Under another starting rating, the same changes add up from there. */
export function withProfile(player: Player, profile: Profile): Player {
  if (profile.startRating === player.profile.startRating) return { ...player, profile };
  const fresh = emptyProgress(player.progress.catalogue, profile.startRating);
  return { ...player, profile, progress: foldResults(fresh, player.results) };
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
