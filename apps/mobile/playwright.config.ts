import { defineConfig } from '@playwright/test';

import { API_PORT, PREVIEW_PORT } from './e2e/support/ports';
import { findChromium } from './scripts/find-chromium';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: 'node --import tsx test/start-e2e-server.ts',
      cwd: '../server',
      env: { PORT: String(API_PORT) },
      url: `http://localhost:${API_PORT + 1}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 120_000,
    },
    { command: `sirv dev/dist --single --quiet --dev --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
  ],
});
