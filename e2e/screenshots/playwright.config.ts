import { defineConfig } from '@playwright/test';

import { browserOptions, builtPreviewProcess } from '../support/environment';

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 1,
  fullyParallel: true,
  reporter: 'dot',
  use: {
    ...browserOptions,
    actionTimeout: 30_000,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: builtPreviewProcess,
});
