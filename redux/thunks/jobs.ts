import { isBlankJob } from '@/domain/job/isBlankJob';
import { selectJob, selectJobLoadStatus } from '@/redux/selectors/jobs';
import { selectSaveStatus } from '@/redux/selectors/storage';
import { closeJob, markJobRecent, receiveJob, removeJob } from '@/redux/slices/jobs';
import type { AppThunk } from '@/redux/types';
import type { Job } from '@/types/job';

import { commitJob } from './editJob';
import { loadQuote } from './quoteDocuments';

/** More jobs than the navigation stack shows at once. */
export const MAX_OPEN_JOB_COUNT = 10;

function closeOldestJobs(): AppThunk {
  return (dispatch, getState) => {
    // With a write pending, an open document may be the only copy of a change.
    if (selectSaveStatus(getState()) !== 'saved') return;
    for (const jobId of getState().jobs.recentIds.slice(MAX_OPEN_JOB_COUNT)) {
      dispatch(closeJob(jobId));
    }
  };
}

/** Loads a job and its latest quote unless they are in memory. It retries an unreadable job. */
export function openJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const loadStatus = selectJobLoadStatus(getState(), jobId);
    if (loadStatus === 'missing') return;
    if (loadStatus === 'ready') dispatch(markJobRecent(jobId));
    else dispatch(receiveJob({ jobId, result: await repository.readJob(jobId) }));
    dispatch(closeOldestJobs());

    const latestQuote = selectJob(getState(), jobId)?.quotes.at(-1);
    if (latestQuote) await dispatch(loadQuote({ jobId, quoteId: latestQuote.id }));
  };
}

/**
 * Opens and saves a new job. A blank job is neither listed nor stored until something is entered.
 * Returns false, with an error toast, when `job` is invalid or past a limit.
 */
export function addJob(job: Job): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectJobLoadStatus(getState(), job.id) !== 'missing') {
      throw new Error(`Job id ${job.id} is already in use`);
    }
    dispatch(closeOldestJobs());
    return dispatch(commitJob(job));
  };
}

/** Deletes a job with its quotes, signatures and PDF files. */
export function deleteJob(jobId: string): AppThunk {
  return (dispatch) => {
    dispatch(removeJob(jobId));
  };
}

/** A blank job is exempt from the job limit, so Undo must not be able to refill an open one. */
export function discardBlankJobs(): AppThunk {
  return (dispatch, getState) => {
    const blankJobs = Object.values(getState().jobs.documents).filter(isBlankJob);
    for (const { id } of blankJobs) dispatch(removeJob(id));
  };
}
