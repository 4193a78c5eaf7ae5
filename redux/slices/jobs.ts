import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isBlankJob } from '@/domain/job/isBlankJob';
import { sortJobIds } from '@/domain/job/jobIds';
import { summarizeJob } from '@/domain/job/summarizeJob';
import type { Job, JobSummary } from '@/types/job';
import type { ReadResult, UnreadableReason } from '@/types/repository';

export type JobListEntry =
  | { id: string; status: 'loading' }
  | { id: string; status: 'ready'; summary: JobSummary }
  | { id: string; status: 'unreadable'; reason: UnreadableReason };

interface JobRead<Value> {
  jobId: string;
  result: ReadResult<Value>;
}

interface JobsState {
  /** Every stored job, newest first. */
  ids: string[];
  /** One per id. An edit does not update them: an open job's entry is derived from its document. */
  entries: Record<string, JobListEntry>;
  /** The open jobs. A blank job has a document and no entry. */
  documents: Record<string, Job>;
  /** The ids of `documents`, most recently opened first. */
  recentIds: string[];
}

const initialState: JobsState = { ids: [], entries: {}, documents: {}, recentIds: [] };

function listJobs(state: JobsState, jobIds: string[]): void {
  const newIds = jobIds.filter((id) => !state.entries[id]);
  state.ids = sortJobIds([...state.ids, ...newIds]);
  for (const id of newIds) state.entries[id] = { id, status: 'loading' };
}

function unlistJob(state: JobsState, jobId: string): void {
  if (!state.entries[jobId]) return;
  state.ids = state.ids.filter((id) => id !== jobId);
  delete state.entries[jobId];
}

function setEntry(state: JobsState, { jobId: id, result }: JobRead<JobSummary>): void {
  if (result.status === 'missing') unlistJob(state, id);
  else if (result.status === 'unreadable') state.entries[id] = { id, ...result };
  else state.entries[id] = { id, status: 'ready', summary: result.value };
}

function setDocument(state: JobsState, job: Job): void {
  if (!state.documents[job.id]) state.recentIds.unshift(job.id);
  state.documents[job.id] = job;
}

function dropDocument(state: JobsState, jobId: string): void {
  delete state.documents[jobId];
  state.recentIds = state.recentIds.filter((id) => id !== jobId);
}

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    receiveJobIds(state, { payload }: PayloadAction<string[]>) {
      state.ids = payload;
      state.entries = Object.fromEntries(payload.map((id) => [id, { id, status: 'loading' }]));
    },

    /** Ignores the jobs that were opened, reloaded or deleted during the read. */
    receiveSummaries(state, { payload }: PayloadAction<JobRead<JobSummary>[]>) {
      for (const read of payload) {
        const isLoading = state.entries[read.jobId]?.status === 'loading';
        if (isLoading && !state.documents[read.jobId]) setEntry(state, read);
      }
    },

    /** Lists jobs that were written to the repository directly, and drops their open documents. */
    replaceSummaries(state, { payload }: PayloadAction<JobRead<JobSummary>[]>) {
      listJobs(
        state,
        payload.map((read) => read.jobId),
      );
      for (const read of payload) {
        dropDocument(state, read.jobId);
        setEntry(state, read);
      }
    },

    /** Ignores a job that was opened or deleted during the read. */
    receiveJob(state, { payload: { jobId, result } }: PayloadAction<JobRead<Job>>) {
      if (state.documents[jobId] || !state.entries[jobId]) return;
      if (result.status === 'found') setDocument(state, result.value);
      else setEntry(state, { jobId, result });
    },

    markJobRecent(state, { payload: jobId }: PayloadAction<string>) {
      if (state.recentIds.indexOf(jobId) <= 0) return;
      state.recentIds = [jobId, ...state.recentIds.filter((id) => id !== jobId)];
    },

    /** Releases a stored document and keeps its summary. */
    closeJob(state, { payload: jobId }: PayloadAction<string>) {
      const job = state.documents[jobId];
      if (job && state.entries[jobId]) {
        state.entries[jobId] = { id: jobId, status: 'ready', summary: summarizeJob(job) };
      }
      dropDocument(state, jobId);
    },

    /** Dispatched only by `addJob` and `editJob`, which validate the job. */
    setJob(state, { payload: job }: PayloadAction<Job>) {
      setDocument(state, job);
      if (isBlankJob(job)) unlistJob(state, job.id);
      else if (!state.entries[job.id]) listJobs(state, [job.id]);
    },

    removeJob(state, { payload: jobId }: PayloadAction<string>) {
      dropDocument(state, jobId);
      unlistJob(state, jobId);
    },
  },
});

export const {
  receiveJobIds,
  receiveSummaries,
  replaceSummaries,
  receiveJob,
  markJobRecent,
  closeJob,
  setJob,
  removeJob,
} = jobsSlice.actions;
