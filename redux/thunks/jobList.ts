import { receiveSummaries, replaceSummaries } from '@/redux/slices/jobs';
import type { AppThunk } from '@/redux/types';
import type { JobSummary } from '@/types/job';
import type { ReadResult } from '@/types/repository';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** Small enough that a batch without cached summaries holds few whole jobs in memory. */
const SUMMARY_BATCH_SIZE = 50;

type SummaryActionCreator = typeof receiveSummaries | typeof replaceSummaries;

function loadSummaryBatches(
  jobIds: string[],
  createAction: SummaryActionCreator,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    for (let start = 0; start < jobIds.length; start += SUMMARY_BATCH_SIZE) {
      if (start > 0) await yieldToEventLoop();
      const batchIds = jobIds.slice(start, start + SUMMARY_BATCH_SIZE);
      const results = await repository.readJobSummaries(batchIds);
      const reads = batchIds.map((jobId, index) => ({
        jobId,
        result: results[index] as ReadResult<JobSummary>,
      }));
      dispatch(createAction(reads));
    }
  };
}

/** Fills the list entries of `jobIds` that are still loading. */
export function loadSummaries(jobIds: string[]): AppThunk<Promise<void>> {
  return loadSummaryBatches(jobIds, receiveSummaries);
}

/**
 * Lists or refreshes jobs that were written to the repository directly, and closes them. Before
 * such writes, `retrySaves` must resolve to true, or a pending write would replace them.
 */
export function reloadJobs(jobIds: string[]): AppThunk<Promise<void>> {
  return loadSummaryBatches(jobIds, replaceSummaries);
}
