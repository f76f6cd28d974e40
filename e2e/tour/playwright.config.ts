import { defineConfig } from '@playwright/test';
import suite from '../../playwright.config';

export default defineConfig(suite, {
  testDir: '.',
  globalSetup: '../fixtures/build.ts',
  timeout: 600_000,
});
