import { createNextState } from '@reduxjs/toolkit';

import { pruneTicks } from '@/domain/inventory/checklistRows';
import { checkJobFields } from '@/domain/job/checkJobFields';
import { checkJobLimits } from '@/domain/job/checkJobLimits';
import { selectJob } from '@/redux/selectors/jobs';
import { setJob } from '@/redux/slices/jobs';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { Job } from '@/types/job';

/** Validates, stamps and saves `job`. Returns false, with an error toast, when it is refused. */
export function commitJob(job: Job, previousJob?: Job): AppThunk<boolean> {
  return (dispatch, _getState, { clock, launchId }) => {
    const message = checkJobFields(job, previousJob) ?? checkJobLimits(job, previousJob);
    if (message) {
      dispatch(showErrorToast(message));
      return false;
    }

    const editCount = (job.versionVector[launchId] ?? 0) + 1;
    dispatch(
      setJob({
        ...job,
        ticks: pruneTicks(job),
        updatedAt: clock.getNow().toISOString(),
        versionVector: { ...job.versionVector, [launchId]: editCount },
      }),
    );
    return true;
  };
}

/**
 * Applies `edit` to an Immer draft of an open job and saves the result. Returns false when the job
 * is not open, or when the result is invalid or past a limit.
 */
export function editJob(jobId: string, edit: (draft: Job) => void): AppThunk<boolean> {
  return (dispatch, getState) => {
    const previousJob = selectJob(getState(), jobId);
    if (!previousJob) return false;

    // The braces discard the result of `edit`, which Immer would take for a replacement.
    const job = createNextState(previousJob, (draft) => {
      edit(draft);
    });
    return job === previousJob || dispatch(commitJob(job, previousJob));
  };
}
