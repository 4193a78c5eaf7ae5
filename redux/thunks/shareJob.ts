import { getJobFileName } from '@/domain/backup/fileNames';
import { addOmissions, describeOmissions, NO_OMISSIONS } from '@/domain/backup/omissions';
import { serializeBundle, serializeFile } from '@/domain/backup/serializeFile';
import { selectBoxSizes, selectRateCard, selectSettings } from '@/redux/selectors/tables';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk, RootState } from '@/redux/types';
import { FILE_FORMAT, type FileHeader } from '@/types/backup';
import type { Job } from '@/types/job';
import { SCHEMA_VERSION } from '@/types/primitives';
import { printedSettingsSchema } from '@/types/settings';

import { deliverFile } from './deliverFile';
import { writeExportFile } from './exportFile';
import { readJobBundle } from './jobBundles';

function buildJobHeader(state: RootState, job: Job, now: Date): FileHeader {
  return {
    format: FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    kind: 'job',
    exportedAt: now.toISOString(),
    settings: printedSettingsSchema.parse(selectSettings(state)),
    rateCards: [{ ...selectRateCard(state, job.rateCardId), isDefault: true }],
    boxSizes: selectBoxSizes(state),
  };
}

function shareText(fileName: string, chunks: string[]): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const file = await dispatch(writeExportFile(fileName, chunks));
    return file !== null && dispatch(deliverFile(file, 'share'));
  };
}

/** Shares one job with its quotes, and all that they are made from. Failures show a toast. */
export function shareJobFile(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const result = await dispatch(readJobBundle(jobId));
    if (result.status !== 'found') {
      dispatch(showErrorToast('This job could not be read.'));
      return;
    }

    const { job } = result.value;
    const header = buildJobHeader(getState(), job, clock.getNow());
    const chunks = serializeFile(header, [serializeBundle(result.value)]);
    const isDelivered = await dispatch(shareText(getJobFileName(job.customerName), chunks));

    const omitted = describeOmissions(addOmissions(NO_OMISSIONS, result.value));
    if (isDelivered && omitted) {
      dispatch(showErrorToast(`The file leaves out ${omitted} that could not be read.`));
    }
  };
}

/** Shares the stored text of a job as it is, for support. Failures show a toast. */
export function shareUnreadableJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    const text = await repository.readRawJob(jobId);
    if (text === null)
      dispatch(showErrorToast('The device could not read this job from its storage.'));
    else await dispatch(shareText(getJobFileName(`unreadable ${jobId}`), [text]));
  };
}
