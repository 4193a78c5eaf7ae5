import type { Formatter } from '@/utils/createFormatter';
import { toStoredUnits } from '@/utils/units';

export const UNIT_HEIGHT_M = 2.44;
/** The part of a unit that is left for goods when it has an aisle. */
const USABLE_FRACTION_WITH_AISLE = 0.7;

/** Storage units are let in these sizes, which the trade states in square feet. */
const UNIT_AREAS_M2 = [25, 50, 75, 100, 150, 200, 300].map((areaSqFt) =>
  toStoredUnits(areaSqFt, 'area', 'imperial'),
);
const LARGEST_UNIT_AREA_M2 = Math.max(...UNIT_AREAS_M2);

interface StorageUnit {
  /** Floor area that the goods take. */
  requiredAreaM2: number;
  unitAreaM2: number;
  /** Above 1 only when the largest unit is too small. */
  unitCount: number;
}

/** Returns the smallest standard unit that takes `volumeM3`, packed solid or with an aisle. */
export function chooseStorageUnit(volumeM3: number, packing: 'solid' | 'aisle'): StorageUnit {
  const usableFraction = packing === 'aisle' ? USABLE_FRACTION_WITH_AISLE : 1;
  const requiredAreaM2 = volumeM3 / UNIT_HEIGHT_M / usableFraction;
  const unitCount = Math.max(Math.ceil(requiredAreaM2 / LARGEST_UNIT_AREA_M2), 1);
  const unitAreaM2 =
    UNIT_AREAS_M2.find((areaM2) => areaM2 * unitCount >= requiredAreaM2) ?? LARGEST_UNIT_AREA_M2;
  return { requiredAreaM2, unitAreaM2, unitCount };
}

/** Returns the size to let, such as "7 m²" or "2 × 200 sq ft". */
export function describeStorageUnit(unit: StorageUnit, formatter: Formatter): string {
  const area = formatter.formatArea(unit.unitAreaM2);
  return unit.unitCount > 1 ? `${unit.unitCount} × ${area}` : area;
}
