import { DEMO_PROFILES } from '../dev/demoProfiles';
import { test } from './fixtures';
import { chanceFrom } from './walk/chance';
import { PuzzleWalk } from './walk/puzzleWalk';
import { Wander } from './walk/wander';

/** Both walks are so many times as long. */
const LENGTH = Number(process.env.WALK_LENGTH ?? 1);
const SEEDS = (process.env.WALK_SEEDS ?? '1').split(',').map(Number);

/** From Home into each part of the app. */
const WAYS_IN = [
  'home-progress progress-saved saved-train',
  'home-progress overlooked-capture result',
  'home-progress progress-recent',
  'home-tests test-history past-test summary-again',
  'home-today',
  'home-sprint sprint-start',
  'home-learn open-backRankMate',
  'home-learn learn-first-steps learn-next',
  'home-learn open-ending-twoRooks',
  'home-mistakes',
];

for (const seed of SEEDS) {
  test(`the board draws the position at every step through puzzles, seed ${seed}`, async ({ ana: app }) => {
    test.setTimeout(LENGTH * 120_000);
    await app.tap('home-settings', 'notation-letters', 'back', 'home-themes', 'theme-M3', 'map-continue');
    const walk = new PuzzleWalk(app, chanceFrom(seed));
    for (let left = LENGTH; left > 0; left--) await walk.throughPuzzle();
  });

  test(`board and rating stay true on a wander through the app, seed ${seed}`, async ({ app, page }) => {
    test.setTimeout(LENGTH * 180_000);
    const chance = chanceFrom(seed);
    // The app's own draws follow the seed too.
    await page.addInitScript(
      (draws) => {
        let drawn = 0;
        Math.random = () => draws[drawn++ % draws.length];
      },
      Array.from({ length: 5000 }, chance.random),
    );
    await page.clock.install();
    await app.launchWith(DEMO_PROFILES.livedIn);
    await app.tap('home-settings', 'today-size-5', 'back');
    await page.clock.pauseAt(Date.now() + 60_000);
    const wander = new Wander(app, chance);
    for (const way of WAYS_IN) await wander.goOut(way.split(' '), 4 * LENGTH);
  });
}
