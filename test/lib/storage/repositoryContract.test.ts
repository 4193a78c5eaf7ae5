import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { summarizeJob } from '@/domain/job/summarizeJob';
import { createRepository } from '@/lib/storage/createRepository';
import {
  buildItem,
  buildJob,
  buildRateCard,
  buildRoom,
  buildSettings,
  LIFETIME_ENTITLEMENT,
} from '@/test/builders';
import { buildSignature, buildSnapshot } from '@/test/builders/quoteDocuments';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { MemoryRepository } from '@/test/fakes/MemoryRepository';
import { MAX_DOCUMENT_BYTES } from '@/types/limits';
import { TABLE_NAMES, type Repository, type Tables } from '@/types/repository';

interface Subject {
  repository: Repository;
  /** Returns the repository of the next launch. */
  restart(): Repository;
  setJobText(jobId: string, text: string): void;
  failWrites(): void;
  failReads(): void;
}

function createMemorySubject(): Subject {
  const repository = new MemoryRepository();
  return {
    repository,
    restart: () => repository,
    setJobText: (jobId, text) => repository.jobs.set(jobId, text),
    failWrites: () => (repository.shouldFailWrites = true),
    failReads: () => (repository.shouldFailReads = true),
  };
}

function createStorageSubject(): Subject {
  const storage = new FakeStorage();
  function failOperations(pattern: RegExp) {
    storage.chooseFault = ({ name }) => (pattern.test(name) ? 'reject' : undefined);
  }
  return {
    repository: createRepository(storage),
    restart: () => createRepository(storage.restart()),
    setJobText: (jobId, text) => storage.disk.set(`job:${jobId}`, text),
    failWrites: () => failOperations(/set|remove/i),
    failReads: () => failOperations(/get/i),
  };
}

const TABLES: Tables = {
  settings: buildSettings({ companyName: 'Smith & Sons' }),
  rateCards: [buildRateCard()],
  boxSizes: DEFAULT_BOX_SIZES,
  entitlement: LIFETIME_ENTITLEMENT,
  lastQuoteNumber: 7,
  lastRevisions: { 7: 2 },
};
const MISSING = { status: 'missing' };

const job = buildJob({ customerName: 'ليلى 李 🚚', rooms: [buildRoom({ items: [buildItem()] })] });
const otherJob = buildJob({ id: `${job.id}-2` });
const reference = { jobId: job.id, quoteId: 'quote-1' };

