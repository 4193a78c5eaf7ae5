import { createJob } from '@/domain/job/createJob';
import {
  selectJob,
  selectJobCount,
  selectJobIds,
  selectJobLoadStatus,
  selectJobSummary,
} from '@/redux/selectors/jobs';
import { selectSaveStatus } from '@/redux/selectors/storage';
import { editJob } from '@/redux/thunks/editJob';
import {
  addJob,
  deleteJob,
  discardBlankJobs,
  MAX_OPEN_JOB_COUNT,
  openJob,
} from '@/redux/thunks/jobs';
import { retrySaves } from '@/redux/thunks/saves';
import { buildJob, TEST_NOW } from '@/test/builders';
import { buildSnapshot } from '@/test/builders/quoteDocuments';
import { launchStore } from '@/test/support/launchStore';

const job = buildJob();
const blankJob = createJob(new Date(TEST_NOW), 'new', 'standard');

function renameJob(jobId: string, customerName: string) {
  return editJob(jobId, (draft) => (draft.customerName = customerName));
}

describe('a new job', () => {
  it('is open but neither counted nor stored while it is blank', async () => {
    const { store, repository } = await launchStore();

    store.dispatch(addJob(blankJob));

    expect(selectJobLoadStatus(store.getState(), blankJob.id)).toBe('ready');
    expect(selectJobCount(store.getState())).toBe(0);
    expect(repository.jobs.size).toBe(0);
  });

  it('is stored and listed first once something is entered', async () => {
    const { store, restartStore } = await launchStore({ jobs: [job] });
    store.dispatch(addJob(blankJob));

    store.dispatch(renameJob(blankJob.id, 'O'));

    expect(selectJobIds(store.getState())).toEqual([blankJob.id, job.id]);
    expect(selectJobIds((await restartStore()).getState())).toEqual([blankJob.id, job.id]);
  });

  it('stops counting toward the job limit when its only entry is erased', async () => {
    const { store, restartStore } = await launchStore();
    store.dispatch(addJob(blankJob));
    store.dispatch(renameJob(blankJob.id, 'O'));

    store.dispatch(renameJob(blankJob.id, ''));

    expect(selectJobCount((await restartStore()).getState())).toBe(0);
  });

  it('cannot replace a listed job', async () => {
    const { store } = await launchStore({ jobs: [job] });

    expect(() => store.dispatch(addJob(job))).toThrow(`Job id ${job.id} is already in use`);
  });
});

describe('discardBlankJobs', () => {
  it('discards a blank job', async () => {
    const { store } = await launchStore();
    store.dispatch(addJob(blankJob));

    store.dispatch(discardBlankJobs());

    expect(selectJobLoadStatus(store.getState(), blankJob.id)).toBe('missing');
  });

  it('keeps a job with an entry', async () => {
    const { store } = await launchStore({ jobs: [job] });

    store.dispatch(discardBlankJobs());

    expect(selectJobIds(store.getState())).toEqual([job.id]);
  });
});

describe('openJob', () => {
  it('loads the document into memory', async () => {
    const store = await (await launchStore({ jobs: [job] })).restartStore();
    expect(selectJobLoadStatus(store.getState(), job.id)).toBe('loading');

    await store.dispatch(openJob(job.id));

    expect(selectJob(store.getState(), job.id)).toEqual(job);
  });

  it('reports a failed read, and retries it on the next call', async () => {
    const { repository, restartStore } = await launchStore({ jobs: [job] });
    const store = await restartStore();
    repository.shouldFailReads = true;
    await store.dispatch(openJob(job.id));
    expect(selectJobLoadStatus(store.getState(), job.id)).toBe('unreadable');
    repository.shouldFailReads = false;

    await store.dispatch(openJob(job.id));

    expect(selectJobSummary(store.getState(), job.id)?.customerName).toBe(job.customerName);
  });

  it('does not restore a job that is deleted during the read', async () => {
    const store = await (await launchStore({ jobs: [job] })).restartStore();

    const opening = store.dispatch(openJob(job.id));
    store.dispatch(deleteJob(job.id));
    await opening;

    expect(selectJobLoadStatus(store.getState(), job.id)).toBe('missing');
  });

  describe('past the limit of open jobs', () => {
    const otherJobs = Array.from({ length: MAX_OPEN_JOB_COUNT }, () => buildJob());

    async function editThenOpenOthers(shouldFailWrites: boolean) {
      const { repository, restartStore } = await launchStore({ jobs: [job, ...otherJobs] });
      const store = await restartStore(job.id);
      repository.shouldFailWrites = shouldFailWrites;
      store.dispatch(renameJob(job.id, 'Omar Haddad'));
      await store.dispatch(retrySaves());
      for (const { id } of otherJobs) await store.dispatch(openJob(id));
      return store.getState();
    }

    it('releases the least recently opened document, and keeps its latest summary', async () => {
      const state = await editThenOpenOthers(false);

      expect(selectJob(state, job.id)).toBeUndefined();
      expect(selectJobSummary(state, job.id)?.customerName).toBe('Omar Haddad');
    });

    it('keeps a document with an unsaved change', async () => {
      const state = await editThenOpenOthers(true);

      expect(selectJob(state, job.id)?.customerName).toBe('Omar Haddad');
    });
  });
});

describe('deleteJob', () => {
  it('removes the job, its quotes and its PDF files', async () => {
    const { store, repository, files } = await launchStore({
      jobs: [job],
      snapshots: [buildSnapshot(job)],
    });
    await files.renderPdf({ html: '', paperSize: 'a4', jobId: job.id, fileName: 'Quote.pdf' });

    store.dispatch(deleteJob(job.id));
    await store.dispatch(retrySaves());

    expect([repository.jobs.size, repository.snapshots.size, files.texts.size]).toEqual([0, 0, 0]);
  });

  it('reports a failure and succeeds on a retry', async () => {
    const { store, repository } = await launchStore({ jobs: [job] });
    repository.shouldFailWrites = true;
    store.dispatch(deleteJob(job.id));
    await store.dispatch(retrySaves());
    expect(selectSaveStatus(store.getState())).toBe('failed');
    repository.shouldFailWrites = false;

    await store.dispatch(retrySaves());

    expect(repository.jobs.size).toBe(0);
  });

  it('deletes an unreadable job', async () => {
    const { repository, restartStore } = await launchStore();
    repository.jobs.set('damaged', '{');
    const store = await restartStore();

    store.dispatch(deleteJob('damaged'));
    await store.dispatch(retrySaves());

    expect(repository.jobs.size).toBe(0);
  });
});
