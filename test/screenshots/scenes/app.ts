import type { Page } from '@playwright/test';

import { buildJob } from '@/test/builders';
import { getText, openApp, tapControl } from '@/test/e2e/support/preview';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';

const FORMAT_ERROR = 'Intl.NumberFormat.format is disabled by the scene';

/** Makes every screen that prints a number throw while it renders. */
async function breakNumberFormat(page: Page) {
  await page.evaluate((message) => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
  }, FORMAT_ERROR);
}

export const APP_SCENES: Scene[] = [
  {
    name: 'app',
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob()] }, buildScenario({ isTabHidden: false }));
      await page.getByRole('button', { name: /^Lena Hartmann/ }).waitFor();
      await tapControl(page, 'Scenarios');
      await capture('scenario-menu');
      await tapControl(page, 'Reads hang', 'radio');
      await capture('scenario-menu-device');
      await tapControl(page, 'Close');
      await tapControl(page, /^Lena Hartmann/);
      await getText(page, 'Opening the job').waitFor();
      await capture('job-loading');
      await page.reload();
      await page.getByLabel('Opening Roomtally').waitFor();
      await capture('launch');
    },
  },
  {
    name: 'app-render-error',
    expectedError: FORMAT_ERROR,
    async run(page, capture) {
      await openApp(page, { jobs: [buildJob()] });
      await page.getByRole('button', { name: /^Lena Hartmann/ }).waitFor();
      await breakNumberFormat(page);
      await tapControl(page, /^Lena Hartmann/);
      await getText(page, 'Something went wrong').waitFor();
      await capture('recovery');
    },
  },
];
