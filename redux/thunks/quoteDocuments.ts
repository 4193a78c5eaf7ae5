import {
  selectIsQuoteUnconfirmed,
  selectQuoteSummary,
  selectSignatureLoadStatus,
  selectSnapshotLoadStatus,
} from '@/redux/selectors/quoteDocuments';
import { selectSaveStatus } from '@/redux/selectors/storage';
import { receiveQuoteDocuments, type QuoteDocuments } from '@/redux/slices/quotes';
import type { AppThunk } from '@/redux/types';
import type { Job, QuoteReference } from '@/types/job';
import type { QuoteSnapshot, Signature } from '@/types/quote';

import { editJob } from './editJob';
import { attemptWrite, retrySaves } from './saves';

/** Loads the snapshot and signature of a revision of an open job, and retries unreadable ones. */
export function loadQuote(reference: QuoteReference): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const isLoaded =
      selectSnapshotLoadStatus(getState(), reference) === 'ready' &&
      selectSignatureLoadStatus(getState(), reference) === 'ready';
    if (isLoaded) return;

    const isSigned = Boolean(selectQuoteSummary(getState(), reference)?.signedAt);
    const snapshot = await repository.readSnapshot(reference);
    const signed = isSigned ? { signature: await repository.readSignature(reference) } : {};
    dispatch(receiveQuoteDocuments({ ...reference, snapshot, ...signed }));
  };
}

function storeQuoteDocument(
  documents: QuoteReference & QuoteDocuments,
  write: () => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const entry = getState().jobs.entries[documents.jobId];
    if (!entry || !(await dispatch(attemptWrite(write)))) return false;
    // The job was unlisted during the write, and its delete also removes the new document.
    if (getState().jobs.entries[documents.jobId] !== entry) return false;
    dispatch(receiveQuoteDocuments(documents));
    return true;
  };
}

/** Resolves to true once `snapshot` is stored, and only then may its job reference it. */
export function storeSnapshot(snapshot: QuoteSnapshot): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { repository }) => {
    const { jobId, id: quoteId } = snapshot;
    return dispatch(
      storeQuoteDocument({ jobId, quoteId, snapshot: { status: 'found', value: snapshot } }, () =>
        repository.writeSnapshot(snapshot),
      ),
    );
  };
}

/** Resolves to true once `signature` is stored, and only then may its job record the signing. */
export function storeSignature(signature: Signature): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { repository }) => {
    const { jobId, quoteId } = signature;
    return dispatch(
      storeQuoteDocument({ jobId, quoteId, signature: { status: 'found', value: signature } }, () =>
        repository.writeSignature(signature),
      ),
    );
  };
}

/**
 * Resolves to true when a crash can no longer lose the revision or its signing. Reading the job back
 * would not show that: iOS returns a value from its cache even when the write failed.
 */
export function confirmQuoteStored(reference: QuoteReference): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectIsQuoteUnconfirmed(getState(), reference)) {
      await dispatch(retrySaves());
      if (selectSaveStatus(getState()) !== 'saved') return false;
      dispatch(receiveQuoteDocuments({ ...reference, isUnconfirmed: false }));
    }
    return selectQuoteSummary(getState(), reference) !== undefined;
  };
}

/** Records a revision or its signing in the job with `edit`. Resolves to true once it is stored. */
export function recordQuote(
  reference: QuoteReference,
  edit: (draft: Job) => void,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(receiveQuoteDocuments({ ...reference, isUnconfirmed: true }));
    return dispatch(editJob(reference.jobId, edit)) && dispatch(confirmQuoteStored(reference));
  };
}
