import { expect } from '@playwright/test';

import { getText, openApp, tap, test } from './support/preview';
import { buildScenario } from './support/scenario';

test.beforeEach(async ({ page }) => {
  await openApp(page, {}, buildScenario({ isTabHidden: false }));
  await tap(page, 'Scenarios');
});

test('keeps the chosen scenario after a reload', async ({ page }) => {
  await tap(page, 'Writes fail', 'radio');

  await page.reload();
  await tap(page, 'Scenarios');

  await expect(page.getByRole('radio', { name: 'Writes fail' })).toBeChecked();
});

test('keeps a purchase, and no job, after a simulated reinstall', async ({ page }) => {
  await tap(page, /^Load sample jobs/);
  await tap(page, 'New job');
  await tap(page, 'Continue');
  await expect(getText(page, 'Welcome to Pro')).toBeVisible();

  await tap(page, 'Scenarios');
  await tap(page, 'Simulate a reinstall');
  await tap(page, 'Reinstall');

  await expect(getText(page, /No jobs yet/)).toBeVisible();
  await tap(page, 'Settings');
  await tap(page, /Roomtally Pro/);
  await expect(getText(page, 'Pro is active · Yearly')).toBeVisible();
});
