import type { UnknownAction } from '@reduxjs/toolkit';

import { selectAreTablesReadable } from '@/redux/selectors/storage';
import { selectNextQuoteNumber } from '@/redux/selectors/tables';
import { setLastQuoteNumber, setLastRevision } from '@/redux/slices/tables';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { Job, QuoteIdentity } from '@/types/job';
import { JOB_LIMITS, MAX_QUOTE_NUMBER } from '@/types/limits';

import { reportSaveFailure, retrySaves } from './saves';

function refuseQuote(message: string): AppThunk<null> {
  return (dispatch) => {
    dispatch(showErrorToast(message));
    return null;
  };
}

/** Dispatches `raiseCounter`, and resolves to `value` once the counter is stored. */
function reserveValue<Value>(
  value: Value,
  raiseCounter: UnknownAction,
): AppThunk<Promise<Value | null>> {
  return async (dispatch, getState) => {
    // A quote made from the defaults of an unreadable table would be wrong.
    if (!selectAreTablesReadable(getState())) {
      return dispatch(refuseQuote('Your settings could not be read. Reset them before you quote.'));
    }

    dispatch(raiseCounter);
    if (await dispatch(retrySaves())) return value;
    dispatch(reportSaveFailure());
    return null;
  };
}

/**
 * Takes the next quote number, and resolves to it once the raised counter is stored. Resolves to
 * null, with an error toast, on failure.
 */
export function reserveQuoteNumber(): AppThunk<Promise<number | null>> {
  return async (dispatch, getState) => {
    const number = selectNextQuoteNumber(getState());
    return number > MAX_QUOTE_NUMBER
      ? dispatch(refuseQuote(`Quote numbers end at ${MAX_QUOTE_NUMBER.toLocaleString('en-GB')}.`))
      : dispatch(reserveValue(number, setLastQuoteNumber(number)));
  };
}

/**
 * Resolves to a number and revision for the next quote of `job` that this phone has not used for
 * any job. Resolves to null, with an error toast, on failure.
 */
export function reserveRevision({ quotes }: Job): AppThunk<Promise<QuoteIdentity | null>> {
  return async (dispatch, getState) => {
    const number = quotes.at(-1)?.number;
    if (number === undefined) {
      const newNumber = await dispatch(reserveQuoteNumber());
      return newNumber === null ? null : { number: newNumber, revision: 1 };
    }
    if (quotes.length >= JOB_LIMITS.revisionCount) {
      const message = `A job can have up to ${JOB_LIMITS.revisionCount} quote revisions. Duplicate it to quote again.`;
      return dispatch(refuseQuote(message));
    }

    const lastRevision = getState().tables.lastRevisions[number] ?? 1;
    const revision = Math.max(lastRevision, ...quotes.map((quote) => quote.revision)) + 1;
    return dispatch(reserveValue({ number, revision }, setLastRevision({ number, revision })));
  };
}
