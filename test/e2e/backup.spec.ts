import { expect, type Page } from '@playwright/test';

import { buildRateCard, buildSettings } from '@/test/builders';
import { buildSignedBundle, toStoredData } from '@/test/builders/backups';

import { chooseFile, openBackup, openRestore } from './support/backupFiles';
import { getText, openApp, tapControl, test } from './support/preview';
import { downloadFile } from './support/sharedDocument';

async function downloadQuote(page: Page) {
  await tapControl(page, /^Zoë Hartmann/);
  await tapControl(page, 'View quote');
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
  await tapControl(page, 'Restore backup');
  await tapControl(page, 'Go to jobs');

  expect(await downloadQuote(page)).toBe(expectedHtml);
  await page.reload();
  await openBackup(page);
  expect(JSON.parse((await downloadFile(page, 'Save backup')).text)).toEqual({
    ...JSON.parse(backupText),
    exportedAt: expect.any(String),
  });
});
