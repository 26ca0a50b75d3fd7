import format1 from '../test/snapshots/format-1.json';
import { expect, fillStorage, test } from './fixtures';

test('format 1 opens, and when the browser is full a result is saved in the reserve', async ({
  app,
  page,
}) => {
  await page.goto('/');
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
