import fc from 'fast-check';

import { RANGES } from '@/types/limits';
import type { UnitSystem } from '@/types/primitives';
import { createFormatter } from '@/utils/createFormatter';
import { formatNumberInput, readNumberInput } from '@/utils/numberInput';

function createLocale(unitSystem: UnitSystem, decimalSeparator: '.' | ',' = '.') {
  return {
    ...createFormatter({ languageTag: 'en-IE', unitSystem, currency: 'EUR' }),
    decimalSeparator,
  };
}

const DIMENSION = { range: RANGES.dimensionCm, decimalCount: 1, measure: 'dimension' } as const;
const QUANTITY = { range: RANGES.qty, decimalCount: 0 };

describe('readNumberInput', () => {
  it.each([
    ['1200', DIMENSION, 'Enter a number from 1 to 1,000'],
    ['', DIMENSION, 'Enter a number from 1 to 1,000'],
    ['10.25', DIMENSION, 'Use at most 1 decimal'],
    ['1.5', QUANTITY, 'Enter a whole number from 1 to 999'],
  ])('refuses "%s"', (text, rules, error) => {
    expect(readNumberInput(text, rules, createLocale('metric'))).toEqual({ error });
  });

  it('states the range in the displayed units, rounded inward', () => {
    expect(readNumberInput('400', DIMENSION, createLocale('imperial'))).toEqual({
      error: 'Enter a number from 0.4 to 393.7',
    });
  });

  it.each([
    ['volumeRate', '2831684.6592'],
    ['distanceRate', '160934400'],
  ] as const)('stores the highest imperial %s within the metric range', (measure, text) => {
    const rules = { range: RANGES.money, decimalCount: 4, measure };
    const { value } = readNumberInput(text, rules, createLocale('imperial')) as { value: number };

    expect(value).toBeLessThanOrEqual(RANGES.money.max);
  });

  it('stores inches within the metric range, and they read back as typed', () => {
    const locale = createLocale('imperial', ',');

    fc.assert(
      fc.property(fc.integer({ min: 4, max: 3937 }), (tenths) => {
        const text = String(tenths / 10).replace('.', ',');
        const { value } = readNumberInput(text, DIMENSION, locale) as { value: number };

        expect(value >= 1 && value <= 1000).toBe(true);
        expect(formatNumberInput(value, DIMENSION, locale)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
