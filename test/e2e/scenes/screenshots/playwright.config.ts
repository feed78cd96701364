import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: '../../support/compileBundle.ts',
  timeout: 300_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'all', testMatch: 'allStates.ts' },
    { name: 'readme', testMatch: 'readme.ts', use: { deviceScaleFactor: 2 } },
  ],
});
