import type { Page } from '@playwright/test';

import { drawSignature } from './drawSignature';
import { getField, tapControl } from './preview';

/** Text to type, by field name. */
type FieldValues = Record<string, string>;

export async function fillFields(page: Page, values: FieldValues) {
  for (const [name, text] of Object.entries(values)) await getField(page, name).last().fill(text);
}

/** Opens the form behind a row or button, fills it and returns with Done. */
export async function fillForm(page: Page, buttonName: string | RegExp, values: FieldValues) {
  await tapControl(page, buttonName);
  await fillFields(page, values);
  await tapControl(page, /^Done/);
}

/** Goes from Jobs to the Job Detail of a new job. `moveDate` is `YYYY-MM-DD`. */
export async function createJob(
  page: Page,
  values: FieldValues,
  { moveDate, switchNames = [] }: { moveDate?: string; switchNames?: string[] } = {},
) {
  await tapControl(page, 'New job');
  await fillFields(page, values);
  for (const name of switchNames) await tapControl(page, name, 'switch');
  if (moveDate) {
    await tapControl(page, /^Move date/);
    await page.getByLabel('Date', { exact: true }).fill(moveDate);
    await tapControl(page, 'Set date');
  }
  await tapControl(page, 'Done');
}

/** Goes from Job Detail to the Catalogue of a new room. */
export async function startManualRoom(page: Page, roomType: string) {
  await tapControl(page, 'Add room');
  await tapControl(page, roomType, 'radio');
  await tapControl(page, 'Manual');
}

/** Adds a room of catalogue pieces, by name and quantity, with its box estimate. Returns to Job Detail. */
export async function addRoom(page: Page, roomType: string, quantities: Record<string, number>) {
  await startManualRoom(page, roomType);
  await tapControl(page, /^Add \d+ boxes$/);
  await tapControl(page, 'Search');
  for (const [name, qty] of Object.entries(quantities)) {
    await page.getByRole('searchbox', { name: 'Search the catalogue' }).fill(name);
    for (let addedCount = 0; addedCount < qty; addedCount += 1) {
      await tapControl(page, addedCount === 0 ? `Add ${name}` : `Add ${name}, ${addedCount} added`);
    }
  }
  await tapControl(page, 'Close');
}

/** Adds an item from the Catalogue's form, and returns to the Catalogue. */
export async function addCustomItem(page: Page, name: string, sides: number[], qty: number) {
  await tapControl(page, 'Custom item');
  await fillFields(page, {
    'Item name': name,
    Length: String(sides[0]),
    Width: String(sides[1]),
    Height: String(sides[2]),
    Quantity: String(qty),
  });
  await tapControl(page, 'Add item');
}

/** Signs the open quote, marks the job accepted and returns to the quote. */
export async function signQuote(page: Page) {
  await tapControl(page, 'Sign quote');
  await drawSignature(page);
  await tapControl(page, 'Sign');
  await tapControl(page, 'Mark accepted');
}
