import type { QuoteDocuments } from '@/redux/slices/quotes';
import type { RootState } from '@/redux/types';
import type { QuoteReference, QuoteSummary } from '@/types/job';
import type { QuoteSnapshot, Signature } from '@/types/quote';

import { selectJob } from './jobs';

export type DocumentLoadStatus = 'loading' | 'ready' | 'unreadable';

function selectDocuments(state: RootState, reference: QuoteReference): QuoteDocuments | undefined {
  return state.quotes[reference.jobId]?.[reference.quoteId];
}

/** A missing document counts as unreadable: its job references it. */
function getLoadStatus(result: QuoteDocuments['snapshot' | 'signature']): DocumentLoadStatus {
  if (!result) return 'loading';
  return result.status === 'found' ? 'ready' : 'unreadable';
}

export function selectQuoteSummary(
  state: RootState,
  { jobId, quoteId }: QuoteReference,
): QuoteSummary | undefined {
  return selectJob(state, jobId)?.quotes.find((quote) => quote.id === quoteId);
}

export function selectIsQuoteUnconfirmed(state: RootState, reference: QuoteReference): boolean {
  return selectDocuments(state, reference)?.isUnconfirmed ?? false;
}

export function selectSnapshot(
  state: RootState,
  reference: QuoteReference,
): QuoteSnapshot | undefined {
  const result = selectDocuments(state, reference)?.snapshot;
  return result?.status === 'found' ? result.value : undefined;
}

export function selectSnapshotLoadStatus(
  state: RootState,
  reference: QuoteReference,
): DocumentLoadStatus {
  return getLoadStatus(selectDocuments(state, reference)?.snapshot);
}

/** Returns a signature only when its job records the revision as signed. */
export function selectSignature(
  state: RootState,
  reference: QuoteReference,
): Signature | undefined {
  if (!selectQuoteSummary(state, reference)?.signedAt) return undefined;
  const result = selectDocuments(state, reference)?.signature;
  return result?.status === 'found' ? result.value : undefined;
}

/** Returns 'ready' for an unsigned revision. */
export function selectSignatureLoadStatus(
  state: RootState,
  reference: QuoteReference,
): DocumentLoadStatus {
  if (!selectQuoteSummary(state, reference)?.signedAt) return 'ready';
  return getLoadStatus(selectDocuments(state, reference)?.signature);
}
