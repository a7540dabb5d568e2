import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 8790);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${port}`,
    cwd: __dirname,
    port,
  },
});
