import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

/** Set PREVIEW_PORT to test against an `npm run dev` that is already running. */
const port = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/compileBundle.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kabul',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    url: `http://localhost:${port}/status`,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
  },
});
