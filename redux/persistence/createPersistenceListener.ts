import type { Middleware } from '@reduxjs/toolkit';

import { removeJob, setJob } from '@/redux/slices/jobs';
import type { RootState, ThunkContext } from '@/redux/types';
import { TABLE_NAMES } from '@/types/repository';

/** Returns the middleware that queues a repository write for each change of a job or table. */
export function createPersistenceListener(context: ThunkContext): Middleware<object, RootState> {
  const { repository, files, writeQueue } = context;

  function saveTables(state: RootState, previousState: RootState): void {
    // Until start-up has finished, the state holds defaults in place of the stored tables.
    if (previousState.storage.startupStatus !== 'ready') return;

    for (const name of TABLE_NAMES) {
      const value = state.tables[name];
      if (value !== previousState.tables[name] && !state.storage.unreadableTables[name]) {
        writeQueue.enqueue(name, () => repository.writeTable(name, value));
      }
    }
  }

  /** A job is stored exactly when it is listed. */
  function saveJob(jobId: string, state: RootState, previousState: RootState): void {
    const key = `job:${jobId}`;
    const job = state.jobs.documents[jobId];
    if (job && state.jobs.entries[jobId]) {
      writeQueue.enqueue(key, () => repository.writeJob(job));
    } else if (previousState.jobs.entries[jobId]) {
      writeQueue.enqueue(key, async () => {
        await repository.deleteJob(jobId);
        await files.deleteJobFiles(jobId);
      });
    }
  }

  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    // Read after `next`: a subscriber may have dispatched, and the newest value must be written.
    const state = store.getState();

    if (setJob.match(action)) saveJob(action.payload.id, state, previousState);
    if (removeJob.match(action)) saveJob(action.payload, state, previousState);
    saveTables(state, previousState);
    return result;
  };
}
