import { expect, type Page } from '@playwright/test';

import { buildRateCard, buildSettings } from '@/test/builders';

import { getText, openApp, tapControl, test } from './support/preview';
import { expectLines, printSharedDocument } from './support/sharedDocument';
import {
  addCustomItem,
  addRoom,
  createJob,
  fillFields,
  fillForm,
  signQuote,
  startManualRoom,
} from './support/steps';

test.describe.configure({ timeout: 300_000 });

/** Opens an app whose owner has already entered the company and the rates. */
async function openConfiguredApp(page: Page) {
  await openApp(page, {
    settings: buildSettings({ companyName: 'Harbour Removals', taxName: 'VAT' }),
    rateCards: [buildRateCard({ pricePerM3: 42, perKm: 1.8, minimumCharge: 280, taxPct: 20 })],
  });
}

test('a 3-bed house with a piano and a discount', async ({ page }) => {
  await test.step('set up the business', async () => {
    await openApp(page);
    await fillForm(page, /^Set your rates/, {
      'Price per m³': '42',
      'Price per km': '1,80',
      'Stair carry per m³': '2.5',
      'Packing per m³': '14',
    });
    await tapControl(page, 'Settings');
    await fillForm(page, /^Company/, {
      'Company name': 'Harbour Removals',
      Address: '8 Example Wharf, Sampleton',
      Phone: '01632 960123',
      'E-mail': 'office@example.com',
      'Tax or registration number': 'GB 000 0000 00',
    });
    await tapControl(page, /^Quotes/);
    await fillFields(page, { 'Tax name': 'VAT', Deposit: '25', Terms: 'Balance due on delivery.' });
    for (const name of ['Done', 'Back']) await tapControl(page, name);
  });

  await test.step('survey the house', async () => {
    await createJob(
      page,
      {
        'Customer name': 'Okafor family',
        Phone: '07700 900456',
        Distance: '62',
        'Moving from address': '31 Example Terrace, Sampleton',
        'Moving to address': '9 Specimen Gardens, Testbury',
        'Moving to floor': '1',
        'Notes for the customer': 'Please defrost the freezer.',
        'Notes for the crew': 'The dog bites.',
      },
      { moveDate: '2027-02-03', switchNames: ['Packing service'] },
    );
    // With their boxes the rooms hold 6.716, 3.743, 2.230, 6.277, 4.306, 3.089 and 3.003 m³.
    await addRoom(page, 'Living room', {
      'Upright piano': 1,
      '3-seat sofa': 1,
      Armchair: 2,
      'Large TV': 1,
      'Large bookcase': 1,
    });
    await tapControl(page, /^Living room/);
    await tapControl(page, /^Upright piano/);
    await tapControl(page, 'Heavy', 'checkbox');
    await fillFields(page, { Note: 'Keep upright.' });
    for (const name of ['Done', 'Back']) await tapControl(page, name);
    await addRoom(page, 'Dining room', { '6-seat table': 1, 'Dining chair': 6, Sideboard: 1 });
    await addRoom(page, 'Kitchen', { 'Fridge freezer': 1, 'Washing machine': 1 });
    await addRoom(page, 'Bedroom', {
      'King bed': 1,
      '3-door wardrobe': 1,
      'Bedside table': 2,
      'Large drawers': 1,
    });
    await addRoom(page, 'Bedroom', { 'Double bed': 1, '2-door wardrobe': 1 });
    await addRoom(page, 'Bedroom', { 'Single bed': 1, Desk: 1, 'Small drawers': 1 });
    await addRoom(page, 'Garage', { Bicycle: 3, 'Lawn mower': 1 });
    await tapControl(page, /^Charges and discount/);
    await tapControl(page, /^Piano/);
    await fillFields(page, { Discount: '5' });
    await tapControl(page, 'Done · €2,486.90');
  });

  await test.step('the quote has every line and no crew note', async () => {
    await tapControl(page, 'Quote');
    const quote = await printSharedDocument(page);

    expectLines(quote, [
      'Moving 29.4 m³ × €42.00 €1,234.80',
      'Distance 62 km × €1.80 €111.60',
      'Stair carry 29.4 m³ × €2.50 × 1 floor €73.50',
      'Packing 29.4 m³ × €14.00 €411.60',
      'Piano 1 × €350.00 €350.00',
      'Discount 5% of €2,181.50 -€109.08',
      'Subtotal €2,072.42',
      'VAT 20% €414.48',
      'Total €2,486.90',
      'Deposit 25% of the total €621.73',
      'Please defrost the freezer.',
      'Balance due on delivery.',
      'Keep upright.',
    ]);
    expect(quote).not.toContain('The dog bites.');
  });

  await test.step('the crew sheet has the notes and no price', async () => {
    for (const name of ['Back', 'Checklist', 'More', /^Crew sheet/]) await tapControl(page, name);
    const crewSheet = await printSharedDocument(page);

    expectLines(crewSheet, ['7.5 t truck, 2 loads', 'The dog bites.', 'Heavy', 'Keep upright.']);
    expect(crewSheet).not.toContain('€');
  });
});

