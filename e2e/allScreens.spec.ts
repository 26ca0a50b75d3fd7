import { visitEveryScreen } from './everyScreen';
import { expect, fillStorage, test } from './fixtures';
import { expectNothingSeriousToAxe, expectNothingSmallOrCut, expectOnlySpanish } from './screenChecks';
import { expectTrueBoard, expectTrueRating } from './walk/invariants';

// The visit is long, so each of the two makes several checks.
test.slow();
test.use({ viewport: { width: 360, height: 640 } });

test.describe(() => {
  test.use({ locale: 'es-ES', colorScheme: 'light' });
  test('every light screen is accessible, all in Spanish and uncut, with a true rating', async ({
    app,
    page,
  }) => {
    await visitEveryScreen(app, async (screen) => {
      await expectOnlySpanish(page, screen);
      await expectNothingSmallOrCut(page, screen);
      await expectNothingSeriousToAxe(page, screen);
    });
    await app.tap('summary-done');
    await expectTrueRating(app);
  });
});

test('every dark screen is accessible, draws a true board, and says so while anything is unsaved', async ({
  app,
  page,
}) => {
  let isFull = false;
  await visitEveryScreen(app, async (screen) => {
    await expectNothingSeriousToAxe(page, screen);
    await expect(() => expectTrueBoard(app), screen).toPass({ timeout: 15_000 });
    if (screen === 'home') {
      await page.evaluate(() => localStorage.removeItem('remate:reserve'));
      await page.evaluate(fillStorage);
      await app.tap('home-continue');
      await app.solve();
      await app.tap('back');
      isFull = true;
    }
    if (isFull) await expect(app.get('unsaved'), screen).toBeInViewport();
  });
  expect(isFull).toBe(true);
});
