import type { RootState } from '@/redux/types';

import { selectJobListEntries } from './jobs';
import { selectRateCard } from './tables';

/** Returns the number of jobs that the card prices. It is O(job count). */
export function selectRateCardJobCount(state: RootState, rateCardId: string): number {
  return selectJobListEntries(state).filter(
    (entry) =>
      entry.status === 'ready' && selectRateCard(state, entry.summary.rateCardId).id === rateCardId,
  ).length;
}
