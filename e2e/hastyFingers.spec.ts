import { parseLine } from '../src/chess/line';
import type { Driver } from '../tools/browser/driver';
import { catalogue, wrongMoveIn } from '../tools/browser/puzzles';
import { expect, test } from './fixtures';

const numbered = (theme, number: number) => catalogue.group('INT', theme)[number - 1];

async function tapTwice(app: Driver, spot, apartMs: number) {
  await app.touchAt(spot, 40);
  await app.page.waitForTimeout(apartMs - 40);
  await app.touchAt(spot, 40);
}

test('no spot of Delete profile lies under the button that confirms it, on any screen', async ({
  ana: app,
  page,
}) => {
  await app.tap('home-profiles');
  for (const [width, height] of [
    [320, 568],
    [390, 844],
    [844, 390],
    [1024, 768],
  ]) {
    await page.setViewportSize({ width, height });
    for (const isInEditor of [false, true]) {
      for (const [share, apartMs] of [
        [0.1, 130],
        [0.5, 450],
        [0.9, 700],
      ]) {
        await page.getByLabel('Edit or delete Ana').click();
        if (isInEditor) await app.tap('profile-edit');
        await app.get('profile-delete').click({ trial: true });
        const { x, y, width: across } = await app.get('profile-delete').boundingBox();
        const spot = { x: x + across * share, y: y + 24 };
        await app.touchAt(spot, 0);
        const confirm = await app.get('delete-confirm').boundingBox();
        expect(Math.max(confirm.x - spot.x, spot.x - confirm.x - confirm.width)).toBeGreaterThan(20);
        if (width === 390) await page.waitForTimeout(apartMs).then(() => app.touchAt(spot));
        // In a browser a dialog is drawn a moment before it heeds Escape.
        await expect(async () => {
          await page.keyboard.press('Escape');
          await expect(app.get('delete-confirm')).toHaveCount(0, { timeout: 200 });
        }).toPass({ intervals: [50], timeout: 15_000 });
        if (isInEditor) await app.tap('back');
      }
    }
  }
  await expect(app.get('profile-row')).toHaveCount(1);
});

test('two taps on a promotion square pick no piece, at any pace', async ({ ana: app, page }) => {
  const puzzle = numbered('M1', 222);
  const [from, to] = puzzle.moves[1].match(/../g);
  await app.openPuzzle(puzzle);
  for (const apartMs of [130, 450, 800]) {
    await app.get(`square-${from}`).tap();
    await tapTwice(app, await app.centreOf(to), apartMs);
    await page.keyboard.press('Escape');
    await app.expectBoard(parseLine(puzzle.fen, puzzle.moves)[0].after);
  }
  for (const testId of [`square-${from}`, `square-${to}`, `promote-${puzzle.moves[1][4]}`])
    await app.touchOn(testId);
  await expect(app.get('solve-change')).toHaveText(/^\+/);
});

test('a double tap opens one screen, and Back twice goes back two', async ({ ana: app, page }) => {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapTwice(app, await app.middleOf('home-themes'), 130);
  await expect(app.get('theme-M1')).toBeVisible();
  await page.clock.runFor(500);
  await app.tap('theme-M1');
  await page.clock.resume();
  await app.tap('map-continue');
  await tapTwice(app, await app.middleOf('back'), 130);
  await expect(app.get('theme-M1')).toBeVisible();
});

test("two taps on a sprint's Stop leave its summary up", async ({ ana: app, page }) => {
  await page.clock.install();
  await app.tap('home-sprint', 'sprint-start');
  await app.move(wrongMoveIn(await app.exerciseOnBoard()));
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapTwice(app, await app.middleOf('back'), 450);
  await page.clock.resume();
  await app.tap('result');
  await expect(app.get('refutation')).toBeVisible();
});

test('a piece taken up before the reply is played after it, by drag or by tap', async ({
  ana: app,
  page,
}) => {
  const puzzle = numbered('M3', 1);
  const line = parseLine(puzzle.fen, puzzle.moves);
  const spotsOf = (ply) => Promise.all(puzzle.moves[ply].match(/../g).map((square) => app.centreOf(square)));
  await page.clock.install();
  await app.openPuzzle(puzzle);
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.move(puzzle.moves[1], 'touch drag');

  const [from, to] = await spotsOf(3);
  await app.touch('touchStart', from);
  await app.touch('touchMove', to);
  await page.clock.runFor(1000);
  await app.touch('touchEnd');
  await app.expectBoard(line[3].after);

  const [piece, target] = await spotsOf(5);
  for (const spot of [piece, target, piece]) await app.touchAt(spot);
  await page.clock.runFor(1000);
  await page.clock.resume();
  await app.expectBoard(line[4].after);
  await app.touchAt(target);
  await expect(app.get('solve-change')).toHaveText(/^\+/);
});

test('the menu that a long press opens stays when the finger lifts', async ({ ana: app, page }) => {
  await app.tap('home-profiles');
  await app.touch('touchStart', await app.middleOf('profile-row'));
  await page.waitForFunction(() => document.querySelector('[data-testid=profile-edit]'));
  await app.touch('touchEnd');
  await app.get('profile-edit').tap();
  await expect(app.get('profile-name')).toHaveValue('Ana');
});

test('a finger that slides off Next presses nothing, two taps go on once, and a mouse can take over', async ({
  ana: app,
}) => {
  await app.openPuzzle(numbered('M1', 1));
  await app.solve();
  const next = await app.middleOf('solve-next');
  await app.touch('touchStart', next);
  await app.touch('touchMove', { x: next.x, y: next.y - 60 });
  // At rest, or the browser would take the next tap as meant to stop a fling.
  await app.page.waitForTimeout(100);
  await app.touch('touchEnd');
  await app.settle();
  await expect(app.get('why-mate')).toBeVisible();

  await tapTwice(app, next, 120);
  expect(await app.puzzleOnBoard()).toBe(numbered('M1', 2));
  await app.fail();
});
