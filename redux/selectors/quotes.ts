import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { buildQuoteContent, buildQuotedRoom } from '@/domain/quote/buildQuoteContent';
import { isQuoteExpired } from '@/domain/quote/isQuoteExpired';
import type { RootState } from '@/redux/types';
import type { QuoteSummary } from '@/types/job';

import { selectJob } from './jobs';
import { selectJobPrice, selectJobRateCard } from './price';
import { selectSnapshot, selectSnapshotLoadStatus } from './quoteDocuments';
import { selectBoxSizes, selectSettings } from './tables';

export type QuoteStatus = 'none' | 'current' | 'changed' | 'expired';

// An edit replaces one room, so only that room is converted again.
const getQuotedRoom = weakMapMemoize(buildQuotedRoom);
const isSameContent = weakMapMemoize(isEqual);

/** Returns what a quote issued now would print, or undefined when the job is not open. */
export const selectQuoteContent = createSelector(
  [selectJob, selectJobPrice, selectJobRateCard, selectSettings, selectBoxSizes],
  (job, price, { taxPct }, settings, boxSizes) => {
    if (!job || !price) return undefined;
    const rooms = job.rooms.map((room) => getQuotedRoom(room));
    return buildQuoteContent({ job, rooms, settings, boxSizes, taxPct, price });
  },
);

export function selectLatestQuote(state: RootState, jobId: string): QuoteSummary | undefined {
  return selectJob(state, jobId)?.quotes.at(-1);
}

/**
 * Compares the latest revision with the job. A revision whose snapshot is unreadable counts as
 * changed, so that it can be replaced. One whose snapshot is still loading does not.
 */
export function selectQuoteStatus(state: RootState, jobId: string, now: Date): QuoteStatus {
  const quote = selectLatestQuote(state, jobId);
  if (!quote) return 'none';

  const reference = { jobId, quoteId: quote.id };
  const isChanged =
    selectSnapshotLoadStatus(state, reference) !== 'loading' &&
    !isSameContent(selectSnapshot(state, reference)?.content, selectQuoteContent(state, jobId));
  if (isChanged) return 'changed';
  return isQuoteExpired(quote, now) ? 'expired' : 'current';
}
