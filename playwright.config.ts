import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions, PREVIEW_SERVER } from './scripts/preview';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/e2e/support/compileBundle.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), actionTimeout: 20_000 },
  webServer: { ...PREVIEW_SERVER, reuseExistingServer: !process.env.CI, timeout: 180_000 },
});
