import { type Level, levelOfRating } from '../catalogue/puzzle';
import type { Player } from './player';
import { type Tenths, toPoints } from './rating';

/** With K = 20, a run of luck fades from the rating over about 35 puzzles. */
export const PUZZLES_TO_SETTLE = 40;

const bandOf = (rating: Tenths): Level => levelOfRating(toPoints(rating));

/**
 * Another level, whose band the rating has entered and stayed in while the player trained at the present one.
 * A player who chose a level with the rating already outside its band did so on purpose.
 */
export function settledLevel({ profile, progress }: Pick<Player, 'profile' | 'progress'>): Level | undefined {
  const { rated } = progress;
  const band = bandOf(progress.rating);
  if (band === profile.level) return undefined;
  let crossing = rated.length;
  while (crossing > 0 && bandOf(rated[crossing - 1].rating) === band) crossing--;
  const hasCrossed = crossing > 0 || bandOf(profile.startRating) !== band;
  if (!hasCrossed || rated.length - crossing < PUZZLES_TO_SETTLE) return undefined;
  const telling = [rated[crossing], ...rated.slice(-PUZZLES_TO_SETTLE)];
  return telling.every(({ puzzle }) => puzzle?.level === profile.level) ? band : undefined;
}
