import { getBackupFileName } from '@/domain/backup/fileNames';
import { addOmissions, NO_OMISSIONS } from '@/domain/backup/omissions';
import { serializeBundle, serializeFile } from '@/domain/backup/serializeFile';
import { selectJobIds } from '@/redux/selectors/jobs';
import { selectUnreadableTables } from '@/redux/selectors/storage';
import {
  selectBoxSizes,
  selectDefaultRateCard,
  selectNextQuoteNumber,
  selectRateCards,
  selectSettings,
} from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import type { AppThunk } from '@/redux/types';
import {
  backupHeaderSchema,
  FILE_FORMAT,
  type BackupHeader,
  type Omissions,
  type ProgressListener,
} from '@/types/backup';
import type { AppFile } from '@/types/files';
import { SCHEMA_VERSION } from '@/types/primitives';
import { RESTORED_TABLE_NAMES } from '@/types/restore';
import { mapInBatches } from '@/utils/mapInBatches';

import { deliverFile, type DeliveryMethod } from './deliverFile';
import { writeExportFile } from './exportFile';
import { readJobBundle } from './jobBundles';

export interface Backup {
  file: AppFile;
  exportedAt: string;
  omissions: Omissions;
}

function readHeader(now: Date): AppThunk<Promise<BackupHeader>> {
  return async (_dispatch, getState, { files }) => {
    const state = getState();
    const settings = { ...selectSettings(state), nextQuoteNumber: selectNextQuoteNumber(state) };
    const defaultCard = selectDefaultRateCard(state);
    const { logoFileName } = settings;
    const logo = logoFileName ? await files.readLogo(logoFileName).catch(() => null) : null;

    return {
      format: FILE_FORMAT,
      schemaVersion: SCHEMA_VERSION,
      kind: 'backup',
      exportedAt: now.toISOString(),
      // Parsing drops the settings that belong to this phone.
      settings: backupHeaderSchema.shape.settings.parse(settings),
      rateCards: selectRateCards(state).map((card) => ({
        ...card,
        isDefault: card === defaultCard,
      })),
      boxSizes: selectBoxSizes(state),
      // A corrupt logo would make the whole file invalid.
      logoBase64: backupHeaderSchema.shape.logoBase64.safeParse(logo).data ?? null,
    };
  };
}

/**
 * Writes a backup to the cache. It needs no storage write, and includes unsaved changes. Resolves
 * to null, with an error toast, when the file cannot be written.
 */
export function createBackup(onProgress: ProgressListener): AppThunk<Promise<Backup | null>> {
  return async (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const header = await dispatch(readHeader(now));
    const unreadableTables = selectUnreadableTables(getState());
    let omissions: Omissions = {
      ...NO_OMISSIONS,
      isLogoOmitted: header.settings.logoFileName !== null && header.logoBase64 === null,
      areTablesOmitted: RESTORED_TABLE_NAMES.some((name) => unreadableTables[name]),
    };

    const jobTexts: string[] = [];
    await mapInBatches(selectJobIds(getState()), onProgress, async (jobId) => {
      const result = await dispatch(readJobBundle(jobId));
      if (result.status === 'found') {
        jobTexts.push(serializeBundle(result.value));
        omissions = addOmissions(omissions, result.value);
      } else {
        omissions = { ...omissions, jobCount: omissions.jobCount + 1 };
      }
    });

    const chunks = serializeFile(header, jobTexts);
    const file = await dispatch(writeExportFile(getBackupFileName(now), chunks));
    return file && { file, exportedAt: header.exportedAt, omissions };
  };
}

/** Shares or saves `backup`, and records its date unless that fails or Save is cancelled. */
export function deliverBackup(backup: Backup, method: DeliveryMethod): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(deliverFile(backup.file, method))) {
      dispatch(updateSettings({ lastBackupAt: backup.exportedAt }));
    }
  };
}
