import { calculateBoxesVolume } from '@/domain/inventory/volume';
import type { JobSummary } from '@/types/job';
import type { Price, PriceFactors, Rates } from '@/types/price';
import type { BoxSizes } from '@/types/room';
import type { Settings } from '@/types/settings';

import { calculatePrice } from './calculatePrice';

type PriceSettings = Pick<Settings, 'currency' | 'unitSystem'>;

export function priceJob(
  factors: PriceFactors,
  volumeM3: number,
  rateCard: Rates,
  { currency, unitSystem }: PriceSettings,
): Price {
  return calculatePrice({ ...factors, volumeM3, rateCard, currency, unitSystem });
}

/** Returns the unrounded volume and the current price of a job whose rooms are not loaded. */
export function priceJobSummary(
  summary: JobSummary,
  rateCard: Rates,
  boxSizes: BoxSizes,
  settings: PriceSettings,
): { volumeM3: number; price: Price } {
  const volumeM3 = summary.itemsVolumeM3 + calculateBoxesVolume(summary, boxSizes);
  return { volumeM3, price: priceJob(summary, volumeM3, rateCard, settings) };
}
