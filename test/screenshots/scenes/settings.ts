import type { Page } from '@playwright/test';

import { EXAMPLE_RATE_CARD } from '@/data/defaults';
import { buildJob, buildRateCard, buildSettings, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { getField, getText, openApp, tapControl } from '@/test/e2e/support/preview';
import type { Scene } from '@/test/screenshots/scene';
import type { StoredData } from '@/test/support/seedRepository';

const SETTINGS = buildSettings({
  companyName: 'Harbour Removals',
  companyAddress: '8 Dock Yard\nFalmouth',
  companyPhone: '01632 960123',
  companyEmail: 'office@harbour.example',
  companyTaxNumber: 'VAT 123 4567 89',
  taxName: 'VAT',
  priceBasis: 'fixed',
  depositPct: 30,
  terms: 'The balance is due on delivery.',
  nextQuoteNumber: 8,
});

const RATE_CARDS = [
  { ...EXAMPLE_RATE_CARD, isExample: false },
  {
    ...EXAMPLE_RATE_CARD,
    id: 'weekend',
    name: 'Weekend',
    isDefault: false,
    isExample: false,
    pricePerM3: 52,
  },
  buildRateCard({
    id: 'office',
    name: 'Offices and commercial premises, long distance and out of hours',
    isDefault: false,
    minimumCharge: 12_500,
    perKm: 2.125,
  }),
];

const PRO_DATA = {
  settings: SETTINGS,
  rateCards: RATE_CARDS,
  entitlement: LIFETIME_ENTITLEMENT,
  jobs: [buildJob({ rateCardId: 'weekend' })],
};

async function openSettings(page: Page, data: StoredData, rowName?: RegExp) {
  await openApp(page, data);
  await tapControl(page, 'Settings');
  if (rowName) await tapControl(page, rowName);
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    isMain: true,
    async run(page, capture) {
      await openSettings(page, { jobs: [buildJob()] });
      await capture('free');
      await getText(page, 'Privacy').scrollIntoViewIfNeeded();
      await capture('data');
      await tapControl(page, /^Units/);
      await capture('units');
      await openSettings(page, PRO_DATA);
      await capture('pro');
    },
  },
  {
    name: 'company',
    async run(page, capture) {
      await openSettings(page, {}, /^Company/);
      await capture('empty');
      await openSettings(page, PRO_DATA, /^Company/);
      const fileChooser = page.waitForEvent('filechooser');
      await tapControl(page, 'Add logo');
      await (await fileChooser).setFiles('assets/icon.png');
      await getText(page, 'Remove logo').scrollIntoViewIfNeeded();
      await capture('logo');
      await tapControl(page, 'Remove logo');
      await capture('remove-logo');
    },
  },
  {
    name: 'quote-settings',
    async run(page, capture) {
      await openSettings(page, PRO_DATA, /^Quotes/);
      await capture('form');
      await tapControl(page, /^Next quote number/);
      await getField(page, 'Next quote number').fill('3');
      await capture('number-too-low');
      await getField(page, 'Next quote number').fill('1200');
      await tapControl(page, 'Done');
      await capture('raise-number');
    },
  },
  {
    name: 'currency',
    async run(page, capture) {
      await openSettings(page, {}, /^Currency/);
      await capture('list');
      await page.getByRole('searchbox').last().fill('doubloon');
      await capture('no-match');
    },
  },
  {
    name: 'box-volumes',
    async run(page, capture) {
      await openSettings(page, {}, /^Box volumes/);
      await getField(page, 'Small box').fill('0.05');
      await capture('changed');
    },
  },
  {
    name: 'vehicles',
    async run(page, capture) {
      await openSettings(page, {}, /^Vehicles/);
      await capture('list');
      await tapControl(page, /^Luton/);
      await capture('editor');
      await tapControl(page, 'Delete vehicle');
      await capture('delete');
      await openSettings(page, { settings: buildSettings({ vehicles: [] }) }, /^Vehicles/);
      await capture('empty');
    },
  },
  {
    name: 'saved-charges',
    async run(page, capture) {
      await openSettings(page, {}, /^Saved charges/);
      await capture('list');
      await tapControl(page, 'Add saved charge');
      await capture('new');
      await openSettings(page, { settings: buildSettings({ savedCharges: [] }) }, /^Saved charges/);
      await capture('empty');
    },
  },
  {
    name: 'rate-cards',
    isMain: true,
    async run(page, capture) {
      await openSettings(page, {}, /^Rate cards/);
      await capture('free');
      await tapControl(page, /^Standard/);
      await capture('example');
      await getText(page, /^A packed move/).scrollIntoViewIfNeeded();
      await capture('example-price');
      await openSettings(page, PRO_DATA, /^Rate cards/);
      await capture('pro');
      await tapControl(page, 'More for Weekend');
      await capture('menu');
      await tapControl(page, /^Delete/);
      await capture('delete');
    },
  },
  {
    name: 'rate-cards-lapsed',
    async run(page, capture) {
      const settings = buildSettings({ unitSystem: 'imperial', currency: 'USD' });
      await openSettings(page, { settings, rateCards: RATE_CARDS }, /^Rate cards/);
      await capture('list');
      await tapControl(page, /^Weekend/);
      await capture('read-only');
    },
  },
];
