import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const HOST = '127.0.0.1';
const PORT = 8091;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The tests control the page's clock, so these timeouts only detect a hang.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${HOST}:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Font hinting rounds glyph widths, which a phone does not do.
      args: ['--disable-background-networking', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `npx sirv dist/dev --single --host ${HOST} --port ${PORT} --quiet`,
    url: `http://${HOST}:${PORT}`,
  },
});
