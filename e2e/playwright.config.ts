import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from '../scripts/harness/browser.ts';

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  forbidOnly: true,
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
