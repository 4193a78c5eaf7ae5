import { getJobOutcome, getResolution, mergeJob } from '@/domain/backup/mergeJob';
import {
  checkTableLimits,
  getLastQuoteNumber,
  mergeLastRevisions,
  mergeTables,
  type TableMerge,
} from '@/domain/backup/mergeTables';
import { RESTORE_PROBLEMS } from '@/domain/backup/problems';
import { selectJobCount } from '@/redux/selectors/jobs';
import { selectIsImportBlocked, selectPhoneTables } from '@/redux/selectors/restore';
import { selectAreTablesReadable } from '@/redux/selectors/storage';
import { setJob } from '@/redux/slices/jobs';
import { setTables } from '@/redux/slices/tables';
import type { AppThunk } from '@/redux/types';
import type { BackupFile, JobBundle, ProgressListener } from '@/types/backup';
import type { Job } from '@/types/job';
import type { Repository, Tables } from '@/types/repository';
import type { RestoreChoices, RestorePlan, RestoreProblem } from '@/types/restore';
import { mapInBatches } from '@/utils/mapInBatches';

import { reloadJobs } from './jobList';
import { readPhoneVersion } from './planRestore';
import { retrySaves } from './saves';

function storeTables(tables: Partial<Tables>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(setTables(tables));
    if (!(await dispatch(retrySaves()))) {
      throw new Error(`Write of tables ${Object.keys(tables).join(', ')} failed`);
    }
  };
}

function restoreTables(file: BackupFile, merge: TableMerge): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const phone = getState().tables;
    const { logoFileName } = merge.settings;
    const isFileLogo = file.kind === 'backup' && logoFileName === file.settings.logoFileName;
    if (isFileLogo && logoFileName && file.logoBase64) {
      await files.writeLogo(logoFileName, file.logoBase64);
    }

    const lastQuoteNumber = Math.max(phone.lastQuoteNumber, getLastQuoteNumber(file));
    const isFullRestore = file.kind === 'backup' && selectJobCount(getState()) === 0;
    const settings = {
      ...merge.settings,
      nextQuoteNumber: Math.max(phone.settings.nextQuoteNumber, lastQuoteNumber + 1),
      lastBackupAt: phone.settings.lastBackupAt ?? (isFullRestore ? file.exportedAt : null),
    };
    const lastRevisions = mergeLastRevisions(phone.lastRevisions, file);
    // Rates come second: stored alone, they would make the phone's settings count as chosen.
    await dispatch(
      storeTables({ settings, boxSizes: merge.boxSizes, lastQuoteNumber, lastRevisions }),
    );
    await dispatch(storeTables({ rateCards: merge.rateCards }));

    const previousLogoName = phone.settings.logoFileName;
    if (previousLogoName && previousLogoName !== logoFileName) {
      // An unreferenced logo file is never read.
      await files.deleteLogo(previousLogoName).catch(() => undefined);
    }
  };
}

async function writeChildren(repository: Repository, bundle: JobBundle): Promise<void> {
  for (const snapshot of bundle.snapshots) await repository.writeSnapshot(snapshot);
  for (const signature of bundle.signatures) await repository.writeSignature(signature);
}

function restoreJobs(
  plan: RestorePlan,
  choices: RestoreChoices,
  { getRateCardId }: TableMerge,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, launchId }) => {
    const changedJobs = plan.jobs.filter(({ outcome }) => outcome !== 'leave');
    const writtenJobIds: string[] = [];
    let unsavedJob: Job | undefined;
    try {
      await mapInBatches(changedJobs, onProgress, async ({ bundle, outcome }) => {
        const job = { ...bundle.job, rateCardId: getRateCardId(bundle.job) };
        const phoneVersion = await dispatch(readPhoneVersion(job));
        if (getJobOutcome(phoneVersion, bundle) !== outcome) {
          throw new Error(`Job ${job.id} no longer has the planned outcome ${outcome}`);
        }
        const resolution = getResolution(choices, job.id);
        for (const merged of mergeJob(phoneVersion, { ...bundle, job }, resolution, launchId)) {
          // Recorded first: a rejected write may still have been stored.
          writtenJobIds.push(merged.job.id);
          // The job comes last, so it never references a child that is not stored.
          await writeChildren(repository, merged);
          unsavedJob = merged.job;
          await repository.writeJob(merged.job);
          unsavedJob = undefined;
        }
      });
    } finally {
      await dispatch(reloadJobs(writtenJobIds));
      // Queued for a retry: iOS reads a rejected write back from its cache, so a second restore in
      // this launch would skip the job.
      if (unsavedJob) dispatch(setJob(unsavedJob));
    }
  };
}

/**
 * Stores the counter and the tables, then each job. Resolves to null on success. After a problem or
 * a crash, planning and applying the same file restores the rest.
 */
export function applyRestore(
  plan: RestorePlan,
  choices: RestoreChoices,
  onProgress: ProgressListener,
): AppThunk<Promise<RestoreProblem | null>> {
  return async (dispatch, getState, { clock, locale }) => {
    // A pending write would replace a restored job.
    if (!(await dispatch(retrySaves()))) return RESTORE_PROBLEMS.unsavedChanges;

    const state = getState();
    if (!selectAreTablesReadable(state)) return RESTORE_PROBLEMS.unreadableTables;
    if (selectIsImportBlocked(state, plan, clock.getNow())) return RESTORE_PROBLEMS.jobLimit;
    const merge = mergeTables(selectPhoneTables(state, locale), plan, choices);
    const limitProblem = checkTableLimits(merge);
    if (limitProblem) return limitProblem;

    try {
      await dispatch(restoreTables(plan.file, merge));
      await dispatch(restoreJobs(plan, choices, merge, onProgress));
      return null;
    } catch {
      return RESTORE_PROBLEMS.interrupted;
    }
  };
}
