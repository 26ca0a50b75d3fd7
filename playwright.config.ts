import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, PHONE } from './tools/browser/chromium';

const UNWANTED = [
  // Each new window would spend a second loading the pages of its address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, whose entries here keep the browser off the network and its frames prompt.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/serveBuild.ts',
  fullyParallel: true,
  // The extra one works while another waits for the opponent's reply.
  workers: availableParallelism() + 1,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: 'playwright-results.json' }]],
  use: {
    baseURL: process.env.REMATE_TEST_URL,
    ...PHONE,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: [`--disable-features=${UNWANTED.join()}`] },
  },
});
