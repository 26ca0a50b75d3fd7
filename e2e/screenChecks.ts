import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { stringsIn } from '../test/stringsIn';
import { expect } from './fixtures';

const spanish = Object.values(stringsIn('es'));
const english = Object.values(stringsIn('en')).filter((text) => text.length > 1 && !spanish.includes(text));

export async function expectNothingSeriousToAxe(page: Page, screen: string) {
  // Left to itself, the builder loads all of axe into the page twice for each screen.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  const { violations, passes } = await new AxeBuilder({
    page,
    axeSource: hasAxe ? '// Loaded already' : undefined,
  })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(serious, screen).toEqual([]);
  expect(
    passes.map(({ id }) => id),
    screen,
  ).toContain('button-name');
}

export async function expectNothingSmallOrCut(page: Page, screen: string) {
  // Eight squares of 44 points and their coordinates need a wider phone.
  const controls = page.locator(
    ':is(button, input, [role=radio], [role=switch], [role=checkbox]):not([data-testid^=square-]):visible',
  );
  // A list can drop its far rows between their being found and measured, and they then have no size.
  const small = await controls.evaluateAll((all) =>
    all
      .filter((control) => control.isConnected && Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.outerHTML),
  );
  const texts = page.locator('[dir=auto]:not([aria-live]):visible');
  expect(Math.min(await controls.count(), await texts.count()), screen).toBeGreaterThan(0);
  const cut = await texts.evaluateAll((all) =>
    all
      .filter((text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8)
      .map((text) => text.textContent),
  );
  expect.soft([...small, ...cut], screen).toEqual([]);
}

export async function expectOnlySpanish(page: Page, screen: string) {
  const shownAmong = async (texts: string[]) => {
    const lines = (await page.locator('body').innerText()).toLowerCase().split('\n');
    return texts.filter((text) => lines.includes(text.toLowerCase()));
  };
  expect(english).toContain('Continue');
  await expect.poll(() => shownAmong(spanish), screen).not.toEqual([]);
  expect(await shownAmong(english), screen).toEqual([]);
}
