import fc from 'fast-check';

import { parseDecimal } from '@/utils/parseDecimal';

const SEED = { seed: 1 };

describe.each(['.', ','] as const)('with the decimal separator "%s"', (separator) => {
  it.each([
    ['2,55', 2.55],
    ['2.55', 2.55],
    ['  42 ', 42],
    ['12,', 12],
    ['.5', 0.5],
    ['007', 7],
    ['-2', -2],
    ['-0', 0],
    ['0,250', 0.25],
    ['1250.500', 1250.5],
    ['1 250,50', 1250.5],
    ['1\u202F250,50', 1250.5],
    ['1,250.50', 1250.5],
    ['1.250,50', 1250.5],
    ['1’250.50', 1250.5],
    ['1,250,000', 1_250_000],
    ['١٢٫٥', 12.5],
    ['١٫٢٥٠', 1.25],
    ['١٬٢٥٠', 1250],
    ['۱۲۹', 129],
    ['１２．５', 12.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  it.each([
    ...['', ' ', '.', '-', '-,', '12abc', '1e3', '1,2,3', '1..2', '1 2', '12 50', '1,25.5'],
    ...['1.250,500.1', '1 250,000,000', '0x10', 'Infinity', '€5', '--1', '9'.repeat(400)],
  ])('rejects %j', (text) => {
    expect(parseDecimal(text, separator)).toBeNull();
  });

  it('rejects any text that contains a letter', () => {
    const digits = fc.stringMatching(/^[\d.,]{0,6}$/);
    fc.assert(
      fc.property(digits, fc.stringMatching(/^[a-zA-Z]$/), digits, (...parts) => {
        expect(parseDecimal(parts.join(''), separator)).toBeNull();
      }),
      SEED,
    );
  });
});

it.each([
  ['1,250', '.', 1250],
  ['1,250', ',', 1.25],
  ['1.250', '.', 1.25],
  ['1.250', ',', 1250],
] as const)('reads the ambiguous %j with the separator "%s" as %d', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

it.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['de-CH', '.'],
  ['ar-EG', '.'],
] as const)('reads back every number that %s formats', (languageTag, separator) => {
  const { format } = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 4 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), (scaledValue) => {
      expect(parseDecimal(format(scaledValue / 1e4), separator)).toBe(scaledValue / 1e4);
    }),
    SEED,
  );
});
