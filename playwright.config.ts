import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

export default defineConfig({
  outputDir: `test-results/${PREVIEW_PORT}`,
  // Each test starts by emptying the one database.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m tests.browser_server.main ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      command: `npx vite --config dev/preview/vite.config.mjs --mode test --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { PUBLIC_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 120_000,
    },
  ],
});
