import { defineConfig } from '@playwright/test';

import { browserOptions, previewProcess, serverProcess } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: { ...browserOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  webServer: [serverProcess, previewProcess],
});
