import { defineConfig } from '@playwright/test';
import { findChromium, PHONE } from './tools/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/serveBuild.ts',
  fullyParallel: true,
  workers: '100%',
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: 'playwright-results.json' }]],
  use: {
    baseURL: process.env.REMATE_TEST_URL,
    ...PHONE,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});
