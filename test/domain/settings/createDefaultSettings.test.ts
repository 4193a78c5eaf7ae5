import { createDefaultSettings } from '@/domain/settings/createDefaultSettings';

it.each([
  ['US', 'USD', { currency: 'USD', paperSize: 'letter', unitSystem: 'metric' }],
  ['GB', 'GBP', { currency: 'GBP', paperSize: 'a4' }],
  [null, null, { currency: 'EUR', paperSize: 'a4' }],
  ['DE', '€', { currency: 'EUR' }],
])('derives the defaults of region %s with currency %s', (regionCode, currencyCode, expected) => {
  const locale = { languageTag: 'en', decimalSeparator: '.', regionCode, currencyCode } as const;

  expect(createDefaultSettings(locale)).toMatchObject(expected);
});
