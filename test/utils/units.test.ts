import fc from 'fast-check';

import { toDisplayUnits, toPrintedTotalVolume, toStoredUnits, type Measure } from '@/utils/units';

const CONVERSIONS: [measure: Measure, imperialValue: number, metricValue: number][] = [
  ['dimension', 48, 121.92],
  ['height', 8, 2.4384],
  ['area', 100, 9.290304],
  ['volume', 1000, 28.316846592],
  ['distance', 10, 16.09344],
  ['weight', 100, 45.359237],
  ['volumeRate', 2.8316846592, 100],
  ['distanceRate', 1.609344, 1],
];

describe.each(CONVERSIONS)('%s', (measure, imperialValue, metricValue) => {
  it(`stores ${imperialValue} in imperial units as ${metricValue}`, () => {
    expect(toStoredUnits(imperialValue, measure, 'imperial')).toBeCloseTo(metricValue, 10);
  });

  it.each(['metric', 'imperial'] as const)('reads back a value as typed in %s units', (units) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), (scaledValue) => {
        const typedValue = scaledValue / 1e4;
        const storedValue = toStoredUnits(typedValue, measure, units);

        expect(toDisplayUnits(storedValue, measure, units)).toBe(typedValue);
      }),
      { seed: 1 },
    );
  });
});

it('rounds half a cubic foot up', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (wholeCubicFeet) => {
      const volumeM3 = toStoredUnits(wholeCubicFeet + 0.5, 'volume', 'imperial');

      expect(toPrintedTotalVolume(volumeM3, 'imperial')).toBe(wholeCubicFeet + 1);
    }),
    { seed: 1 },
  );
});
