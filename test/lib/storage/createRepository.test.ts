import { summarizeJob } from '@/domain/job/summarizeJob';
import { createRepository } from '@/lib/storage/createRepository';
import { encodeDocument } from '@/lib/storage/documents';
import { buildJob } from '@/test/builders';
import { buildSnapshot } from '@/test/builders/quoteDocuments';
import { FAULTS, FakeStorage, MAX_READABLE_BYTES } from '@/test/fakes/FakeStorage';
import { flushPromises } from '@/test/support/launchStore';
import type { Job } from '@/types/job';

const job = buildJob({ crewNotes: 'x'.repeat(2000) });
const editedJob = { ...job, customerName: 'Omar Haddad', crewNotes: '' };
const summaryKey = `summary:${job.id}`;
const snapshotKey = `quote:${job.id}:quote-1`;

/** Returns a launch that finds `jobs` stored, each with its cached summary. */
async function launchWithJobs(...jobs: Job[]) {
  const disk = new Map(jobs.map((value) => [`job:${value.id}`, encodeDocument(value)]));
  await createRepository(new FakeStorage(disk)).readJobSummaries(jobs.map(({ id }) => id));
  const storage = new FakeStorage(disk);
  return { storage, repository: createRepository(storage) };
}

async function completeOldestFirst(storage: FakeStorage) {
  await flushPromises();
  while (storage.heldOperationCount > 0) {
    storage.completeOperation(0);
    await flushPromises();
  }
}

describe('summary cache', () => {
  it('lists jobs in one read, without their documents', async () => {
    const { storage, repository } = await launchWithJobs(job);

    await repository.readJobSummaries([job.id]);

    expect(storage.operations).toEqual([{ name: 'multiGet', keys: [summaryKey] }]);
  });

  it('costs one removal per launch, and then one write per edit', async () => {
    const { storage, repository } = await launchWithJobs(job);

    await repository.writeJob(editedJob);
    await repository.writeJob(job);

    expect(storage.operations.map(({ name }) => name)).toEqual([
      'removeItem',
      'setItem',
      'setItem',
    ]);
  });

  it.each([
    ['invalid', '{'],
    ['too large to read', 'x'.repeat(MAX_READABLE_BYTES + 1)],
    ['that of another job', encodeDocument(summarizeJob(buildJob()))],
  ])('rebuilds a summary that is %s', async (_description, text) => {
    const { storage, repository } = await launchWithJobs(job);
    storage.disk.set(summaryKey, text);

    const results = await repository.readJobSummaries([job.id]);

    expect(results).toEqual([{ status: 'found', value: summarizeJob(job) }]);
  });

  it('lists jobs when the database is too full for their summaries', async () => {
    const { storage, repository } = await launchWithJobs(job);
    storage.disk.delete(summaryKey);
    storage.capacityBytes = 0;

    expect(await repository.readJobSummaries([job.id])).toMatchObject([{ status: 'found' }]);
  });

  it('stores no stale summary when a write starts during a rebuild', async () => {
    const { storage, repository } = await launchWithJobs(job);
    storage.disk.delete(summaryKey);
    storage.isManual = true;
    void repository.readJobSummaries([job.id]);
    storage.completeOperation(0);
    await flushPromises();
    storage.completeOperation(0);

    void repository.writeJob(editedJob);
    await completeOldestFirst(storage);

    expect(await createRepository(storage.restart()).readJobSummaries([job.id])).toMatchObject([
      { value: { customerName: editedJob.customerName } },
    ]);
  });

  it('lists a job as unreadable from the launch after it failed to open', async () => {
    const { storage, repository } = await launchWithJobs(job);
    storage.disk.set(`job:${job.id}`, '{');

    await repository.readJob(job.id);

    expect(await createRepository(storage.restart()).readJobSummaries([job.id])).toEqual([
      { status: 'unreadable', reason: 'invalid' },
    ]);
  });
});

describe.each(FAULTS)('after the fault %s', (fault) => {
  it.each([0, 1])('in operation %i of an edit, job and summary agree', async (operationIndex) => {
    const { storage, repository } = await launchWithJobs(job);
    storage.chooseFault = () =>
      storage.operations.length === operationIndex + 1 ? fault : undefined;

    repository.writeJob(editedJob).catch(() => repository.readJobSummaries([job.id]));
    await flushPromises();

    const nextRepository = createRepository(storage.restart());
    const [summary] = await nextRepository.readJobSummaries([job.id]);
    const expectedJob = operationIndex === 1 && fault.endsWith('After') ? editedJob : job;
    expect(await nextRepository.readJob(job.id)).toEqual({ status: 'found', value: expectedJob });
    expect(summary).toEqual({ status: 'found', value: summarizeJob(expectedJob) });
  });

  it.each([0, 1, 2])(
    'in operation %i of a delete, all or nothing remains',
    async (operationIndex) => {
      const { storage, repository } = await launchWithJobs(job);
      storage.disk.set(snapshotKey, encodeDocument(buildSnapshot(job)));
      const allKeys = [...storage.disk.keys()];
      storage.chooseFault = () =>
        storage.operations.length === operationIndex + 1 ? fault : undefined;

      repository.deleteJob(job.id).catch(() => undefined);
      await flushPromises();
      await createRepository(storage.restart()).deleteOrphans();

      const isDeleted = operationIndex > 0 || fault.endsWith('After');
      expect([...storage.disk.keys()]).toEqual(isDeleted ? [] : allKeys);
    },
  );
});

it('reports a job over the Android read limit without hiding the others', async () => {
  const { storage, repository } = await launchWithJobs(job);
  storage.disk.set('job:huge', 'x'.repeat(MAX_READABLE_BYTES + 1));

  expect(await repository.readJobSummaries(['huge', job.id])).toMatchObject([
    { status: 'unreadable', reason: 'readFailed' },
    { status: 'found' },
  ]);
});

it('reports a job stored under the key of another as invalid', async () => {
  const { storage, repository } = await launchWithJobs();
  storage.disk.set('job:other', encodeDocument(job));

  expect(await repository.readJob('other')).toEqual({ status: 'unreadable', reason: 'invalid' });
});

it('deletes no orphan when the key listing fails', async () => {
  const { storage, repository } = await launchWithJobs();
  storage.disk.set(snapshotKey, encodeDocument(buildSnapshot(job)));
  storage.chooseFault = ({ name }) => (name === 'getAllKeys' ? 'reject' : undefined);

  await expect(repository.deleteOrphans()).rejects.toThrow();

  expect(storage.disk.has(snapshotKey)).toBe(true);
});

it('keeps a snapshot of this launch whose job is not stored yet', async () => {
  const { storage, repository } = await launchWithJobs();
  await repository.writeSnapshot(buildSnapshot(job));

  await repository.deleteOrphans();

  expect(storage.disk.has(snapshotKey)).toBe(true);
});

it('archives the text of a table under a key that deleteOrphans keeps', async () => {
  const { storage, repository } = await launchWithJobs();
  storage.disk.set('settings', '{"damaged');

  await repository.archiveTable('settings', 'a1');
  await repository.deleteOrphans();

  expect(storage.disk.get('archive:settings:a1')).toBe('{"damaged');
});
