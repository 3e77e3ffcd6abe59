import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from '../scripts/harness/browser.ts';

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: '../test-results',
  use: {
    launchOptions,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
