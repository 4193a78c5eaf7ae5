import { expect } from '@playwright/test';

import { buildJob } from '@/test/builders';

import { openApp, tapControl, test } from './support/preview';

const TRANSITION_DURATIONS = { reduce: '0s', 'no-preference': '0.18s' };

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.beforeEach(async ({ page }) => {
      await page.emulateMedia({ reducedMotion });
      await openApp(page, { jobs: [buildJob()] });
      await tapControl(page, /^Lena Hartmann/);
    });

    test('a sheet opens, and closes by its button and by its backdrop', async ({ page }) => {
      const lastRow = page.getByRole('button', { name: 'Delete job' });

      await tapControl(page, 'More');
      await expect(lastRow).toBeInViewport({ ratio: 1 });
      await tapControl(page, 'Close');
      await expect(lastRow).toBeHidden();

      await tapControl(page, 'More');
      await expect(lastRow).toBeInViewport({ ratio: 1 });
      await page.mouse.click(200, 200);
      await expect(lastRow).toBeHidden();
    });

    test('the thumb of a switch follows the setting', async ({ page }) => {
      await tapControl(page, 'Edit job');
      await tapControl(page, 'Packing service', 'switch');

      const track = page.getByRole('switch', { name: 'Packing service' }).locator('> div').last();
      const thumb = track.locator('> div');
      await expect(thumb).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 20, 0)');
      await expect(thumb).toHaveCSS('transition-duration', TRANSITION_DURATIONS[reducedMotion]);
    });
  });
}
