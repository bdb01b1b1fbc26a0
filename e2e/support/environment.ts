import type { PlaywrightTestConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

const basePort = Number(process.env.E2E_BASE_PORT ?? 8900);
const ports = {
  API_PORT: String(basePort),
  PROVIDERS_PORT: String(basePort + 1),
  EXPO_PORT: String(basePort + 2),
};

export const API_URL = `http://127.0.0.1:${ports.API_PORT}`;
export const PROVIDERS_URL = `http://127.0.0.1:${ports.PROVIDERS_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${ports.EXPO_PORT}`;

const processOptions = {
  cwd: path.resolve(__dirname, '../..'),
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

/** The API, worker and fake providers, on an emptied database and Redis index of their own. */
export const serverProcess = {
  ...processOptions,
  command: 'npm run dev:server -- --reset',
  url: `${PROVIDERS_URL}/control/ready`,
  env: {
    ...ports,
    DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql://127.0.0.1/landfall_e2e',
    REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://127.0.0.1/14',
  },
};

export const previewProcess = {
  ...processOptions,
  command: 'npm run dev:app',
  // Waiting for the bundle keeps its first build out of the tests' timeouts.
  url: `${PREVIEW_URL}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
  env: { ...ports, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

/** An optimised build of the preview, which loads several times faster than Metro's. */
export const builtPreviewProcess = {
  ...previewProcess,
  cwd: path.join(processOptions.cwd, 'dev'),
  command: `npx expo export --platform web --output-dir .expo/preview && npx sirv .expo/preview --single --quiet --host 127.0.0.1 --port ${ports.EXPO_PORT}`,
  url: PREVIEW_URL,
};

export const browserOptions = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-DE',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
  launchOptions: {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-background-networking'],
  },
} satisfies PlaywrightTestConfig['use'];
