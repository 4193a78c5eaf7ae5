import { expect, type Page } from '@playwright/test';

import { buildItem, buildJob, buildRoom } from '@/test/builders';

import { openRoom, swipeLeft } from './support/rooms';
import { getText, openApp, tapControl, test } from './support/preview';

function getRows(page: Page) {
  return page.getByRole('button', { name: / cm / });
}

test.beforeEach(async ({ page }) => {
  const items = ['Sofa', 'Desk', 'Cot'].map((name) => buildItem({ name }));
  await openApp(page, { jobs: [buildJob({ rooms: [buildRoom({ items })] })] });
  await openRoom(page);
});

test('a drag reorders the items, and the order survives a reload', async ({ page }) => {
  const expectedOrder = [/^Desk/, /^Cot/, /^Sofa/];
  const firstRow = (await getRows(page).first().boundingBox())!;
  const handleX = firstRow.x - 40;

  await page.mouse.move(handleX, firstRow.y + firstRow.height / 2);
  await page.mouse.down();
  // The drag starts on a long press, and nothing in the document reports that.
  await page.waitForTimeout(1000);
  await page.mouse.move(handleX, firstRow.y + firstRow.height * 2.8, { steps: 20 });
  await page.mouse.up();
  await expect(getRows(page)).toHaveText(expectedOrder);

  await page.reload();
  await openRoom(page);
  await expect(getRows(page)).toHaveText(expectedOrder);
});

test('a swipe deletes an item, and Undo restores it', async ({ page }) => {
  await swipeLeft(getRows(page).nth(1));
  await page.getByLabel('Delete Desk').click();
  await expect(getText(page, 'Desk deleted')).toBeVisible();
  await expect(getRows(page)).toHaveText([/^Sofa/, /^Cot/]);

  await tapControl(page, 'Undo');

  await expect(getRows(page)).toHaveText([/^Sofa/, /^Desk/, /^Cot/]);
});
