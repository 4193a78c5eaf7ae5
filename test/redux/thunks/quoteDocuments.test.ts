import {
  selectSignature,
  selectSignatureLoadStatus,
  selectSnapshot,
  selectSnapshotLoadStatus,
} from '@/redux/selectors/quoteDocuments';
import { selectToast } from '@/redux/slices/toast';
import { editJob } from '@/redux/thunks/editJob';
import { deleteJob } from '@/redux/thunks/jobs';
import { loadQuote, storeSignature, storeSnapshot } from '@/redux/thunks/quoteDocuments';
import { buildJob, TEST_NOW } from '@/test/builders';
import { buildSignature, buildSnapshot } from '@/test/builders/quoteDocuments';
import { launchStore } from '@/test/support/launchStore';
import type { Job } from '@/types/job';

const job = buildJob();
const snapshot = buildSnapshot(job);
const signature = buildSignature(job);
const reference = { jobId: job.id, quoteId: snapshot.id };

function buildQuotedJob(signedAt: string | null): Job {
  const { id, number, revision, validUntil } = snapshot;
  const summary = { id, number, revision, validUntil, total: 0, currency: 'EUR' };
  return { ...job, quotes: [{ ...summary, quotedAt: TEST_NOW, signedAt }] };
}

describe.each([
  ['storeSnapshot', storeSnapshot(snapshot)],
  ['storeSignature', storeSignature(signature)],
])('%s', (_name, storeDocument) => {
  it('reports a failed write', async () => {
    const { store, repository } = await launchStore({ jobs: [job] });
    repository.shouldFailWrites = true;

    expect(await store.dispatch(storeDocument)).toBe(false);
    expect(selectToast(store.getState())?.message).toBe('Could not save, try again');
  });

  it('reports no success when the job becomes blank during the write', async () => {
    const { store } = await launchStore({ jobs: [job] });

    const isStored = store.dispatch(storeDocument);
    store.dispatch(editJob(job.id, (draft) => (draft.customerName = '')));

    expect(await isStored).toBe(false);
  });

  it('stores nothing for a deleted job', async () => {
    const { store, repository } = await launchStore({ jobs: [job] });
    store.dispatch(deleteJob(job.id));

    await store.dispatch(storeDocument);

    expect(repository.snapshots.size + repository.signatures.size).toBe(0);
  });
});

describe('loading', () => {
  const documents = { snapshots: [snapshot], signatures: [signature] };

  it('loads the latest snapshot and its signature with the job', async () => {
    const { store } = await launchStore({ jobs: [buildQuotedJob(TEST_NOW)], ...documents });

    expect(selectSnapshot(store.getState(), reference)).toEqual(snapshot);
    expect(selectSignature(store.getState(), reference)).toEqual(signature);
  });

  it('ignores a signature that its job does not record', async () => {
    const { store } = await launchStore({ jobs: [buildQuotedJob(null)], ...documents });

    expect(selectSignature(store.getState(), reference)).toBeUndefined();
  });

  it('reports a lost signature without hiding the snapshot', async () => {
    const { store } = await launchStore({
      jobs: [buildQuotedJob(TEST_NOW)],
      snapshots: [snapshot],
    });

    expect(selectSignatureLoadStatus(store.getState(), reference)).toBe('unreadable');
    expect(selectSnapshotLoadStatus(store.getState(), reference)).toBe('ready');
  });

  it('reads an unreadable snapshot again', async () => {
    const { store, repository } = await launchStore({ jobs: [buildQuotedJob(null)] });
    await repository.writeSnapshot(snapshot);

    await store.dispatch(loadQuote(reference));

    expect(selectSnapshot(store.getState(), reference)).toEqual(snapshot);
  });
});
