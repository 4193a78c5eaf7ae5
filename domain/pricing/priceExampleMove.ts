import type { Price, Rates } from '@/types/price';
import type { UnitSystem } from '@/types/primitives';
import type { Settings } from '@/types/settings';
import { toStoredUnits } from '@/utils/units';

import { calculatePrice } from './calculatePrice';

/** In displayed units, and round, so that each line can be checked by mental arithmetic. */
const EXAMPLE_SIZES: Record<UnitSystem, { volume: number; distance: number }> = {
  metric: { volume: 20, distance: 10 },
  imperial: { volume: 1000, distance: 10 },
};

/** Prices a move that uses every rate: packed, and carried down two floors. */
export function priceExampleMove(
  rateCard: Rates,
  { currency, unitSystem }: Pick<Settings, 'currency' | 'unitSystem'>,
): { volumeM3: number; price: Price } {
  const { volume, distance } = EXAMPLE_SIZES[unitSystem];
  const volumeM3 = toStoredUnits(volume, 'volume', unitSystem);
  const price = calculatePrice({
    volumeM3,
    distanceKm: toStoredUnits(distance, 'distance', unitSystem),
    originFloor: 2,
    originLift: false,
    destFloor: 0,
    destLift: false,
    packing: true,
    extraCharges: [],
    discountPct: 0,
    rateCard,
    currency,
    unitSystem,
  });
  return { volumeM3, price };
}
