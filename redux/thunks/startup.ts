import { receiveJobIds } from '@/redux/slices/jobs';
import { setStartupStatus } from '@/redux/slices/storage';
import type { AppThunk } from '@/redux/types';

import { loadSummaries } from './jobList';
import { loadTables } from './tables';

/** More cards than the largest screen shows. */
const FIRST_SCREEN_JOB_COUNT = 20;

/**
 * Sets the start-up status to 'ready' once the first screen of Jobs can be drawn, and resolves
 * once every job is listed. Dispatch it again to retry after 'failed'; otherwise it runs once.
 */
export function loadApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const { startupStatus } = getState().storage;
    if (startupStatus === 'loading' || startupStatus === 'ready') return;
    dispatch(setStartupStatus('loading'));

    let jobIds: string[];
    try {
      jobIds = await repository.listJobIds();
      dispatch(receiveJobIds(jobIds));
      await dispatch(loadSummaries(jobIds.slice(0, FIRST_SCREEN_JOB_COUNT)));
      await dispatch(loadTables());
    } catch {
      dispatch(setStartupStatus('failed'));
      return;
    }
    dispatch(setStartupStatus('ready'));

    await dispatch(loadSummaries(jobIds.slice(FIRST_SCREEN_JOB_COUNT)));
    // Orphans are never shown, and the next launch tries again.
    await repository.deleteOrphans().catch(() => undefined);
  };
}
