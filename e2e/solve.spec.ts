import { parseLine } from '../src/chess/line';
import { legalMoves } from '../src/chess/rules';
import { formatUci } from '../src/chess/uci';
import type { Driver } from '../tools/browser/driver';
import { catalogue, findPuzzle } from '../tools/browser/puzzles';
import { expect, storedEntries, test } from './fixtures';

/** Width, height, whose safe areas, and the lower of those. */
const PHONES = [
  [360, 640, 'android', 48],
  [390, 844, 'iPhone', 34],
  [320, 568, 'iPhoneSE', 0],
] as const;
const OTHER_WINDOWS = [
  [375, 667, 'iPhoneSE', 0],
  [600, 600, 'iPhoneSE', 0],
  [844, 390, 'iPhoneSE', 0],
  [820, 1180, 'iPhoneSE', 0],
  [1180, 820, 'iPhoneSE', 0],
] as const;
// Spanish has the longer words.
const WINDOWS = { 'en-GB': PHONES, 'es-ES': [...PHONES, ...OTHER_WINDOWS] };

/** What is cut short, or lies outside the window's safe part or the box that scrolls it. */
function outOfView(app: Driver, testIds: string[], safeBottom: number) {
  return app.get(new RegExp(`^(${testIds.join('|')})$`)).evaluateAll(
    (parts, [count, inset]) => {
      const isHidden = (part: Element) => {
        const box = part.getBoundingClientRect();
        for (let around = part; around; around = around.parentElement) {
          const { left, right, top, bottom } = around.getBoundingClientRect();
          const style = getComputedStyle(around);
          const jut = Math.max(left - box.left, box.right - right, top - box.top, box.bottom - bottom);
          if (style.overflow !== 'visible' && jut > 1) return true;
          if (style.textOverflow === 'ellipsis' && around.scrollWidth > around.clientWidth) return true;
        }
        return box.bottom > innerHeight - inset;
      };
      const hidden = parts.filter(isHidden).map((part) => part.dataset.testid);
      return parts.length === count ? hidden : [`${parts.length} of ${count} parts`];
    },
    [testIds.length, safeBottom],
  );
}

for (const [locale, windows] of Object.entries(WINDOWS)) {
  test.describe(() => {
    test.use({ locale });
    test(`in ${locale} every window shows the note, the move and the buttons, and none of them moves`, async ({
      ana: app,
      page,
    }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      for (const [index, [width, height, phone, safeBottom]] of windows.entries()) {
        await page.setViewportSize({ width, height });
        if (phone === windows[index - 1]?.[2]) await app.tap('solve-retry');
        else {
          await app.emulateSafeAreas(phone);
          await page.reload();
          await app.openPuzzle(catalogue.group('INT', 'M3')[0]);
        }
        await app.myTurn();
        const board = await app.get('board').boundingBox();
        const fixed = ['step-back', 'step-on', 'solve-back', 'solve-retry', 'solve-next'];
        const look = async (...parts: string[]) => {
          const all = [...parts, ...fixed, 'board', 'solve-title', 'solve-caption', 'solve-change'];
          await expect.poll(() => outOfView(app, all, safeBottom), `${width} x ${height}`).toEqual([]);
          expect(await app.get('board').boundingBox()).toEqual(board);
          return Promise.all(fixed.slice(2).map((part) => app.get(part).boundingBox()));
        };
        await app.fail();
        const places = await look('refutation', 'move-1', 'solve-solution');
        await app.tap('solve-solution', 'step-on', 'step-on', 'step-on', 'step-on');
        expect(await look('why-mate', 'move-5', 'solve-mistake')).toEqual(places);
      }
    });
  });
}

