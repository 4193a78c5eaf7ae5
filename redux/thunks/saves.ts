import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';

export const SAVE_FAILURE_MESSAGE = 'Could not save, try again';

/**
 * Retries the failed writes and waits for all pending ones. Resolves to true when all are stored.
 */
export function retrySaves(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.flush();
}

export function reportSaveFailure(): AppThunk {
  return (dispatch) => {
    dispatch(showErrorToast(SAVE_FAILURE_MESSAGE));
  };
}

/**
 * Runs a write that the queue does not retry. Resolves to false, with an error toast, on failure.
 */
export function attemptWrite(write: () => Promise<unknown>): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await write();
      return true;
    } catch {
      dispatch(reportSaveFailure());
      return false;
    }
  };
}
