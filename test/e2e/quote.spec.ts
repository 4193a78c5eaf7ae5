import { expect, type Page } from '@playwright/test';

import { buildMeasuredHouse } from '@/test/builders/quotes';

import { getText, openApp, tapControl, test } from './support/preview';
import { printSharedDocument } from './support/sharedDocument';
import { signQuote } from './support/steps';

async function openMeasuredHouse(page: Page) {
  const { job, rateCard } = buildMeasuredHouse();
  await openApp(page, { jobs: [job], rateCards: [rateCard] });
  await tapControl(page, /^Zoë/);
}

test('the measured house is 47.8 m³ and €2,520.48 on Job Detail', async ({ page }) => {
  await openMeasuredHouse(page);

  await expect(page.getByLabel('Volume 47.8 m³')).toBeVisible();
  await expect(page.getByLabel('Total €2,520.48')).toBeVisible();
});

test('the measured house is 47.8 m³ and €2,520.48 in the shared PDF', async ({ page }) => {
  await openMeasuredHouse(page);
  await tapControl(page, 'Quote');

  const text = await printSharedDocument(page);

  expect(text).toMatch(/Total +€2,520\.48/);
  expect(text).toMatch(/Total volume +47\.8 m³/);
});

test('a drawn signature is still on the quote after a reload', async ({ page }) => {
  await openMeasuredHouse(page);
  await tapControl(page, 'Quote');
  await signQuote(page);
  await expect(getText(page, /^Signed \d/)).toBeVisible();

  await page.reload();
  await tapControl(page, /^Zoë/);
  await tapControl(page, 'Quote');

  await expect(page.frameLocator('iframe').getByRole('img', { name: 'Signature' })).toBeVisible();
});
