import { DEFAULT_CHOICES } from '@/domain/backup/mergeTables';
import { createRepository } from '@/lib/storage/createRepository';
import { selectJob, selectJobIds } from '@/redux/selectors/jobs';
import { selectJobPrice } from '@/redux/selectors/price';
import { applyRestore } from '@/redux/thunks/applyRestore';
import { createBackup, deliverBackup } from '@/redux/thunks/backup';
import { renderQuotePdf } from '@/redux/thunks/documents';
import { editJob } from '@/redux/thunks/editJob';
import { openJob } from '@/redux/thunks/jobs';
import { pickBackupFile, planRestore } from '@/redux/thunks/planRestore';
import { retrySaves } from '@/redux/thunks/saves';
import { shareJobFile } from '@/redux/thunks/shareJob';
import { buildPickedFile } from '@/test/builders/backups';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { MemoryFiles } from '@/test/fakes/MemoryFiles';
import type { Job } from '@/types/job';
import type { RestoreChoices } from '@/types/restore';

import { createStoreServices, startStore } from './launchStore';
import { seedRepository, type StoredData } from './seedRepository';

export function ignoreProgress() {}

/** Starts the real store and repository on `storage`, with the steps that move data between phones. */
export async function launchPhone(
  data: StoredData = {},
  storage = new FakeStorage(),
  files = new MemoryFiles(),
) {
  const repository = createRepository(storage);
  const services = createStoreServices({ repository, files, sharing: files, pdfRenderer: files });
  await seedRepository(repository, data);
  const { dispatch, getState } = await startStore(services);

  function getSharedText() {
    return files.texts.get(files.sharedFiles.at(-1)!.uri)!;
  }

  async function planFile(text: string) {
    files.pickedFile = buildPickedFile(text);
    const result = (await dispatch(pickBackupFile(ignoreProgress)))!;
    if ('problem' in result) throw new Error(`File refused: ${result.problem.message}`);
    return dispatch(planRestore(result.file, ignoreProgress));
  }

  async function readJob(jobId: string) {
    await dispatch(openJob(jobId));
    return selectJob(getState(), jobId)!;
  }

  return {
    ...services,
    storage,
    dispatch,
    getState,
    getSharedText,
    planFile,
    readJob,

    async exportBackup() {
      const backup = (await dispatch(createBackup(ignoreProgress)))!;
      await dispatch(deliverBackup(backup, 'share'));
      return getSharedText();
    },

    async shareJob(jobId: string) {
      await dispatch(shareJobFile(jobId));
      return getSharedText();
    },

    /** Resolves to the problem that stopped the restore, or null. */
    async restoreFile(text: string, choices: Partial<RestoreChoices> = {}) {
      const plan = await planFile(text);
      return dispatch(applyRestore(plan, { ...DEFAULT_CHOICES, ...choices }, ignoreProgress));
    },

    async changeJob(jobId: string, changes: Partial<Job>) {
      await readJob(jobId);
      dispatch(editJob(jobId, (draft) => Object.assign(draft, changes)));
    },

    async readJobs() {
      const jobs: Job[] = [];
      for (const jobId of selectJobIds(getState())) jobs.push(await readJob(jobId));
      return jobs;
    },

    async readTotal(jobId: string) {
      await readJob(jobId);
      return selectJobPrice(getState(), jobId)?.total;
    },

    async renderQuoteHtml(jobId: string, quoteId: string) {
      return (await dispatch(renderQuotePdf({ jobId, quoteId }))).html;
    },

    /** Resolves to every stored document by key, without the summary cache. */
    async readDocuments() {
      await dispatch(retrySaves());
      const entries = [...storage.disk].filter(([key]) => !key.startsWith('summary:'));
      return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text).data]));
    },
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;
