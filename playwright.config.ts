import { defineConfig } from '@playwright/test';
import { browserLaunchOptions } from './testkit/browser';

export default defineConfig({
  testDir: 'e2e/tests',
  globalSetup: './e2e/fixtures/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: browserLaunchOptions(),
  },
});
