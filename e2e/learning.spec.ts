import { solverTurns } from '../src/chess/line';
import { exerciseOf, stepsOf } from '../src/features/learn/course/course';
import { TOUR } from '../src/features/learn/course/tour';
import { expect, test } from './fixtures';

test('a beginner is offered the tour, and then First steps, and may turn either down', async ({ app }) => {
  await app.page.goto('/');
  await app.createProfile('Tom', '600');
  const offers = app.get(/^(tour|home-first-steps)$/);
  await expect(offers).toHaveText([/How puzzles work/]);
  await app.tap('tour');
  await app.move(TOUR.mistake, 'mouse drag');
  await expect(app.get('lesson-note')).toHaveAccessibleName(/^One wrong move ends a puzzle/);
  await app.tap('tour-wrong', 'tour-coach', 'tour-stake');
  await app.move(exerciseOf(TOUR.exercise).moves[1]);
  await app.tap('summary-done', 'home-first-steps-decline');
  await app.page.reload();
  await expect(app.get('home-rating')).toHaveText('600.0');
  await expect(offers).toHaveCount(0);
});

test("a pattern's lesson is unrated, and ends by offering its rated puzzles", async ({ ana }) => {
  await ana.page.context().setOffline(true);
  await ana.tap('home-learn', 'open-backRankMate', 'lesson-next-0');
  for (const step of stepsOf('backRankMate')) {
    if (step.kind === 'example') {
      await ana.tap(
        ...exerciseOf(step.exercise)
          .moves.slice(1)
          .map(() => 'example-step'),
        'lesson-next-1',
      );
    } else if (step.kind === 'exercise') {
      for (const move of solverTurns(exerciseOf(step.exercise).moves)) await ana.move(move);
      await ana.tap('solve-next');
    }
  }
  await expect(ana.get('summary-title')).toHaveText('Perfect!');
  await expect(ana.get('summary-puzzles')).toContainText('These are rated');
  await ana.tap('summary-puzzles');
  await expect(ana.text(/Your rating 1500\.0/)).toBeVisible();
  await ana.solve();
  await ana.tap('pill-backRankMate');
  await expect(ana.get('solve-title')).toHaveText('The picture');
  await ana.tap('back');
  await expect(ana.get('solve-title')).toHaveText('Checkmate');
  await ana.tap('back', 'summary-done');
  await expect(ana.get('open-backRankMate')).toHaveAccessibleName(/3 of 3 stars/);
});
