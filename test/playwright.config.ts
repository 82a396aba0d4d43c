import { OFFLINE_CHROMIUM_ARGUMENTS } from '@dayfern/dev/scripts/offlineEnvironment';
import { requireChromiumPath } from '@dayfern/dev/scripts/prerequisites';
import { defineConfig } from '@playwright/test';
import { appUrl, EMULATOR_ENVIRONMENT } from './support/testAddresses';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

export default defineConfig({
  projects: ['browser', 'speech', 'screenshots'].map((name) => ({ name, testDir: name })),
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // The first call of each function waits for the emulator to start a process.
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Toronto',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: requireChromiumPath(), args: OFFLINE_CHROMIUM_ARGUMENTS },
  },
});
