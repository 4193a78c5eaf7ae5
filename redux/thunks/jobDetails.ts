import { canAddJob } from '@/domain/entitlement/getAccess';
import { copyJob } from '@/domain/job/copyJob';
import { createJob } from '@/domain/job/createJob';
import { selectJob, selectJobCount } from '@/redux/selectors/jobs';
import { selectAccess, selectDefaultRateCard } from '@/redux/selectors/tables';
import type { AppThunk } from '@/redux/types';
import type { Job, JobDetails } from '@/types/job';

import { editJob } from './editJob';
import { addJob } from './jobs';

type NewJobResult = { status: 'added'; jobId: string } | { status: 'limitReached' | 'refused' };

function addJobWithinLimit(job: Job): AppThunk<NewJobResult> {
  return (dispatch, getState, { clock }) => {
    const access = selectAccess(getState(), clock.getNow());
    if (!canAddJob(access, selectJobCount(getState()))) return { status: 'limitReached' };
    return dispatch(addJob(job)) ? { status: 'added', jobId: job.id } : { status: 'refused' };
  };
}

export function startJob(): AppThunk<NewJobResult> {
  return (dispatch, getState, { clock, createId }) => {
    const rateCardId = selectDefaultRateCard(getState()).id;
    return dispatch(addJobWithinLimit(createJob(clock.getNow(), createId(), rateCardId)));
  };
}

export function duplicateJob(jobId: string): AppThunk<NewJobResult> {
  return (dispatch, getState, { clock, createId }) => {
    const job = selectJob(getState(), jobId);
    if (!job) return { status: 'refused' };
    return dispatch(addJobWithinLimit(copyJob(job, clock.getNow(), createId)));
  };
}

export function updateJobDetails(jobId: string, changes: Partial<JobDetails>): AppThunk<boolean> {
  return editJob(jobId, (job) => Object.assign(job, changes));
}

export function dismissFinding(jobId: string, findingId: string): AppThunk<boolean> {
  return editJob(jobId, (job) => job.dismissedFindingIds.push(findingId));
}
