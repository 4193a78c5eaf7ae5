import { sortJobIds } from '@/domain/job/jobIds';
import { summarizeJob } from '@/domain/job/summarizeJob';
import { jobSchema, jobSummarySchema, type Job, type JobSummary } from '@/types/job';
import { quoteSnapshotSchema, signatureSchema } from '@/types/quote';
import type { ReadResult, Repository } from '@/types/repository';

import { createKeyedLock } from './createKeyedLock';
import { decodeDocument, encodeDocument } from './documents';
import {
  getJobKey,
  getSignatureKey,
  getSnapshotKey,
  getSummaryKey,
  parseJobIds,
  parseParentJobId,
} from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { readDocument } from './readDocument';

type JobRepository = Omit<Repository, 'readTable' | 'writeTable' | 'archiveTable'>;

/** The summary cache is rebuilt on demand, so a failed cache operation loses nothing. */
function ignoreCacheFailure(): void {}

/** Stores jobs and their children: the cached summary, the snapshots and the signatures. */
export function createJobRepository(storage: KeyValueStorage): JobRepository {
  const runExclusive = createKeyedLock();
  /**
   * Jobs written in this launch. They have no cached summary until the next launch, and their
   * children are not orphans: the job key may still be waiting for a retry.
   */
  const writtenJobIds = new Set<string>();

  function writeJobDocument(jobId: string, key: string, data: unknown): Promise<void> {
    return runExclusive(jobId, async () => {
      const text = encodeDocument(data);
      if (!writtenJobIds.has(jobId)) {
        await storage.removeItem(getSummaryKey(jobId));
        writtenJobIds.add(jobId);
      }
      await storage.setItem(key, text);
    });
  }

  async function readJob(jobId: string): Promise<ReadResult<Job>> {
    const result = await readDocument(storage, getJobKey(jobId), jobSchema);
    const hasOtherId = result.status === 'found' && result.value.id !== jobId;
    return hasOtherId ? { status: 'unreadable', reason: 'invalid' } : result;
  }

  async function rebuildSummary(jobId: string): Promise<ReadResult<JobSummary>> {
    const result = await readJob(jobId);
    if (result.status !== 'found') return result;

    const summary = summarizeJob(result.value);
    if (!writtenJobIds.has(jobId)) {
      const text = encodeDocument(summary);
      await storage.setItem(getSummaryKey(jobId), text).catch(ignoreCacheFailure);
    }
    return { status: 'found', value: summary };
  }

  return {
    listJobIds: async () => sortJobIds(parseJobIds(await storage.getAllKeys())),

    async readJobSummaries(jobIds) {
      // One unreadable value rejects the whole batch. Each job is then read by its own key.
      const cachedTexts = new Map(
        await storage.multiGet(jobIds.map(getSummaryKey)).catch(() => []),
      );
      return Promise.all(
        jobIds.map(async (jobId) => {
          const text = cachedTexts.get(getSummaryKey(jobId)) ?? null;
          const cached = decodeDocument(text, jobSummarySchema);
          if (cached.status === 'found' && cached.value.id === jobId) return cached;
          return runExclusive(jobId, () => rebuildSummary(jobId));
        }),
      );
    },

    readJob: (jobId) =>
      runExclusive(jobId, async () => {
        const result = await readJob(jobId);
        // Without its summary, the job is listed as unreadable from the next launch on.
        if (result.status === 'unreadable') {
          await storage.removeItem(getSummaryKey(jobId)).catch(ignoreCacheFailure);
        }
        return result;
      }),

    readRawJob: (jobId) => storage.getItem(getJobKey(jobId)).catch(() => null),

    writeJob: (job) => writeJobDocument(job.id, getJobKey(job.id), job),

    deleteJob: (jobId) =>
      runExclusive(jobId, async () => {
        await storage.removeItem(getJobKey(jobId));
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => parseParentJobId(key) === jobId));
      }),

    readSnapshot: (reference) =>
      readDocument(storage, getSnapshotKey(reference), quoteSnapshotSchema),

    async writeSnapshot(snapshot) {
      const key = getSnapshotKey({ jobId: snapshot.jobId, quoteId: snapshot.id });
      await writeJobDocument(snapshot.jobId, key, quoteSnapshotSchema.parse(snapshot));
    },

    readSignature: (reference) =>
      readDocument(storage, getSignatureKey(reference), signatureSchema),

    async writeSignature(signature) {
      const key = getSignatureKey(signature);
      await writeJobDocument(signature.jobId, key, signatureSchema.parse(signature));
    },

    async deleteOrphans() {
      const keys = await storage.getAllKeys();
      const jobIds = new Set(parseJobIds(keys));
      for (const key of keys) {
        const jobId = parseParentJobId(key);
        if (jobId === null || jobIds.has(jobId)) continue;
        await runExclusive(jobId, async () => {
          if (!writtenJobIds.has(jobId)) await storage.removeItem(key);
        });
      }
    },
  };
}
