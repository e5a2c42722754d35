import { defineConfig } from '@playwright/test';
import { findChromium } from '../../server/dev/chromium';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 360, height: 640 },
    // A quarter-hour offset never matches the test clinic's, so a time in the wrong zone shows.
    timezoneId: 'Asia/Kathmandu',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
