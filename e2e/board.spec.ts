import { solverOf } from '../src/catalogue/puzzle';
import { parseLine } from '../src/chess/line';
import { catalogue, findPuzzle, wrongMoveIn } from '../tools/browser/puzzles';
import { expect, test } from './fixtures';

const squaresOf = (uci: string) => [uci.slice(0, 2), uci.slice(2, 4)];

test('solves by each gesture with both colours, fails one, and finds it all after a reload', async ({
  ana: app,
  page,
}) => {
  const solved = [];
  await app.openMap({ level: 'INT', theme: 'M2' });
  for (const gesture of ['tap', 'mouse drag', 'touch drag'] as const) {
    for (const side of ['white', 'black']) {
      const puzzle = catalogue
        .group('INT', 'M2')
        .find((each) => solverOf(each) === side && !solved.includes(each));
      await app.tap('range-0', `cell-${puzzle.indexInGroup}`);
      expect(await app.solve(gesture)).toBe(puzzle);
      await app.tap('solve-back');
      solved.push(puzzle);
    }
  }
  await app.tap('range-0', 'cell-30');
  await app.fail();
  await app.tap('back', 'back', 'back');
  const rating = await app.get('home-rating').innerText();
  expect(rating).not.toBe('1500.0');

  await page.reload();
  await expect(app.get('home-rating')).toHaveText(rating);
  await app.openMap(solved[0]);
  await app.tap('range-0');
  for (const puzzle of solved)
    await expect(app.get(`cell-${puzzle.indexInGroup}`)).toHaveAccessibleName(/Solved$/);
  await expect(app.get('cell-30')).toHaveAccessibleName(/Failed$/);
});

test('a tapped piece sets off before its move is judged, and never falls back', async ({ ana: app }) => {
  const puzzle = findPuzzle(({ mateIn, moves }) => mateIn === 2 && moves[1].length === 4);
  const [from, to] = squaresOf(puzzle.moves[1]);
  await app.openPuzzle(puzzle);
  await app.touchOn(`square-${from}`);
  const watch = await app.get('held-piece').evaluateHandle((piece: HTMLElement) => {
    const start = piece.getBoundingClientRect();
    const steps = [];
    new MutationObserver(() => {
      const { x, y } = piece.getBoundingClientRect();
      if (piece.isConnected)
        steps.push({ as: piece.dataset.testid, gone: Math.hypot(x - start.x, y - start.y) });
    }).observe(piece, { attributes: true });
    return steps;
  });
  await app.touchOn(`square-${to}`);
  await app.expectBoard(parseLine(puzzle.fen, puzzle.moves)[2].after);

  const steps = await watch.jsonValue();
  const distances = steps.map(({ gone }) => gone);
  expect([steps.find(({ gone }) => gone > 0).as, steps.at(-1).as]).toEqual(['held-piece', 'sliding-piece']);
  expect(distances).toEqual([...distances].sort((first, second) => first - second));
});

test('a drop off the board, an interrupted drag and a second finger are not moves', async ({ ana: app }) => {
  await app.tap('home-continue');
  const puzzle = await app.puzzleOnBoard();
  const [from, to] = await Promise.all(squaresOf(wrongMoveIn(puzzle)).map((square) => app.centreOf(square)));
  const endings = [
    () => app.touch('touchMove', { x: to.x, y: 20 }).then(() => app.touch('touchEnd')),
    () => app.touch('touchCancel'),
    () => app.touch('touchStart', to, from).then(() => app.touch('touchEnd')),
  ];
  for (const end of endings) {
    await app.touch('touchStart', from);
    await app.touch('touchMove', to);
    await expect
      .poll(async () => {
        const { x, width } = await app.get('held-piece').boundingBox();
        return x + width / 2;
      })
      .toBeCloseTo(to.x, 0);
    await end();
    await app.expectBoard(parseLine(puzzle.fen, puzzle.moves)[0].after);
  }
  await app.solve('touch drag');
  await expect(app.get('solve-change')).toHaveText(/^\+/);
});

test('a tap that wobbles into the next square is still a tap, on a flipped board too', async ({
  ana: app,
}) => {
  const puzzle = findPuzzle(({ mateIn, moves }) => mateIn === 1 && moves[1].length === 4);
  await app.openPuzzle(puzzle);
  const corner = await app.centreOf('a1');
  await app.tap('solve-flip');
  expect(await app.centreOf('h8')).toEqual(corner);
  for (const square of squaresOf(puzzle.moves[1])) {
    const { x, y } = await app.centreOf(square);
    await app.page.mouse.move(x, y + 19);
    await app.page.mouse.down();
    await app.page.mouse.move(x, y + 27);
    await app.page.mouse.up();
  }
  await expect(app.get('solve-title')).toHaveText('Checkmate');
});

test('the promotion picker stays on the board either way up, and cancelling it costs nothing', async ({
  ana: app,
}) => {
  const puzzle = findPuzzle(({ moves }) => /[ah][18].$/.test(moves[1]));
  await app.openPuzzle(puzzle);
  const board = await app.get('board').boundingBox();
  for (const cancel of [() => app.tap('promote-cancel'), () => app.page.keyboard.press('Escape')]) {
    await app.move(puzzle.moves[1].slice(0, 4), 'mouse drag');
    await expect(app.get(/^promote-/)).toHaveCount(5);
    for (const tile of await app.get(/^promote-/).all()) {
      const { x, y, width, height } = await tile.boundingBox();
      expect(
        Math.min(
          x - board.x,
          y - board.y,
          board.x + board.width - x - width,
          board.y + board.height - y - height,
        ),
      ).toBeGreaterThanOrEqual(0);
    }
    await cancel();
    await app.tap('solve-flip');
  }
  await app.solve();
  await expect(app.get('solve-change')).toHaveText(/^\+/);
});

test('the board stays in place from the first move to the result', async ({ ana: app }) => {
  await app.tap('home-continue');
  await app.myTurn();
  const place = await app.get('board').boundingBox();
  await expect(app.get(/^move-|why-mate/)).toHaveCount(0);
  await app.solve();
  expect(await app.get('board').boundingBox()).toEqual(place);
});

test('each setting takes effect at once and is kept', async ({ ana: app, page }) => {
  await app.tap(
    'home-settings',
    'setting-coordinates',
    'setting-autoFlip',
    'notation-letters',
    'input-drag',
    'appearance-light',
  );
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(245, 247, 251)');
  const puzzle = findPuzzle(
    (each) => each.mateIn === 1 && solverOf(each) === 'black' && each.moves[1].length === 4,
  );
  const start = parseLine(puzzle.fen, puzzle.moves)[0].after;
  await app.openPuzzle(puzzle);
  await expect(app.get('coordinates')).toHaveCount(0);
  expect((await app.centreOf('a1')).y).toBeGreaterThan((await app.centreOf('a8')).y);
  await app.move(puzzle.moves[1], 'tap');
  await app.expectBoard(start);
  await app.solve('mouse drag');
  await expect(app.get('move-1')).toContainText(/[a-h][1-8]/);
  await expect(app.get('move-1').locator('svg')).toHaveCount(0);

  await app.tap('back', 'back', 'back', 'home-settings', 'input-tap', 'back');
  await app.openPuzzle(puzzle);
  await app.move(puzzle.moves[1], 'mouse drag');
  await expect(app.get('stake')).toBeVisible();
  await app.tap(`square-${squaresOf(puzzle.moves[1])[1]}`);
  await expect(app.get('solve-title')).toHaveText('Checkmate');
});
