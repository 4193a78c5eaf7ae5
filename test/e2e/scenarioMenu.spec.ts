import { expect } from '@playwright/test';

import { getText, openApp, tapControl, test } from './support/preview';
import { buildScenario } from './support/scenario';

test.beforeEach(async ({ page }) => {
  await openApp(page, {}, buildScenario({ isTabHidden: false }));
  await tapControl(page, 'Scenarios');
});

test('keeps the chosen scenario after a reload', async ({ page }) => {
  await tapControl(page, 'Writes fail', 'radio');

  await page.reload();
  await tapControl(page, 'Scenarios');

  await expect(page.getByRole('radio', { name: 'Writes fail' })).toBeChecked();
});

test('keeps a purchase, and no job, after a simulated reinstall', async ({ page }) => {
  await tapControl(page, /^Load sample jobs/);
  await tapControl(page, 'New job');
  await tapControl(page, 'Continue');
  await expect(getText(page, 'Welcome to Pro')).toBeVisible();

  await tapControl(page, 'Scenarios');
  await tapControl(page, 'Simulate a reinstall');
  await tapControl(page, 'Reinstall');

  await expect(getText(page, /No jobs yet/)).toBeVisible();
  await tapControl(page, 'Settings');
  await tapControl(page, /Roomtally Pro/);
  await expect(getText(page, 'Pro is active · Yearly')).toBeVisible();
});
