import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { calculateJobVolume } from '@/domain/inventory/volume';
import { priceJob } from '@/domain/pricing/priceJob';
import type { RootState } from '@/redux/types';
import type { RateCard } from '@/types/price';

import { selectJob } from './jobs';
import { selectBoxSizes, selectRateCard, selectSettings } from './tables';

const getJobVolume = weakMapMemoize(calculateJobVolume);

/** Returns the unrounded volume in m³, or 0 when the job is not open. */
export function selectJobVolume(state: RootState, jobId: string): number {
  const job = selectJob(state, jobId);
  return job ? getJobVolume(job.rooms, selectBoxSizes(state)) : 0;
}

/** Returns the card that prices the job: its own, or else the default. */
export function selectJobRateCard(state: RootState, jobId: string): RateCard {
  return selectRateCard(state, selectJob(state, jobId)?.rateCardId ?? '');
}

/** Returns the price at the current rates, or undefined when the job is not open. */
export const selectJobPrice = createSelector(
  [selectJob, selectJobVolume, selectJobRateCard, selectSettings],
  (job, volumeM3, rateCard, settings) => job && priceJob(job, volumeM3, rateCard, settings),
);
