import { expect, test, type Page } from '@playwright/test';

import { PAGE_MARGIN_PT, PAGE_SIZES } from '@/data/paper';
import { buildJob, buildSettings } from '@/test/builders';
import { buildLimitCase, buildUnusualTextCase, renderDocuments } from '@/test/builders/documents';
import { buildJobOfVolume, buildNumberedRooms } from '@/test/builders/quotes';
import { JOB_LIMITS } from '@/types/limits';

import { printPdf, readPageTexts } from './support/printPdf';

const DOCUMENT_NAMES = ['quote', 'crewSheet', 'storageInventory'] as const;

/** Returns the number of each row whose name, size and quantity are printed on one line. */
function findCompleteRows(pageTexts: string[]) {
  const rows = pageTexts.join('\n').matchAll(/^ *Item (\d+) +200 × 100 × 50 cm +1\b/gm);
  return Array.from(rows, ([, rowNumber]) => Number(rowNumber));
}

function listNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Returns the elements whose content is wider than they are, at the printed width of A4. */
async function findOverflowingElements(page: Page) {
  const widthPx = Math.floor(((PAGE_SIZES.a4.widthPt - 2 * PAGE_MARGIN_PT) * 96) / 72);
  await page.setViewportSize({ width: widthPx, height: 1000 });
  await page.emulateMedia({ media: 'print' });
  return page.$$eval('body, body *', (elements) =>
    elements
      .filter((element) => element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
      .map((element) => element.outerHTML.slice(0, 100)),
  );
}

test('a quote of one row prints on one page', async ({ page }) => {
  const pdf = await printPdf(page, renderDocuments(buildJobOfVolume(1)).quote);

  expect(readPageTexts(pdf)).toEqual([expect.stringMatching(/€30\.00[^]*Total volume +1\.0 m³/)]);
});

for (const paperSize of ['a4', 'letter'] as const) {
  test.describe(`a quote of 300 rows on ${paperSize}`, () => {
    const job = buildJob({ rooms: buildNumberedRooms(1, 300) });
    const { quote } = renderDocuments(job, buildSettings({ paperSize }));

    test('prints every row once, unsplit and in order', async ({ page }) => {
      const pageTexts = readPageTexts(await printPdf(page, quote, paperSize));

      expect(findCompleteRows(pageTexts)).toEqual(listNumbers(300));
    });

    test('starts every inventory page with its room and column headings', async ({ page }) => {
      const [, ...pageTexts] = readPageTexts(await printPdf(page, quote, paperSize));

      expect(pageTexts).toEqual(Array(11).fill(expect.stringMatching(/Room 1.*\s+Item +Size/)));
    });
  });
}

for (const documentName of DOCUMENT_NAMES) {
  test.describe(documentName, () => {
    const { job, settings } = buildUnusualTextCase();
    const html = renderDocuments(job, settings)[documentName];

    test('prints markup, other scripts and a 100-character word as typed', async ({ page }) => {
      const text = readPageTexts(await printPdf(page, html)).join('\n');

      // pdftotext returns Arabic in visual order, so one of its letters stands for the word.
      for (const name of ['Smith & Sons', 'TV <55"', '</td><script>', '🎹', '王家的衣柜', 'ز']) {
        expect(text.normalize('NFKC')).toContain(name);
      }
      expect(text).toMatch(/Flat 2.*\n.*14 Quay Road.*\n.*Falmouth/);
      expect(text.match(/W{2,}/g)?.join('')).toBe(html.match(/W{2,}/g)?.join(''));
    });

    test('keeps long and unbreakable text inside its column', async ({ page }) => {
      await page.setContent(html);

      expect(await findOverflowingElements(page)).toEqual([]);
    });

    test('prints a job at every limit, with no row missing and no blank page', async ({ page }) => {
      const limitCase = buildLimitCase();
      const limitHtml = renderDocuments(limitCase.job, limitCase.settings)[documentName];

      const pageTexts = readPageTexts(await printPdf(page, limitHtml));

      expect(findCompleteRows(pageTexts)).toEqual(listNumbers(JOB_LIMITS.itemRowCount));
      expect(pageTexts.filter((text) => text.trim() === '')).toEqual([]);
    });
  });
}