test('a studio under the minimum charge', async ({ page }) => {
  await openConfiguredApp(page);
  await createJob(page, { 'Customer name': 'Tom Reilly', Distance: '4,5' });
  // 1.71 + 0.704 + 0.143 + 1.01 m³ of boxes = 3.567 m³.
  await addRoom(page, 'Bedroom', { 'Sofa bed': 1, Desk: 1, 'Small TV': 1 });

  await tapControl(page, 'Quote');

  expectLines(await printSharedDocument(page), [
    'Moving 3.6 m³ × €42.00 €151.20',
    'Distance 4.5 km × €1.80 €8.10',
    'Minimum charge adjustment To the minimum of €280.00 €120.70',
    'Subtotal €280.00',
    'VAT 20% €56.00',
    'Total €336.00',
  ]);
});

test('12 m³ for storage', async ({ page }) => {
  await openConfiguredApp(page);
  await createJob(page, { 'Customer name': 'Priya Nair' });
  await startManualRoom(page, 'Other');
  await addCustomItem(page, 'Pallet of archives', [120, 100, 150], 5);
  await addCustomItem(page, 'Exhibition stand', [200, 100, 150], 1);
  await tapControl(page, 'Close');

  await tapControl(page, /^Storage unit/);
  const inventory = await printSharedDocument(page);

  // 12 m³ at 2.44 m is 53 sq ft, or 76 sq ft with an aisle: the units of 75 and 100 sq ft.
  expectLines(inventory, ['12.0 m³ 6 7 m² 9.3 m²', 'Total volume 12.0 m³']);
  expect(inventory).not.toContain('€');
});

test('a signed quote is revised after a rate increase', async ({ page }) => {
  await openConfiguredApp(page);
  await createJob(page, { 'Customer name': 'Lena Hartmann', Distance: '100' });
  await addRoom(page, 'Bedroom', { 'Double bed': 1, '2-door wardrobe': 1 });
  await tapControl(page, 'Quote');
  await signQuote(page);
  const signedQuote = await printSharedDocument(page);
  // (4.3 × 42 + 100 × 1.80) × 1.2, and then (4.3 × 50 + 100 × 1.80) × 1.2.
  expectLines(signedQuote, ['Moving 4.3 m³ × €42.00 €180.60', 'Total €432.72']);

  for (const name of ['Back', 'Back', 'Settings', /^Rate cards/]) await tapControl(page, name);
  await fillForm(page, /^Standard/, { 'Price per m³': '50' });
  await page.reload();
  await tapControl(page, /^Lena Hartmann, Accepted, 4\.3 m³, €432\.72/);
  await expect(getText(page, 'Quoted €432.72 · now €474.00')).toBeVisible();
  await tapControl(page, 'Update quote');
  await getText(page, 'Update the quote?').waitFor();
  await tapControl(page, 'Update quote');

  const signature = page.frameLocator('iframe').getByRole('img', { name: 'Signature' });
  const revisedQuote = await printSharedDocument(page);
  expect(revisedQuote).toContain('Quote 0001-r2');
  expectLines(revisedQuote, ['Moving 4.3 m³ × €50.00 €215.00', 'Total €474.00']);
  await expect(signature).toBeHidden();

  for (const name of ['Back', /^Quote 0001 Signed/]) await tapControl(page, name);
  expect(await printSharedDocument(page)).toBe(signedQuote);
  await expect(signature).toBeVisible();
});
