import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: 'readme.ts',
  outputDir: '../../test-results',
  globalSetup: '../../e2e/support/build.ts',
  timeout: 240_000,
});
