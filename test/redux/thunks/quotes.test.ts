import { selectJob } from '@/redux/selectors/jobs';
import { selectSignature, selectSnapshot } from '@/redux/selectors/quoteDocuments';
import { updateSettings } from '@/redux/slices/tables';
import { deleteJob } from '@/redux/thunks/jobs';
import { loadQuote } from '@/redux/thunks/quoteDocuments';
import { issueQuote, signQuote } from '@/redux/thunks/quotes';
import type { AppStore } from '@/redux/types';
import { TEST_NOW } from '@/test/builders';
import { buildJobAtEveryLimit } from '@/test/builders/largeJobs';
import { SIGNATURE_DRAWING } from '@/test/builders/quotes';
import {
  changeItem,
  changeRates,
  getStatus,
  issueRevision,
  JOB_ID,
  launchWithJob,
  OTHER_JOB_ID,
} from '@/test/support/quoteFlow';

function getJob(store: AppStore, jobId = JOB_ID) {
  return selectJob(store.getState(), jobId)!;
}

describe('issueQuote', () => {
  it('records the first revision and moves a draft to quoted', async () => {
    const { store } = await launchWithJob();

    await issueRevision(store);

    expect(getJob(store)).toMatchObject({
      status: 'quoted',
      quotes: [
        { number: 1, revision: 1, quotedAt: TEST_NOW, validUntil: '2027-02-10', total: 621 },
      ],
    });
  });

  it('refuses a blank customer name', async () => {
    const { store } = await launchWithJob({ customerName: ' ' });

    expect(await store.dispatch(issueQuote(JOB_ID))).toEqual({ status: 'nameMissing' });
    expect(getJob(store).quotes).toEqual([]);
  });

  it('issues one revision for two concurrent calls', async () => {
    const { store } = await launchWithJob();

    await Promise.all([issueRevision(store), issueRevision(store)]);

    expect(getJob(store).quotes).toHaveLength(1);
  });

  it('gives two jobs that are quoted concurrently different numbers', async () => {
    const { store } = await launchWithJob();

    await Promise.all([issueRevision(store), issueRevision(store, OTHER_JOB_ID)]);

    expect(getJob(store).quotes[0]?.number).toBe(1);
    expect(getJob(store, OTHER_JOB_ID).quotes[0]?.number).toBe(2);
  });

  it('reuses the revision of an unchanged job after a restart', async () => {
    const { store, restartStore } = await launchWithJob({ originFloor: -0 });
    changeItem(store, { confidence: undefined, note: undefined });
    const reference = await issueRevision(store);

    expect(await issueRevision(await restartStore(JOB_ID))).toEqual(reference);
  });

  it('keeps the number and restarts the validity in a later revision', async () => {
    const { store, clock } = await launchWithJob();
    await issueRevision(store);
    clock.now = new Date('2027-03-01T10:00');

    await issueRevision(store);

    expect(getJob(store).quotes[1]).toMatchObject({
      number: 1,
      revision: 2,
      validUntil: '2027-03-31',
    });
  });

  it('leaves the status of an accepted job unchanged', async () => {
    const { store } = await launchWithJob({ status: 'accepted' });

    await issueRevision(store);

    expect(getJob(store).status).toBe('accepted');
  });

  it('never changes an issued snapshot', async () => {
    const { store, restartStore } = await launchWithJob();
    const reference = await issueRevision(store);
    const issuedSnapshot = structuredClone(selectSnapshot(store.getState(), reference));

    changeRates(store, { pricePerM3: 50 });
    changeItem(store, { name: 'Bed' });
    store.dispatch(updateSettings({ currency: 'USD', unitSystem: 'imperial' }));
    await issueRevision(store);
    const nextStore = await restartStore(JOB_ID);
    await nextStore.dispatch(loadQuote(reference));

    expect(selectSnapshot(nextStore.getState(), reference)).toEqual(issuedSnapshot);
  });

  it('does not reuse the number of a deleted job', async () => {
    const { store, restartStore } = await launchWithJob();
    await issueRevision(store);
    store.dispatch(deleteJob(JOB_ID));
    const nextStore = await restartStore(OTHER_JOB_ID);

    await issueRevision(nextStore, OTHER_JOB_ID);

    expect(getJob(nextStore, OTHER_JOB_ID).quotes[0]?.number).toBe(2);
  });

  it.each(['writeTable', 'writeSnapshot'] as const)(
    'leaves the job a draft when %s fails',
    async (method) => {
      const { store, repository } = await launchWithJob();
      jest.spyOn(repository, method).mockRejectedValue(new Error('Storage is full'));

      expect(await store.dispatch(issueQuote(JOB_ID))).toEqual({ status: 'failed' });
      expect(getJob(store)).toMatchObject({ status: 'draft', quotes: [] });
    },
  );

  it('does not repeat a number whose job was never stored', async () => {
    const { store, repository, restartStore } = await launchWithJob();
    const writeJob = jest.spyOn(repository, 'writeJob').mockRejectedValue(new Error('Killed'));
    await store.dispatch(issueQuote(JOB_ID));
    const nextStore = await restartStore(OTHER_JOB_ID);
    writeJob.mockRestore();

    await issueRevision(nextStore, OTHER_JOB_ID);

    expect(getJob(nextStore, OTHER_JOB_ID).quotes[0]?.number).toBe(2);
  });

  it('quotes a job that is at every limit', async () => {
    const { store, restartStore } = await launchWithJob({ ...buildJobAtEveryLimit(), id: JOB_ID });

    await issueRevision(store);

    expect(getStatus(await restartStore(JOB_ID))).toBe('current');
  });
});

describe('signQuote', () => {
  async function launchWithSignedQuote() {
    const app = await launchWithJob();
    const reference = await issueRevision(app.store);
    await app.store.dispatch(signQuote(reference, SIGNATURE_DRAWING));
    return { ...app, reference };
  }

  it('keeps the signature and its date after a restart', async () => {
    const { reference, restartStore } = await launchWithSignedQuote();

    const state = (await restartStore(JOB_ID)).getState();

    expect(selectSignature(state, reference)).toMatchObject({
      ...SIGNATURE_DRAWING,
      signedOn: '2027-01-11',
    });
  });

  it('leaves a later revision unsigned', async () => {
    const { store } = await launchWithSignedQuote();
    changeRates(store, { pricePerM3: 50 });

    await issueRevision(store);

    expect(getJob(store).quotes.map(({ signedAt }) => signedAt)).toEqual([TEST_NOW, null]);
  });

  it('never replaces a signature', async () => {
    const { store, reference } = await launchWithSignedQuote();

    await store.dispatch(signQuote(reference, { ...SIGNATURE_DRAWING, path: 'M0 0L1 1' }));

    expect(selectSignature(store.getState(), reference)?.path).toBe(SIGNATURE_DRAWING.path);
  });

  it('leaves the revision unsigned when the signature cannot be stored', async () => {
    const { store, repository } = await launchWithJob();
    const reference = await issueRevision(store);
    repository.shouldFailWrites = true;

    expect(await store.dispatch(signQuote(reference, SIGNATURE_DRAWING))).toBe(false);
    expect(getJob(store).quotes[0]?.signedAt).toBeNull();
  });
});
