import { calculateItemVolume } from '@/domain/inventory/volume';
import { createFormatter } from '@/utils/createFormatter';
import { toStoredUnits } from '@/utils/units';

const metricFormatter = createFormatter({
  languageTag: 'en-IE',
  unitSystem: 'metric',
  currency: 'EUR',
});
const imperialFormatter = createFormatter({
  languageTag: 'en-US',
  unitSystem: 'imperial',
  currency: 'USD',
});
const germanFormatter = createFormatter({
  languageTag: 'de-DE',
  unitSystem: 'metric',
  currency: 'EUR',
});

it.each([
  ['formatVolume', 5.28, '5.28 m³', '186.5 cu ft'],
  ['formatTotalVolume', 20, '20.0 m³', '706 cu ft'],
  ['formatArea', 38.94, '38.9 m²', '419 sq ft'],
  ['formatHeight', 2.44, '2.44 m', '8 ft'],
  ['formatDistance', 25, '25 km', '15.53 mi'],
  ['formatWeight', 2240, '2,240 kg', '4,938 lb'],
  ['formatMoney', 2520.48, '€2,520.48', '$2,520.48'],
] as const)('%s prints %d as %s and as %s', (method, value, metricText, imperialText) => {
  expect([metricFormatter[method](value), imperialFormatter[method](value)]).toEqual([
    metricText,
    imperialText,
  ]);
});

it('rounds half a cent up', () => {
  expect(metricFormatter.formatMoney(1.005)).toBe('€1.01');
});

it('prints no sign for a negative amount that rounds to 0', () => {
  expect(metricFormatter.formatMoney(-0.001)).toBe('€0.00');
});

it('prints an amount in another currency with the decimals of that currency', () => {
  expect(imperialFormatter.formatMoney(16535, 'JPY')).toBe('¥16,535');
});

it('prints a rate with up to 4 decimals in the display units', () => {
  expect(imperialFormatter.formatRate(40, 'volumeRate')).toBe('$1.1327');
});

it('prints an item of 48 × 12 × 12 in as typed, and as 4 cu ft', () => {
  const footCm = toStoredUnits(12, 'dimension', 'imperial');
  const lengthCm = toStoredUnits(48, 'dimension', 'imperial');
  const item = { lengthCm, widthCm: footCm, heightCm: footCm, qty: 1 };

  expect(imperialFormatter.formatDimensions(item)).toBe('48 × 12 × 12 in');
  expect(imperialFormatter.formatVolume(calculateItemVolume(item))).toBe('4 cu ft');
});

it('follows the locale for numbers', () => {
  expect(germanFormatter.formatTotalVolume(1250.5)).toBe('1.250,5 m³');
});

it.each([
  ['full', 'Tue 2 March 2027'],
  ['long', '2 March 2027'],
  ['medium', '2 Mar 2027'],
  ['short', 'Tue 2 Mar'],
  ['day', '02'],
  ['month', 'Mar'],
] as const)('prints a %s date in English in any locale', (style, expected) => {
  expect(germanFormatter.formatDate('2027-03-02', style)).toBe(expected);
});
