import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

const PHONE_INSETS = { top: 47, bottom: 34 };

/** Each project is a variant in which the scenes are captured. */
export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  globalSetup: '../e2e/support/compileBundle.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  projects: [
    { name: 'light', metadata: { insets: PHONE_INSETS } },
    { name: 'dark', metadata: { insets: PHONE_INSETS }, use: { colorScheme: 'dark' } },
    {
      name: 'small',
      grep: /@main/,
      metadata: { insets: { top: 20 } },
      use: { viewport: { width: 320, height: 568 } },
    },
    {
      name: 'tablet',
      grep: /@main/,
      metadata: { insets: { top: 24, bottom: 20 } },
      use: { viewport: { width: 834, height: 1194 } },
    },
    { name: 'large-text', grep: /@main/, metadata: { insets: PHONE_INSETS, fontScale: 1.5 } },
  ],
});
