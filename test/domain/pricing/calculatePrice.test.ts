import fc from 'fast-check';

import { calculatePrice } from '@/domain/pricing/calculatePrice';
import { describePriceLine } from '@/domain/pricing/describePriceLine';
import { buildJob, buildRateCard } from '@/test/builders';
import priceCases from '@/test/fixtures/price-cases.json';
import type { PriceInput } from '@/types/price';
import { createFormatter } from '@/utils/createFormatter';
import { toStoredUnits } from '@/utils/units';

function buildInput(overrides: Partial<PriceInput>): PriceInput {
  const defaults = { volumeM3: 20, currency: 'EUR', rateCard: buildRateCard() };
  return { ...buildJob(), ...defaults, unitSystem: 'metric', ...overrides };
}

function describeLines(input: PriceInput) {
  const formatter = createFormatter({ ...input, languageTag: 'en-IE' });
  return calculatePrice(input).lines.map((line, _index, lines) => [
    line.label,
    describePriceLine(line, lines, formatter),
    line.amount,
  ]);
}

it.each(Object.entries(priceCases))('prices the case "%s"', (_name, { input, expected }) => {
  expect(calculatePrice(input as PriceInput)).toMatchObject(expected);
});

it('lists each charge with its calculation', () => {
  const rates = { minimumCharge: 1000, perKm: 2, stairCarryPerFloorPerM3: 1, packingPerM3: 7.125 };
  const input = buildInput({
    distanceKm: 10,
    originFloor: 2,
    packing: true,
    extraCharges: [{ label: 'Dismantling', qty: 1.5, unitPrice: 45 }],
    discountPct: 10,
    rateCard: buildRateCard(rates),
  });

  expect(describeLines(input)).toEqual([
    ['Moving', '20.0 m³ × €30.00', 600],
    ['Distance', '10 km × €2.00', 20],
    ['Stair carry', '20.0 m³ × €1.00 × 2 floors', 40],
    ['Packing', '20.0 m³ × €7.125', 142.5],
    ['Minimum charge adjustment', 'To the minimum of €1,000.00', 197.5],
    ['Dismantling', '1.5 × €45.00', 67.5],
    ['Discount', '10% of €1,067.50', -106.75],
  ]);
});

it('omits the charges that do not apply', () => {
  expect(describeLines(buildInput({}))).toEqual([['Moving', '20.0 m³ × €30.00', 600]]);
});

it('omits an extra charge only when it has neither a label nor a price', () => {
  const extraCharges = [
    { label: '', qty: 1, unitPrice: 0 },
    { label: '', qty: 1, unitPrice: 20 },
    { label: 'Wardrobe cartons', qty: 4, unitPrice: 0 },
  ];

  expect(describeLines(buildInput({ extraCharges })).slice(1)).toEqual([
    ['Extra charge', '1 × €20.00', 20],
    ['Wardrobe cartons', '4 × €0.00', 0],
  ]);
});

it('multiplies imperial lines out in whole cubic feet and in miles', () => {
  const input = buildInput({
    unitSystem: 'imperial',
    volumeM3: toStoredUnits(1000.4, 'volume', 'imperial'),
    distanceKm: toStoredUnits(12.5, 'distance', 'imperial'),
    rateCard: buildRateCard({
      pricePerM3: toStoredUnits(4.5, 'volumeRate', 'imperial'),
      perKm: toStoredUnits(3, 'distanceRate', 'imperial'),
    }),
  });

  expect(describeLines(input)).toEqual([
    ['Moving', '1,000 cu ft × €4.50', 4500],
    ['Distance', '12.5 mi × €3.00', 37.5],
  ]);
});

describe('for any job', () => {
  const createDecimals = (max: number) => fc.nat(max * 1e4).map((value) => value / 1e4);
  const floors = fc.integer({ min: -5, max: 100 });
  const inputs: fc.Arbitrary<PriceInput> = fc.record({
    volumeM3: createDecimals(500),
    distanceKm: createDecimals(3000),
    originFloor: floors,
    originLift: fc.boolean(),
    destFloor: floors,
    destLift: fc.boolean(),
    packing: fc.boolean(),
    extraCharges: fc.array(
      fc.record({ label: fc.string(), qty: createDecimals(20), unitPrice: createDecimals(500) }),
    ),
    discountPct: createDecimals(100),
    currency: fc.constantFrom('EUR', 'JPY'),
    unitSystem: fc.constantFrom('metric', 'imperial'),
    rateCard: fc.record({
      pricePerM3: createDecimals(200),
      minimumCharge: fc.nat(5000),
      perKm: createDecimals(10),
      stairCarryPerFloorPerM3: createDecimals(10),
      packingPerM3: createDecimals(50),
      taxPct: createDecimals(100),
    }),
  });

  function checkProperty(assertion: (input: PriceInput) => void) {
    fc.assert(fc.property(inputs, assertion), { seed: 1, numRuns: 300 });
  }

  const toCents = (amount: number) => Math.round(amount * 100);

  it('adds the lines up to the subtotal', () => {
    checkProperty((input) => {
      const { lines, subtotal } = calculatePrice(input);

      expect(lines.reduce((sum, line) => sum + toCents(line.amount), 0) / 100).toBe(subtotal);
    });
  });

  it('adds the subtotal and the tax up to the total', () => {
    checkProperty((input) => {
      const { subtotal, tax, total } = calculatePrice(input);

      expect((toCents(subtotal) + toCents(tax)) / 100).toBe(total);
    });
  });

  it('multiplies each printed line out to within half a minor unit', () => {
    checkProperty((input) => {
      const tolerance = (input.currency === 'JPY' ? 0.5 : 0.005) + 1e-9;
      for (const { quantity, unitPrice, floorCount = 1, amount } of calculatePrice(input).lines) {
        if (quantity === undefined || unitPrice === undefined) continue;
        expect(Math.abs(quantity * unitPrice * floorCount - amount)).toBeLessThan(tolerance);
      }
    });
  });

  it('charges at least the minimum without a discount', () => {
    checkProperty((input) => {
      const { subtotal } = calculatePrice({ ...input, discountPct: 0 });

      expect(subtotal).toBeGreaterThanOrEqual(input.rateCard.minimumCharge);
    });
  });

  it('never charges less for more volume', () => {
    checkProperty((input) => {
      const { total } = calculatePrice({ ...input, volumeM3: input.volumeM3 + 0.1 });

      expect(total).toBeGreaterThanOrEqual(calculatePrice(input).total);
    });
  });
});
