import { parseLine } from '../src/chess/line';
import { catalogue } from '../tools/browser/puzzles';
import { expect, test } from './fixtures';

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
    const [number] = (await app.text(/^Puzzle \d+$/).innerText()).match(/\d+/);
    const { moves } = catalogue.group('INT', 'M1')[Number(number) - 1];
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.tap('home-continue');
    await app.get('board').waitFor();
    await page.clock.fastForward(1000);
    await app.myTurn();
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
