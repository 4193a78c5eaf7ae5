import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { buildMeasuredHouse } from '../builders/quotes';
import { drawSignature } from './support/drawSignature';
import { getText, openApp, tap, test } from './support/preview';
import { printPdf, readPageTexts } from './support/printPdf';

async function openMeasuredHouse(page: Page) {
  const { job, rateCard } = buildMeasuredHouse();
  await openApp(page, { jobs: [job], rateCards: [rateCard] });
  await tap(page, /^Zoë/);
}

/** Shares the open document, which the preview downloads as HTML, and returns its printed text. */
async function printSharedDocument(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  const html = await readFile(await download.path(), 'utf8');
  return readPageTexts(await printPdf(await page.context().newPage(), html)).join('\n');
}

test('the measured house is 47.8 m³ and €2,520.48 on Job Detail', async ({ page }) => {
  await openMeasuredHouse(page);

  await expect(page.getByLabel('Volume 47.8 m³')).toBeVisible();
  await expect(page.getByLabel('Total €2,520.48')).toBeVisible();
});

test('the measured house is 47.8 m³ and €2,520.48 in the shared PDF', async ({ page }) => {
  await openMeasuredHouse(page);
  await tap(page, 'Quote');

  const text = await printSharedDocument(page);

  expect(text).toMatch(/Total +€2,520\.48/);
  expect(text).toMatch(/Total volume +47\.8 m³/);
});

test('a drawn signature is still on the quote after a reload', async ({ page }) => {
  await openMeasuredHouse(page);
  await tap(page, 'Quote');
  await tap(page, 'Sign quote');
  await drawSignature(page);
  await tap(page, 'Sign');
  await tap(page, 'Mark accepted');
  await expect(getText(page, /^Signed \d/)).toBeVisible();

  await page.reload();
  await tap(page, /^Zoë/);
  await tap(page, 'Quote');

  await expect(page.frameLocator('iframe').getByRole('img', { name: 'Signature' })).toBeVisible();
});
