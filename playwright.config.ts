import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: require.resolve('./tests/e2e/support/globalSetup'),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
