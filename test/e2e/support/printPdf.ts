import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { PAGE_SIZES } from '@/data/paper';
import { addPageMargin } from '@/lib/pdf/pageLayout';
import type { PaperSize } from '@/types/primitives';

const POINTS_PER_INCH = 72;

/** Prints `html` with Chromium, the engine that Android prints with. Replaces the page's content. */
export async function printPdf(page: Page, html: string, paperSize: PaperSize = 'a4') {
  const { widthPt, heightPt } = PAGE_SIZES[paperSize];
  await page.setContent(addPageMargin(html));
  return page.pdf({
    width: `${widthPt / POINTS_PER_INCH}in`,
    height: `${heightPt / POINTS_PER_INCH}in`,
  });
}

/** Returns the text of each page. It needs `pdftotext`, from Poppler. */
export function readPageTexts(pdf: Buffer) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
