import { test as base, expect } from '@playwright/test';
import { Driver } from '../tools/browser/driver';

export { expect };

export const ANA = { name: 'Ana', referenceElo: 1500, attempts: 0 };

/** `app` has yet to be launched, and `ana` is at Home with a new 1500 profile. */
export const test = base.extend<{ app: Driver; ana: Driver }>({
  // Every test also fails on a console error or a request to another origin.
  async app({ page, baseURL }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => new URL(request.url()).origin === baseURL || faults.push(request.url()));
    await provide(new Driver(page));
    expect(faults).toEqual([]);
  },
  async ana({ app }, provide) {
    await app.launchWith(ANA);
    await homeAppears(app);
    await provide(app);
  },
});

/** It looks on every frame, where a locator soon looks only twice a second. */
export function homeAppears(app: Driver) {
  return app.page.waitForFunction(() => document.querySelector('[data-testid=home-rating]'));
}

export async function setVisibility(app: Driver, value: 'hidden' | 'visible') {
  await app.page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

/** Some words follow the frame that shows a screen or a move. */
export function secondFrame(app: Driver) {
  return app.page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
}

export function storedEntries(app: Driver) {
  return app.page.evaluate(() => Object.entries(localStorage).sort() as [string, string][]);
}

/** Takes all of the browser's quota, as another page of the same origin could. */
export function fillStorage() {
  for (let length = 2 ** 22; length >= 1;) {
    try {
      localStorage.setItem(String.fromCharCode(0x4e00 + localStorage.length), 'x'.repeat(length));
    } catch {
      length >>= 1;
    }
  }
}
