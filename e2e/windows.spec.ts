import licences from '../assets/licences.json';
import { expect, test } from './fixtures';

test("the first screen's button is in view in low windows", async ({ app, page }) => {
  await app.emulateSafeAreas('android');
  for (const [width, height] of [
    [844, 390],
    [320, 568],
    [360, 640],
  ]) {
    await page.setViewportSize({ width, height });
    await page.goto('/');
    await expect(app.get('profile-add')).toBeInViewport({ ratio: 1 });
  }
});

test('the mouse wheel reaches the last licence', async ({ ana: app, page }) => {
  await app.tap('home-settings', 'settings-about', 'about-licences');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText(licences.at(-1).text).last()).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 15_000 });
});
