import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { API_PORT, API_URL, APP_PORT, APP_URL, MARKETPLACE_API_KEY } from './support/environment';
import type { AppOptions } from './support/fixtures';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 740 };

const executablePath = execFileSync('which', [process.env.CHROMIUM_PATH ?? 'chromium'], {
  encoding: 'utf8',
}).trim();

export default defineConfig<AppOptions>({
  outputDir: 'output/results',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: APP_URL,
    viewport: REGULAR_PHONE,
    actionTimeout: 30_000,
    // Not the stores' time zone, so a time shown in the phone's zone fails a test.
    timezoneId: 'America/New_York',
    launchOptions: { executablePath },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    ...(['en', 'ar'] as const).flatMap((language) =>
      [REGULAR_PHONE, SMALL_PHONE].map((viewport) => ({
        name: `screens-${language}-${viewport.width}`,
        testDir: 'screens',
        use: { language, viewport },
      })),
    ),
  ],
  webServer: [
    {
      command: `dev/python.sh -m jaras_dev serve-scratch --seed --port ${API_PORT}`,
      cwd: '..',
      env: { MARKETPLACE_API_KEY },
      url: `${API_URL}/health`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `npx expo start dev --no-dev --localhost --port ${APP_PORT}`,
      cwd: '..',
      // Requesting the bundle builds it before the first test starts.
      url: `${APP_URL}/dev/index.tsx.bundle?platform=web&dev=false&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
