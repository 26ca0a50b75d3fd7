import { type BrowserContextOptions, chromium } from '@playwright/test';
import { findChromium, PHONE } from './chromium';
import { Driver } from './driver';
import { buildSite, serve } from './site';

/** Gives a phone-sized page with a storage of its own. */
type Install = (options?: BrowserContextOptions) => Promise<Driver>;

/** Builds and serves an entry point, and keeps a browser open while `work` runs. */
export async function withApp(
  project: '.' | 'dev',
  work: (install: Install) => Promise<void>,
): Promise<void> {
  const executablePath = findChromium();
  const site = await serve(buildSite(project));
  const browser = await chromium.launch({ executablePath });
  try {
    await work(
      async (options) => new Driver(await browser.newPage({ ...PHONE, baseURL: site.url, ...options })),
    );
  } finally {
    await browser.close();
    site.close();
  }
}
