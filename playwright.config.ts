import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 412, height: 860 },
    colorScheme: 'dark',
    actionTimeout: 20_000,
    launchOptions: { executablePath: which.sync('chromium') },
  },
  projects: [
    { name: 'journeys', testDir: 'test/browser/journeys' },
    { name: 'screenshots', testDir: 'test/browser/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    env: { BROWSER: 'none' },
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