test('beside a large board every move has its note, and another defence is answered with a mate', async ({
  ana: app,
  page,
}) => {
  const puzzle = findPuzzle(
    ({ mateIn, fen, moves }) => mateIn === 3 && legalMoves(parseLine(fen, moves)[1].after).length > 1,
  );
  const line = parseLine(puzzle.fen, puzzle.moves);
  await app.openPuzzle(puzzle);
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.solve();
  await expect(app.get('note-card').getByRole('note')).toHaveCount(line.length);
  await app.tap('solve-what-if');
  await app.expectBoard(line[1].after);
  await app.move(formatUci(legalMoves(line[1].after).find((move) => move !== line[2].move)));
  await expect(app.get('move-3')).toBeChecked();
  await expect(app.get('solve-title')).toHaveText('Your line');
  await app.tap('solve-solution');
  await app.expectBoard(line[1].after);
});

test('on Next nothing blinks or shifts, the words follow the board, and a second press opens nothing', async ({
  ana,
  page,
}) => {
  await ana.tap('home-themes', 'theme-M1', 'map-continue');
  for (const height of [844, 640]) {
    await page.setViewportSize({ width: 360, height });
    const solved = await ana.solve();
    const attempts = async () => (await storedEntries(ana)).filter(([key]) => key.includes(':attempts:'));
    const stored = await attempts();
    const [before, ...after] = await ana.get('solve-next').evaluate(async (next: HTMLElement) => {
      const look = () =>
        ['back', 'board', 'solve-title'].map(
          (testId) =>
            document
              .querySelector(`[data-testid=${testId}]:not([aria-hidden=true] *)`)
              .getBoundingClientRect().y,
        );
      const looks = [look()];
      new MutationObserver(() => looks.push(look())).observe(document, { subtree: true, attributes: true });
      next.click();
      await Promise.resolve();
      next.click();
      while (next.isConnected) await new Promise(requestAnimationFrame);
      return looks;
    });
    expect(before).not.toContain(0);
    expect(after.length).toBeGreaterThan(1);
    for (const places of after) expect(places).toEqual(before);
    await expect(ana.get('stake')).toBeVisible();
    expect((await ana.puzzleOnBoard()).indexInGroup).toBe(solved.indexInGroup + 1);
    expect([stored.length, await attempts()]).toEqual([1, stored]);
  }
});

test('the board that Next or a mate in a sprint unveils is the one that follows', async ({ ana, page }) => {
  // Each side's first path has one outline for each of its men, which begins at the corner of its square.
  const expectUnveiledBy = async (action: () => Promise<unknown>) => {
    const corners = await ana.get('upcoming-pieces').evaluateHandle((cover: HTMLElement) => {
      const seen = { unveiled: [], following: [] };
      new MutationObserver((_, observer) => {
        if (cover.isConnected && cover.style.opacity === '1') {
          const outlines = [...cover.querySelectorAll('g > path:first-child')].map((path) =>
            path.getAttribute('d'),
          );
          seen.unveiled = outlines
            .join('')
            .match(/M\d+ \d+/g)
            .sort();
        }
        if (cover.isConnected) return;
        observer.disconnect();
        seen.following = [...document.querySelectorAll<HTMLElement>('[data-testid=pieces] > div')]
          .filter((man) => man.checkVisibility({ opacityProperty: true }))
          .map(
            (man) =>
              `M${(100 * man.offsetLeft) / man.offsetWidth} ${(100 * man.offsetTop) / man.offsetWidth}`,
          )
          .sort();
      }).observe(document, { subtree: true, attributes: true, childList: true });
      return seen;
    });
    await action();
    await ana.myTurn();
    const { unveiled, following } = await corners.jsonValue();
    expect(unveiled.length).toBeGreaterThan(2);
    expect(unveiled).toEqual(following);
  };
  await ana.tap('home-continue');
  await ana.solve();
  await expectUnveiledBy(() => ana.tap('solve-next'));
  await ana.tap('back', 'home-sprint', 'sprint-start');
  const { moves } = await ana.exerciseOnBoard();
  await expectUnveiledBy(() => ana.move(moves[1]));
  await expect(ana.get('upcoming-pieces')).toHaveCSS('opacity', '0');
});
