import {defineConfig} from '@playwright/test';

import {launchOptions} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    launchOptions,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    screenshot: 'only-on-failure',
    // Filming the screen would take CPU from gestures and animations.
    trace: {mode: 'retain-on-failure', screenshots: false},
  },
});
