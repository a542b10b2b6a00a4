import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_VIEWPORT } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
});
