import { defineConfig } from '@playwright/test';
import { PHONE, shellLaunchOptions } from '../scripts/harness/browser.ts';

/** Many tests run a second time in a wide, dark window. Those in `ui` revisit screens for their layout. */
const LOOKS = /a desktop in dark| ui\//;
const UPGRADES = '{restore,samples,upgrades}.test.ts';

export default defineConfig({
  testMatch: '*.test.ts',
  projects: [
    { name: 'main', grepInvert: LOOKS, testIgnore: [UPGRADES, 'other-browsers/*'] },
    { name: 'upgrades', testMatch: UPGRADES },
    { name: 'looks', grep: LOOKS },
    { name: 'other-browsers', testDir: 'other-browsers' },
  ],
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: '../test-results',
  use: {
    launchOptions: shellLaunchOptions,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