describe.each([
  ['the memory fake', createMemorySubject],
  ['the AsyncStorage repository', createStorageSubject],
])('%s', (_name, createSubject) => {
  let subject: Subject;
  let repository: Repository;

  beforeEach(() => {
    subject = createSubject();
    repository = subject.repository;
  });

  it.each(TABLE_NAMES)('reports the unwritten table %s as missing', async (name) => {
    expect(await repository.readTable(name)).toEqual(MISSING);
  });

  it.each(TABLE_NAMES)('reads the table %s back after a restart', async (name) => {
    await repository.writeTable(name, TABLES[name]);

    expect(await subject.restart().readTable(name)).toEqual({
      status: 'found',
      value: TABLES[name],
    });
  });

  it('refuses a table that a read would reject', async () => {
    await expect(repository.writeTable('rateCards', [])).rejects.toThrow();

    expect(await repository.readTable('rateCards')).toEqual(MISSING);
  });

  it('reads a job back after a restart', async () => {
    await repository.writeJob(job);

    expect(await subject.restart().readJob(job.id)).toEqual({ status: 'found', value: job });
  });

  it('lists only job ids, newest first', async () => {
    await repository.writeJob(job);
    await repository.writeJob(otherJob);
    await repository.writeSnapshot(buildSnapshot(job));
    await repository.writeTable('settings', TABLES.settings);

    expect(await repository.listJobIds()).toEqual([otherJob.id, job.id]);
  });

  it('returns one summary result per id, in the order of the ids', async () => {
    await repository.writeJob(job);
    subject.setJobText('damaged', '{');

    expect(await repository.readJobSummaries(['absent', 'damaged', job.id])).toEqual([
      MISSING,
      { status: 'unreadable', reason: 'invalid' },
      { status: 'found', value: summarizeJob(job) },
    ]);
  });

  it('summarizes the latest write of a job', async () => {
    await repository.writeJob(job);
    repository = subject.restart();
    await repository.readJobSummaries([job.id]);

    await repository.writeJob({ ...job, status: 'done' });

    expect(await repository.readJobSummaries([job.id])).toMatchObject([
      { value: { status: 'done' } },
    ]);
  });

  it.each([
    ['truncated JSON', '{"schemaVersion":1,"data":{"id"', 'invalid'],
    ['an empty value', '', 'invalid'],
    ['JSON null', 'null', 'invalid'],
    ['no version', JSON.stringify({ data: job }), 'invalid'],
    [
      'a wrong field type',
      JSON.stringify({ schemaVersion: 1, data: { ...job, rooms: 3 } }),
      'invalid',
    ],
    ['a later version', JSON.stringify({ schemaVersion: 2, data: job }), 'newer'],
  ])('reports a job with %s, and keeps its text', async (_description, text, reason) => {
    subject.setJobText(job.id, text);

    expect(await repository.readJob(job.id)).toEqual({ status: 'unreadable', reason });
    expect(await repository.readRawJob(job.id)).toBe(text);
  });

  it('refuses a document whose UTF-8 size exceeds the limit, and keeps the stored one', async () => {
    await repository.writeJob(job);
    const dismissedFindingIds = ['李'.repeat(MAX_DOCUMENT_BYTES / 2)];

    await expect(repository.writeJob({ ...job, dismissedFindingIds })).rejects.toThrow(RangeError);

    expect(await repository.readJob(job.id)).toEqual({ status: 'found', value: job });
  });

  it('rejects a failed write, and keeps the stored job', async () => {
    await repository.writeJob(job);
    subject.failWrites();

    await expect(repository.writeJob({ ...job, status: 'done' })).rejects.toThrow();

    expect(await subject.restart().readJob(job.id)).toEqual({ status: 'found', value: job });
  });

  it('never reports a failed read as missing', async () => {
    subject.failReads();
    const readFailed = { status: 'unreadable', reason: 'readFailed' };

    expect(await repository.readTable('settings')).toEqual(readFailed);
    expect(await repository.readJob(job.id)).toEqual(readFailed);
    expect(await repository.readJobSummaries([job.id])).toEqual([readFailed]);
    expect(await repository.readSnapshot(reference)).toEqual(readFailed);
    expect(await repository.readSignature(reference)).toEqual(readFailed);
  });

  it('rejects a failed key listing', async () => {
    subject.failReads();

    await expect(repository.listJobIds()).rejects.toThrow();
  });

  describe('with a snapshot and a signature', () => {
    beforeEach(async () => {
      await repository.writeSnapshot(buildSnapshot(job));
      await repository.writeSignature(buildSignature(job));
    });

    async function readChildren() {
      return [await repository.readSnapshot(reference), await repository.readSignature(reference)];
    }

    const storedChildren = [
      { status: 'found', value: buildSnapshot(job) },
      { status: 'found', value: buildSignature(job) },
    ];

    it('deletes them with their job', async () => {
      await repository.writeJob(job);

      await repository.deleteJob(job.id);

      expect(await repository.readJob(job.id)).toEqual(MISSING);
      expect(await readChildren()).toEqual([MISSING, MISSING]);
    });

    it('keeps them when a job whose id is a prefix of theirs is deleted', async () => {
      await repository.deleteJob(job.id.slice(0, -1));

      expect(await readChildren()).toEqual(storedChildren);
    });

    it('deletes them as orphans when their job is absent', async () => {
      repository = subject.restart();

      await repository.deleteOrphans();

      expect(await readChildren()).toEqual([MISSING, MISSING]);
    });

    it('keeps them when their job is unreadable', async () => {
      subject.setJobText(job.id, '{');
      repository = subject.restart();

      await repository.deleteOrphans();

      expect(await readChildren()).toEqual(storedChildren);
    });
  });
});
