import { selectJob } from '@/redux/selectors/jobs';
import { selectSignature, selectSnapshot } from '@/redux/selectors/quoteDocuments';
import type { AppThunk } from '@/redux/types';
import type { StoredBundle } from '@/types/backup';
import type { ReadResult } from '@/types/repository';

async function readUnlessLoaded<Value>(
  loadedValue: Value | undefined,
  read: () => Promise<ReadResult<Value>>,
): Promise<ReadResult<Value>> {
  return loadedValue ? { status: 'found', value: loadedValue } : read();
}

/** Reads a job with its children. A document in memory has priority: it may be unsaved. */
export function readJobBundle(jobId: string): AppThunk<Promise<ReadResult<StoredBundle>>> {
  return async (_dispatch, getState, { repository }) => {
    const state = getState();
    const result = await readUnlessLoaded(selectJob(state, jobId), () => repository.readJob(jobId));
    if (result.status !== 'found') return result;

    const job = result.value;
    const bundle: StoredBundle = { job, snapshots: [], signatures: [], unreadableQuoteIds: [] };
    for (const { id: quoteId, signedAt } of job.quotes) {
      const reference = { jobId, quoteId };
      const snapshot = await readUnlessLoaded(selectSnapshot(state, reference), () =>
        repository.readSnapshot(reference),
      );
      const signature = signedAt
        ? await readUnlessLoaded(selectSignature(state, reference), () =>
            repository.readSignature(reference),
          )
        : null;

      if (snapshot.status === 'found') bundle.snapshots.push(snapshot.value);
      if (signature?.status === 'found') bundle.signatures.push(signature.value);
      if (snapshot.status === 'unreadable' || signature?.status === 'unreadable') {
        bundle.unreadableQuoteIds.push(quoteId);
      }
    }
    return { status: 'found', value: bundle };
  };
}
