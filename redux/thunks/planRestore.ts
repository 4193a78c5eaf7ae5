import { getCopyId } from '@/domain/backup/copyBundle';
import { getJobOutcome, type PhoneVersion } from '@/domain/backup/mergeJob';
import { parseFile, type ParseResult } from '@/domain/backup/parseFile';
import { RESTORE_PROBLEMS } from '@/domain/backup/problems';
import { selectJobLoadStatus } from '@/redux/selectors/jobs';
import type { AppThunk } from '@/redux/types';
import { MAX_FILE_BYTES, type BackupFile, type ProgressListener } from '@/types/backup';
import type { PickedFile } from '@/types/files';
import type { Job } from '@/types/job';
import type { PlannedJob, RestorePlan } from '@/types/restore';
import { mapInBatches } from '@/utils/mapInBatches';

import { readJobBundle } from './jobBundles';
import { retrySaves } from './saves';

async function readFile(file: PickedFile, onProgress: ProgressListener): Promise<ParseResult> {
  if (file.sizeBytes > MAX_FILE_BYTES) return { problem: RESTORE_PROBLEMS.tooLarge };
  onProgress({ doneCount: 0, totalCount: 0 });
  return parseFile(await file.readText(), onProgress);
}

/** Lets the user pick a file, and validates it. Resolves to null when the picker is cancelled. */
export function pickBackupFile(
  onProgress: ProgressListener,
): AppThunk<Promise<ParseResult | null>> {
  return async (_dispatch, _getState, { files }) => {
    try {
      const file = await files.pickFile();
      return file && (await readFile(file, onProgress));
    } catch {
      return { problem: RESTORE_PROBLEMS.readFailed };
    }
  };
}

export function readPhoneVersion(fileJob: Job): AppThunk<Promise<PhoneVersion>> {
  return async (dispatch, getState) => ({
    stored: await dispatch(readJobBundle(fileJob.id)),
    hasCopy: selectJobLoadStatus(getState(), getCopyId(fileJob)) !== 'missing',
  });
}

/** Compares each job of `file` with the phone's version. It restores nothing. */
export function planRestore(
  file: BackupFile,
  onProgress: ProgressListener,
): AppThunk<Promise<RestorePlan>> {
  return async (dispatch) => {
    // A job whose deletion is pending would still be read.
    await dispatch(retrySaves());
    const jobs = await mapInBatches(file.jobs, onProgress, async (bundle): Promise<PlannedJob> => {
      const phoneVersion = await dispatch(readPhoneVersion(bundle.job));
      const { stored } = phoneVersion;
      return {
        bundle,
        outcome: getJobOutcome(phoneVersion, bundle),
        phoneUpdatedAt: stored.status === 'found' ? stored.value.job.updatedAt : null,
      };
    });
    return { file, jobs };
  };
}
