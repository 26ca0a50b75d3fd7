import { LEVEL_BANDS } from '../../catalogue/puzzle';
import type { Player } from '../../training/player';
import { toTenths } from '../../training/rating';
import { type LessonId, lessonIds } from './course/course';
import { FIRST_STEPS, type FirstStep, isFirstStep } from './firstSteps';

type Learner = Pick<Player, 'lessons' | 'profile' | 'progress'>;

const MOST_MISSES_FOR_TWO_STARS = 2;
/** How far a few losses can take a rating. */
const BAD_SPELL = toTenths(100);

/** `misses` counts the tasks that drew a wrong answer, however many. Hints cost nothing. */
export function starsFor(misses: number): 1 | 2 | 3 {
  if (misses === 0) return 3;
  return misses <= MOST_MISSES_FOR_TWO_STARS ? 2 : 1;
}

export function starsOn({ lessons }: Pick<Player, 'lessons'>, id: string): number {
  return lessons[id] ?? 0;
}

/** The best is kept. */
export function withStars(lessons: Player['lessons'], id: string, stars: 1 | 2 | 3): Player['lessons'] {
  return stars > starsOn({ lessons }, id) ? { ...lessons, [id]: stars } : lessons;
}

export function countDone(player: Learner, ids: readonly string[]): { part: number; whole: number } {
  return { part: ids.filter((id) => starsOn(player, id) > 0).length, whole: ids.length };
}

/** The earliest that has not been finished. */
export function nextFirstStep(player: Learner): FirstStep | undefined {
  return FIRST_STEPS.find((id) => starsOn(player, id) === 0);
}

/** By rating, or by the last of the First steps. A few losses do not make a beginner of one who began above them. */
export function isReadyForPuzzles(player: Learner): boolean {
  const easiest = toTenths(LEVEL_BANDS.INT.from);
  const slack = player.profile.startRating >= easiest ? BAD_SPELL : 0;
  return player.progress.rating >= easiest - slack || starsOn(player, 'readyForPuzzles') > 0;
}

/** The lesson left half-way, else the first at the player's level that is new, else the first with stars to win. */
export function suggestedLesson(player: Learner & Pick<Player, 'lessonInHand'>): LessonId | undefined {
  const all = lessonIds();
  const fitting = isReadyForPuzzles(player) ? all.filter((id) => !isFirstStep(id)) : all;
  return (
    all.find((id) => id === player.lessonInHand?.id) ??
    fitting.find((id) => starsOn(player, id) === 0) ??
    fitting.find((id) => starsOn(player, id) < 3)
  );
}

/** Finishing the next of the First steps takes the course up again: a child may turn it down by a stray tap. */
export function declinedAfter(
  player: Learner & Pick<Player, 'declined'>,
  finished: LessonId,
): Player['declined'] {
  const { declined } = player;
  const takesItUp = declined.includes('firstSteps') && finished === nextFirstStep(player);
  return takesItUp ? declined.filter((offer) => offer !== 'firstSteps') : declined;
}

/** The one offer that Home makes: the tour until anything has been played, and then First steps to a beginner. */
export function wayInFor(
  player: Learner & Pick<Player, 'results' | 'declined'>,
): 'tour' | 'firstSteps' | undefined {
  const { results, declined } = player;
  if (results.length === 0 && !declined.includes('tour')) return 'tour';
  return isReadyForPuzzles(player) || declined.includes('firstSteps') ? undefined : 'firstSteps';
}
