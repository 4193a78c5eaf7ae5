import { readFile, writeFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import type { PaperSize } from '@/types/primitives';

import { tapControl } from './preview';
import { printPdf, readPageTexts } from './printPdf';

/** Taps a button that shares or saves a file, which the preview downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Shares the open document and returns its printed text. The PDF is kept in the test's output directory. */
export async function printSharedDocument(page: Page, paperSize?: PaperSize) {
  const { fileName, text: html } = await downloadFile(page, 'Share');
  const printPage = await page.context().newPage();
  const pdf = await printPdf(printPage, html, paperSize);
  await printPage.close();

  await writeFile(test.info().outputPath(fileName.replace(/\.html$/, '')), pdf);
  return readPageTexts(pdf).join('\n');
}

/** Asserts that `text` has `expectedLines` in order, with runs of spaces collapsed. */
export function expectLines(text: string, expectedLines: string[]) {
  const lines = text.split('\n').map((line) => line.trim().replace(/\s+/g, ' '));
  expect(lines.filter((line) => expectedLines.includes(line))).toEqual(expectedLines);
}
