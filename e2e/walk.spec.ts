import { test } from './fixtures';
import { Walk } from './walk';

const PUZZLES = Number(process.env.WALK_PUZZLES ?? 3);

test(`the board draws the position at every step of a walk through ${PUZZLES} puzzles`, async ({
  ana: app,
}) => {
  test.setTimeout(PUZZLES * 60_000);
  await app.tap('home-settings', 'notation-letters', 'back', 'home-themes', 'at-my-rating');
  const walk = new Walk(app, 1);
  for (let count = 0; count < PUZZLES; count++) await walk.throughPuzzle();
});
