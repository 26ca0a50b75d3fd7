import { type Puzzle, themesAt } from '../../catalogue/puzzle';
import type { Day } from '../../training/days';
import { deal, inNewOrder } from '../../training/deal';
import type { Mistake } from '../../training/mistake';
import { nearest, nearestFew, withStatus } from '../../training/nearest';
import type { Player } from '../../training/player';
import { countsOf, dueReviews, statusOf } from '../../training/progress';
import { statisticsOf } from '../../training/statistics';
import { isUnseen } from '../../training/status';
import { puzzleOfTheDay } from './puzzleOfTheDay';

/** New puzzles are drawn from this many times as many near the rating. */
const CHOICE = 8;

/** What a day holds before anything is drawn. */
interface Outline {
  readonly reviews: readonly Puzzle[];
  readonly mistakes: readonly Puzzle[];
  /** How many of the rest are new. The puzzle of the day may have been played before. */
  readonly fresh: number;
  /** The puzzle of the day. */
  readonly last: Puzzle | undefined;
}

export function outlineOf({ profile, progress, settings: { todaySize } }: Player, day: Day): Outline {
  const last = puzzleOfTheDay(progress.catalogue, profile.level, day);
  const firstOf = (entries: readonly Mistake[], count: number): Puzzle[] =>
    entries
      .slice(0, count + 1)
      .map(({ puzzle }) => puzzle)
      .filter((puzzle) => puzzle !== last)
      .slice(0, count);
  const reviews = firstOf(dueReviews(progress, day), Math.floor(todaySize / 2));
  // Those that have waited longest, so that one stubborn mistake does not come every day.
  const mistakes = firstOf(progress.mistakes.slice().reverse(), todaySize < 10 ? 1 : 2);
  const rest = todaySize - reviews.length - mistakes.length;
  const isLastARepeat = last !== undefined && !isUnseen(statusOf(progress, last));
  const fresh = Math.min(isLastARepeat ? rest - 1 : rest, countsOf(progress, profile.level).unseen);
  return { reviews, mistakes, fresh, last };
}

/** Reviews, mistakes, new puzzles with one of a weak pattern, and last the puzzle of the day. */
export function drawPuzzles(player: Player, day: Day, random: () => number): Puzzle[] {
  const {
    progress,
    profile: { level },
    settings: { todaySize },
  } = player;
  const { reviews, mistakes, last } = outlineOf(player, day);
  const drawn = [...reviews, ...mistakes];
  const room = (): number => todaySize - drawn.length - (last ? 1 : 0);
  const left = (wanted: typeof isUnseen): Puzzle[] =>
    themesAt(level)
      .flatMap((theme) => withStatus(progress, { level, theme }, wanted))
      .filter((puzzle) => puzzle !== last && !drawn.includes(puzzle));

  const { weakestPattern } = statisticsOf(progress);
  const weak =
    weakestPattern &&
    nearest(
      progress,
      left(isUnseen).filter(({ tags }) => tags?.includes(weakestPattern)),
    );
  if (weak) drawn.push(weak);
  // Once the level has no new puzzles left, repeats fill the day.
  for (const wanted of [isUnseen, () => true]) {
    if (room() === 0) break;
    const near = nearestFew(progress, left(wanted), CHOICE * todaySize);
    const piles = themesAt(level).map((theme) => near.filter((puzzle) => puzzle.theme === theme));
    drawn.push(...inNewOrder(deal(piles, room(), random), random));
  }
  return last ? [...drawn, last] : drawn;
}
