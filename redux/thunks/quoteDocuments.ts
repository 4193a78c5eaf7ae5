import type { QuoteReference } from '@/types/job';
import { RANGES } from '@/types/limits';
import type { QuoteSnapshot, Signature } from '@/types/quote';
import type { TableName } from '@/types/repository';

import {
  selectQuoteSummary,
  selectSignatureLoadStatus,
  selectSnapshotLoadStatus,
} from '../selectors/quoteDocuments';
import { selectUnreadableTables } from '../selectors/storage';
import { selectNextQuoteNumber } from '../selectors/tables';
import { receiveQuoteDocuments, type QuoteDocuments } from '../slices/quotes';
import { setLastQuoteNumber } from '../slices/tables';
import { showToast } from '../slices/toast';
import type { AppThunk, RootState } from '../types';
import { attemptWrite, reportSaveFailure, retrySaves } from './saves';

/** A quote made from the defaults that stand in for one of these tables would be wrong. */
const QUOTED_TABLE_NAMES: TableName[] = ['settings', 'rateCards', 'boxSizes', 'lastQuoteNumber'];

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

function checkQuotedTables(state: RootState): string | null {
  const unreadableTables = selectUnreadableTables(state);
  return QUOTED_TABLE_NAMES.some((name) => unreadableTables[name])
    ? 'Your settings could not be read. Reset them before you quote.'
    : null;
}

function checkQuoteNumber(quoteNumber: number): string | null {
  // The number after `quoteNumber` must still fit in `settings.nextQuoteNumber`.
  const maxNumber = RANGES.quoteNumber.max - 1;
  return quoteNumber > maxNumber
    ? `Quote numbers end at ${maxNumber.toLocaleString('en-GB')}.`
    : null;
}

/**
 * Takes the next quote number, and resolves to it once the raised counter is stored. Resolves to
 * null, with an error toast, on failure.
 */
export function reserveQuoteNumber(): AppThunk<Promise<number | null>> {
  return async (dispatch, getState) => {
    const quoteNumber = selectNextQuoteNumber(getState());
    const message = checkQuotedTables(getState()) ?? checkQuoteNumber(quoteNumber);
    if (message) {
      dispatch(showToast({ message, tone: 'error' }));
      return null;
    }

    dispatch(setLastQuoteNumber(quoteNumber));
    if (await dispatch(retrySaves())) return quoteNumber;
    dispatch(reportSaveFailure());
    return null;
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
  return async (dispatch, getState, { repository }) => {
    const message = checkQuotedTables(getState());
    if (message) {
      dispatch(showToast({ message, tone: 'error' }));
      return false;
    }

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
