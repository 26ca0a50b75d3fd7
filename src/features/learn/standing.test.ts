import { fakePlayer } from '../../../test/fakes/fakePlayer';
import { indexCatalogue } from '../../catalogue/catalogue';
import type { Player } from '../../training/player';
import { lessonIds } from './course/course';
import {
  declinedAfter,
  isReadyForPuzzles,
  nextFirstStep,
  starsFor,
  suggestedLesson,
  wayInFor,
  withStars,
} from './standing';

function learner(elo: number, changes: Partial<Player> = {}, rating = elo): Player {
  const player = fakePlayer(indexCatalogue([]), elo);
  return { ...player, progress: { ...player.progress, rating: rating * 10 }, ...changes };
}

test('finishing wins a star, and a worse go takes none away', () => {
  expect([0, 1, 2, 3, 9].map(starsFor)).toEqual([3, 2, 2, 1, 1]);
  expect(withStars({ giveCheck: 2 }, 'giveCheck', 1)).toEqual({ giveCheck: 2 });
  expect(withStars({ giveCheck: 2 }, 'giveCheck', 3)).toEqual({ giveCheck: 3 });
});

test.each([
  [1199, 1199, false],
  [800, 1200, true],
  [1200, 1100, true],
  [1200, 1099, false],
])('having begun at %i and reached %i, being ready for puzzles is %s', (elo, rating, isReady) => {
  expect(isReadyForPuzzles(learner(elo, {}, rating))).toBe(isReady);
});

test('Home offers the tour, then First steps until they are done or turned down', () => {
  const declined = ['tour'];
  expect(wayInFor(learner(600))).toBe('tour');
  expect(wayInFor(learner(600, { declined }))).toBe('firstSteps');
  expect(wayInFor(learner(1500, { declined }))).toBeUndefined();
  expect(wayInFor(learner(600, { declined, lessons: { readyForPuzzles: 1 } }))).toBeUndefined();
  expect(wayInFor(learner(600, { declined: ['tour', 'firstSteps'] }))).toBeUndefined();
});

test('First steps, once turned down, come back only by finishing the next of them', () => {
  const player = learner(600, { declined: ['tour', 'firstSteps'], lessons: { giveCheck: 1 } });
  expect(declinedAfter(player, 'safeCheck')).toEqual(['tour']);
  expect(declinedAfter(player, 'closeTheDoor')).toBe(player.declined);
});

test('the next lesson is the one in hand, else a new one, else one with stars to win', () => {
  const lessons = { giveCheck: 1, moveKing: 3 } as const;
  const mastered = Object.fromEntries(lessonIds().map((id) => [id, 3] as const));
  expect(nextFirstStep(learner(600, { lessons }))).toBe('safeCheck');
  expect(suggestedLesson(learner(600, { lessons }))).toBe('safeCheck');
  expect(suggestedLesson(learner(600, { lessonInHand: { id: 'withPawn', at: 2, missed: [] } }))).toBe(
    'withPawn',
  );
  expect(suggestedLesson(learner(600, { lessons: mastered }))).toBeUndefined();
});
