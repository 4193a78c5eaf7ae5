import { chooseStorageUnit, describeStorageUnit } from '@/domain/transport/chooseStorageUnit';
import { createFormatter } from '@/utils/createFormatter';

const formatter = createFormatter({
  languageTag: 'en-US',
  unitSystem: 'imperial',
  currency: 'USD',
});

it.each([
  [12, 'solid', '53 sq ft', '75 sq ft'],
  [12, 'aisle', '76 sq ft', '100 sq ft'],
  [0, 'solid', '0 sq ft', '25 sq ft'],
  [80, 'solid', '353 sq ft', '2 × 200 sq ft'],
] as const)('fits %d m³ (%s) on %s, in %s', (volumeM3, packing, requiredArea, unitSize) => {
  const unit = chooseStorageUnit(volumeM3, packing);

  expect(formatter.formatArea(unit.requiredAreaM2)).toBe(requiredArea);
  expect(describeStorageUnit(unit, formatter)).toBe(unitSize);
});
