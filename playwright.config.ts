import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/testing/build.ts',
  fullyParallel: true,
  // Each page keeps a core busy while it starts.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
});
