import {defineConfig} from '@playwright/test';

import {launchOptions} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Gestures and the undo window depend on timing. A retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    launchOptions,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
});
