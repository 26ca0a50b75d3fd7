import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

/** Each attempt works out a solution of its own. The query collects the garbage first. */
async function solutionsInMemory(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { result: plain } = await devTools.send('Runtime.evaluate', { expression: 'Object.prototype' });
  const { objects } = await devTools.send('Runtime.queryObjects', { prototypeObjectId: plain.objectId! });
  const { result } = await devTools.send('Runtime.callFunctionOn', {
    objectId: objects.objectId,
    functionDeclaration: String(function (this: object[]) {
      const solutions = this.map((each) => Object.getOwnPropertyDescriptor(each, 'solution')?.value);
      return new Set(solutions.filter(Array.isArray)).size;
    }),
  });
  return result.value;
}

test('the puzzles that Next leaves behind do not stay in memory', async ({ ana, page }) => {
  await ana.tap('home-themes', 'theme-M1', 'map-continue');
  for (let count = 0; count < 5; count++) {
    await ana.solve();
    await ana.tap('solve-next');
  }
  await ana.myTurn();
  // React keeps the render before the present one.
  expect([1, 2, 3]).toContain(await solutionsInMemory(page));
});
