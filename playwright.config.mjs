import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findBrowser, findTestBrowser } from './scripts/browser.mjs';

// Not the app's own port, so that the tests can run beside it.
const port = Number(process.env.TEST_PORT ?? 8643);

// The headless shell always refuses notifications, and cannot resize a full screen.
const IN_WHOLE_BROWSER = /(accessibility|payments|reminders)\.spec/;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  // On a busy machine a click can land between two layouts. Such a test is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Each test has a new profile, which would store the whole app again. The offline tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // First, since these take longest.
    { testMatch: IN_WHOLE_BROWSER, use: { launchOptions: { executablePath: findBrowser() } } },
    { testIgnore: IN_WHOLE_BROWSER, use: { launchOptions: { executablePath: findTestBrowser() } } },
  ],
  webServer: { command: `node bin/doll-journal.mjs --no-open --port ${port}`, port },
});
