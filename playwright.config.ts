import { defineConfig } from '@playwright/test';

import { chromiumPath } from './scripts/chromium';

/** Not Metro's usual port, so that the tests can run beside `npm run dev`. */
const PORT = '8099';

export default defineConfig({
  testDir: 'e2e',
  // The first test waits for Metro to bundle the app.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: 'npm run dev',
    url: `http://localhost:${PORT}/preview.html`,
    env: {
      RCT_METRO_PORT: PORT,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
