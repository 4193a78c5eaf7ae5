import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { summarizeJob } from '@/domain/job/summarizeJob';
import type { JobListEntry } from '@/redux/slices/jobs';
import type { RootState } from '@/redux/types';
import type { Job, JobSummary, RoomReference } from '@/types/job';
import type { Room } from '@/types/room';

export type JobLoadStatus = 'loading' | 'ready' | 'missing' | 'unreadable';

const getOpenJobEntry = weakMapMemoize((job: Job): JobListEntry => ({
  id: job.id,
  status: 'ready',
  summary: summarizeJob(job),
}));

function getEntry(jobs: RootState['jobs'], jobId: string): JobListEntry | undefined {
  const job = jobs.documents[jobId];
  return job ? getOpenJobEntry(job) : jobs.entries[jobId];
}

/** Returns undefined until `openJob` has loaded the job. */
export function selectJob(state: RootState, jobId: string): Job | undefined {
  return state.jobs.documents[jobId];
}

export function selectJobLoadStatus(state: RootState, jobId: string): JobLoadStatus {
  if (selectJob(state, jobId)) return 'ready';
  const entry = state.jobs.entries[jobId];
  if (!entry) return 'missing';
  return entry.status === 'unreadable' ? 'unreadable' : 'loading';
}

export function selectRoom(state: RootState, { jobId, roomId }: RoomReference): Room | undefined {
  return selectJob(state, jobId)?.rooms.find((room) => room.id === roomId);
}

/** Newest first, with unreadable jobs and without blank ones. */
export function selectJobIds(state: RootState): string[] {
  return state.jobs.ids;
}

export function selectJobCount(state: RootState): number {
  return selectJobIds(state).length;
}

export function selectJobListEntry(state: RootState, jobId: string): JobListEntry | undefined {
  return getEntry(state.jobs, jobId);
}

export function selectJobSummary(state: RootState, jobId: string): JobSummary | undefined {
  const entry = selectJobListEntry(state, jobId);
  return entry?.status === 'ready' ? entry.summary : undefined;
}

/**
 * Newest first. Each edit invalidates it, at a cost of O(job count), so only Jobs may select it.
 */
export const selectJobListEntries = createSelector([(state: RootState) => state.jobs], (jobs) =>
  jobs.ids.flatMap((jobId) => getEntry(jobs, jobId) ?? []),
);
