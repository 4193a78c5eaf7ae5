import { expect } from '@playwright/test';

import { getText, openApp, tapControl, test } from './support/preview';
import { expectLines, printSharedDocument } from './support/sharedDocument';
import { addCustomItem, createJob, fillForm, startManualRoom } from './support/steps';

const SATURDAY = '2027-02-06';

test.describe.configure({ timeout: 300_000 });

test.describe('in the United States', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Chicago' });

  test('a 20-desk office on a Saturday in imperial units', async ({ page }) => {
    await openApp(page);
    for (const name of ['Settings', /^Units/]) await tapControl(page, name);
    await tapControl(page, /^Imperial/, 'radio');
    await tapControl(page, /^Currency/);
    await page.getByRole('searchbox', { name: 'Search currencies' }).fill('USD');
    await tapControl(page, /^US Dollar/, 'radio');
    await fillForm(page, /^Tax/, { 'Tax rate': '8.25', 'Tax name': 'Sales tax' });
    await tapControl(page, 'Back');
    await fillForm(page, /^Set your rates/, {
      'Price per cu ft': '4.50',
      'Price per mi': '3',
      'Stair carry per cu ft': '0.15',
    });
    await createJob(
      page,
      {
        'Customer name': 'Brightside Design',
        Distance: '12',
        'Moving from floor': '9',
        'Moving to floor': '2',
      },
      { moveDate: SATURDAY, switchNames: ['Moving from lift'] },
    );
    // 20 × 31.25 + 20 × 12 + 8 × 4 + 103 = 1,000 cu ft.
    await startManualRoom(page, 'Office');
    await addCustomItem(page, 'Desk', [60, 30, 30], 20);
    await addCustomItem(page, 'Task chair', [24, 24, 36], 20);
    await addCustomItem(page, 'Plan chest', [48, 12, 12], 8);
    await addCustomItem(page, 'Boardroom table', [103, 48, 36], 1);
    await tapControl(page, 'Close');
    await getText(page, 'No charge for a weekend move').waitFor();
    await tapControl(page, 'Add charge');
    await expect(getText(page, /^Sat 6 Feb · 12 mi/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^26 ft truck.* lb$/ })).toBeVisible();

    await tapControl(page, 'Quote');
    const quote = await printSharedDocument(page, 'letter');

    expectLines(quote, [
      'Sat 6 February 2027 1,000 cu ft 12 mi $5,397.35',
      'Moving 1,000 cu ft × $4.50 $4,500.00',
      'Distance 12 mi × $3.00 $36.00',
      'Stair carry 1,000 cu ft × $0.15 × 2 floors $300.00',
      'Weekend 1 × $150.00 $150.00',
      'Subtotal $4,986.00',
      'Sales tax 8.25% $411.35',
      'Total $5,397.35',
      'Desk 60 × 30 × 30 in 20 625 cu ft',
      'Plan chest 48 × 12 × 12 in 8 32 cu ft',
    ]);
    expect(quote).not.toMatch(/\b(cm|km|kg)\b|m[²³]/);
  });
});
