import { expect, type Page } from '@playwright/test';

import { buildJob } from '@/test/builders';

import { getText, openApp, tapControl, test } from './support/preview';
import { swipeLeft } from './support/rooms';

test.use({ hasTouch: true });

function getJobCard(page: Page, customerName: string) {
  return page.getByRole('button', { name: new RegExp(`^${customerName}, `) });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { jobs: [buildJob(), buildJob({ customerName: 'Tom Reilly' })] });
  await swipeLeft(getJobCard(page, 'Tom Reilly'));
  await page.getByLabel('Delete Tom Reilly').click();
});

test('a swipe and its confirmation delete only that job', async ({ page }) => {
  await tapControl(page, 'Delete job');
  await expect(getText(page, 'All 1')).toBeVisible();

  await page.reload();

  await expect(getJobCard(page, 'Lena Hartmann')).toBeVisible();
  await expect(getJobCard(page, 'Tom Reilly')).toBeHidden();
});

test('a swiped job opens again after the confirmation is cancelled', async ({ page }) => {
  await tapControl(page, 'Cancel');

  await getJobCard(page, 'Tom Reilly').click();

  await expect(page.getByRole('heading', { name: 'Tom Reilly' })).toBeVisible();
});
