import { AxeBuilder } from '@axe-core/playwright';
import { parseLine } from '../src/chess/line';
import { visitEveryScreen } from './everyScreen';
import { expect, test } from './fixtures';
import { expectTrueBoard, expectTrueRating } from './walk/invariants';

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds nothing serious on any ${colorScheme} screen, and board and rating are true`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await visitEveryScreen(app, async (screen) => {
      const { violations, passes } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
          screen,
        )
        .toEqual([]);
      expect(
        passes.map(({ id }) => id),
        screen,
      ).toContain('button-name');
      await expect(() => expectTrueBoard(app), screen).toPass({ timeout: 15_000 });
    });
    await app.tap('summary-done');
    await app.get('home-rating').waitFor();
    await expectTrueRating(app);
  });
}

test.describe('on a small phone in Spanish', () => {
  test.use({ viewport: { width: 360, height: 640 }, locale: 'es-ES' });
  test('every control has a 44-point target and no text is cut short', async ({ app, page }) => {
    await visitEveryScreen(app, async (screen) => {
      // Eight squares of 44 points and their coordinates need a wider phone.
      const controls = page.locator(
        ':is(button, input, [role=radio], [role=switch], [role=checkbox]):not([data-testid^=square-]):visible',
      );
      const small = await controls.evaluateAll((all) =>
        all
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map((control) => control.outerHTML),
      );
      const texts = page.locator('[dir=auto]:not([aria-live]):visible');
      expect(Math.min(await controls.count(), await texts.count()), screen).toBeGreaterThan(0);
      const cut = await texts.evaluateAll((all) =>
        all
          .filter(
            (text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8,
          )
          .map((text) => text.textContent),
      );
      expect.soft([...small, ...cut], screen).toEqual([]);
    });
  });
});

test('a puzzle is solved by keyboard whatever the input setting, with each turn announced', async ({
  ana: app,
  page,
}) => {
  await app.tap('home-settings');
  await app.get('input-drag').press('Space');
  await expect(app.get('input-drag')).toBeChecked();
  await app.tap('back', 'home-themes', 'theme-M2', 'range-0', 'cell-1');
  const { fen, moves } = await app.puzzleOnBoard();
  const announcement = page.locator('[aria-live]:visible').first();
  await expect(announcement).toHaveText(/ played .* to move\. Mate in 2$/);
  await expect(app.get('position')).toHaveAccessibleName(/^White: King [a-h][1-8].*\. Black: King /);
  const choose = async (testId: string) => {
    for (
      let tabs = 0;
      (await page.evaluate(() => document.activeElement.dataset.testid)) !== testId;
      tabs++
    ) {
      expect(tabs, `Tab reaches ${testId}`).toBeLessThan(80);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
  };
  for (const uci of [moves[1], moves[3]]) {
    await app.myTurn();
    await expect(announcement).toContainText(' played ');
    await choose(`square-${uci.slice(0, 2)}`);
    await choose(`square-${uci.slice(2, 4)}`);
    if (uci[4]) await choose(`promote-${uci[4]}`);
  }
  await expect(announcement).toHaveText(/^Checkmate\..*Rating 15\d\d\.\d$/);
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowRight']) await page.keyboard.press(key);
  await app.expectBoard(parseLine(fen, moves)[2].after);
});

for (const [reducedMotion, slides] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`pieces ${slides ? 'slide' : 'do not slide under reduced motion'}`, async ({ ana: app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await page.reload();
    await app.get('home-continue').waitFor();
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.tap('home-continue');
    await page.clock.fastForward(1000);
    const { moves } = await app.puzzleOnBoard();
    const square = await app.get(`square-${moves[0].slice(2, 4)}`).boundingBox();
    const isUnderWay = async () => {
      const places = await Promise.all(
        (await app.get('sliding-piece').all()).map((piece) => piece.boundingBox()),
      );
      return places.some(({ x, y }) => x !== square.x || y !== square.y);
    };
    await page.clock.runFor(40);
    expect(await isUnderWay()).toBe(slides);
    await page.clock.runFor(400);
    expect(await isUnderWay()).toBe(false);
  });
}
