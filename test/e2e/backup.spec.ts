import { expect, type Page } from '@playwright/test';

import { buildRateCard, buildSettings } from '../builders';
import { buildSignedBundle, toStoredData } from '../builders/backups';
import { chooseFile, openBackup, openRestore } from './support/backupFiles';
import { getText, openApp, tap, test } from './support/preview';
import { downloadFile } from './support/sharedDocument';

async function downloadQuote(page: Page) {
  await tap(page, /^Zoë Hartmann/);
  await tap(page, 'View quote');
  return (await downloadFile(page, 'Share')).text;
}

test('export, wipe and restore reproduce the data and the quote', async ({ page }) => {
  await openApp(page, {
    ...toStoredData(buildSignedBundle({ customerName: 'Zoë Hartmann' })),
    rateCards: [buildRateCard()],
    settings: buildSettings({ companyName: 'Harbour Removals', nextQuoteNumber: 8 }),
  });
  const expectedHtml = await downloadQuote(page);
  await page.reload();
  await openBackup(page);
  const { text: backupText } = await downloadFile(page, 'Share backup');

  await openApp(page);
  await expect(getText(page, /No jobs yet/)).toBeVisible();
  await openRestore(page);
  await chooseFile(page, backupText);
  await tap(page, 'Restore backup');
  await tap(page, 'Go to jobs');

  expect(await downloadQuote(page)).toBe(expectedHtml);
  await page.reload();
  await openBackup(page);
  expect(JSON.parse((await downloadFile(page, 'Save backup')).text)).toEqual({
    ...JSON.parse(backupText),
    exportedAt: expect.any(String),
  });
});
