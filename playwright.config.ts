// Runs the screen and acceptance tests against the preview, in Chromium.

import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';

const port = process.env.PORT ?? '5818';
const url = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${port}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-GB',
    // Far from the phone's zone, so that a screen which reads this one fails.
    timezoneId: 'Pacific/Honolulu',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: 'npx vite build --mode test --logLevel error && npx vite preview',
    // A development build keeps React's warnings, which fail a test.
    env: { PORT: port, NODE_ENV: 'development' },
    url,
    timeout: 300_000,
  },
});
