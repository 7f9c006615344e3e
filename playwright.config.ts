import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_VIEWPORT } from './e2e/support/chromium';

const PORT = 5183;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    viewport: PHONE_VIEWPORT,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT },
});
