import format1 from '../test/snapshots/format-1.json';
import { visitEveryScreen } from './everyScreen';
import { expect, test } from './fixtures';

/** Takes all of the browser's quota, as another page of the same origin could. */
function fillStorage() {
  for (let length = 2 ** 22; length >= 1;) {
    try {
      localStorage.setItem(String.fromCharCode(0x4e00 + localStorage.length), 'x'.repeat(length));
    } catch {
      length >>= 1;
    }
  }
}

test('format 1 opens, and when the browser is full a result is saved in the reserve', async ({
  app,
  page,
}) => {
  await page.evaluate((stored) => void Object.assign(localStorage, stored), format1);
  await page.reload();
  await app.tap('profile-row');
  await expect(app.get('home-rating')).toHaveText('1508.5');

  await page.evaluate(fillStorage);
  await app.tap('home-continue');
  await expect(app.text(/storage is almost full/)).toBeVisible();
  await app.fail();
  await page.reload();
  await app.tap('profile-row');
  await expect(app.get('home-mistakes')).toContainText('1 to try again');
});

test('while anything is unsaved every screen of a small phone says so', async ({ app, page }) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  let isFull = false;
  await visitEveryScreen(app, async (screen) => {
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
