import isEqual from 'fast-deep-equal';

import type { BackupFile } from '@/types/backup';
import type { RestoreSource } from '@/types/restore';
import { printedSettingsSchema, type Settings } from '@/types/settings';
import { indexById } from '@/utils/indexById';

interface SettingsMergeInput {
  phone: Settings;
  /** The settings of a fresh install on this phone. */
  defaults: Settings;
  file: BackupFile;
  source: RestoreSource;
  /** The currency then counts as chosen, and so does every setting when one job is imported. */
  hasOwnRates: boolean;
}

/** When one list equals `defaultList`, returns the other. Otherwise returns the union by id. */
function mergeList<Entry extends { id: string }>(
  phoneList: Entry[],
  fileList: Entry[],
  defaultList: Entry[],
  source: RestoreSource,
): Entry[] {
  if (isEqual(phoneList, defaultList)) return fileList;
  if (isEqual(fileList, defaultList)) return phoneList;

  const entries = indexById(phoneList);
  for (const entry of fileList) {
    if (source === 'file' || !entries.has(entry.id)) entries.set(entry.id, entry);
  }
  return [...entries.values()];
}

function areDetailsDefault({ phone, defaults, file, hasOwnRates }: SettingsMergeInput): boolean {
  return (
    isEqual(printedSettingsSchema.parse(phone), printedSettingsSchema.parse(defaults)) &&
    phone.logoFileName === null &&
    (!hasOwnRates || (file.kind === 'backup' && file.settings.currency === phone.currency))
  );
}

/** Leaves the quote counter, `hasDepthSensor` and `lastBackupAt` as they are on the phone. */
export function mergeSettings(input: SettingsMergeInput): Settings {
  const { phone, defaults, file, source } = input;
  const usesFileDetails = source === 'file' || areDetailsDefault(input);
  if (file.kind === 'job') return usesFileDetails ? { ...phone, ...file.settings } : phone;

  const { vehicles, savedCharges, customPieces, recentPieceIds, lastRoomSource } = file.settings;
  const fileLogoName = file.logoBase64 ? file.settings.logoFileName : null;
  const fileDetails = {
    ...printedSettingsSchema.parse(file.settings),
    logoFileName: fileLogoName ?? phone.logoFileName,
  };
  return {
    ...phone,
    ...(usesFileDetails ? fileDetails : {}),
    vehicles: mergeList(phone.vehicles, vehicles, defaults.vehicles, source),
    savedCharges: mergeList(phone.savedCharges, savedCharges, defaults.savedCharges, source),
    customPieces: mergeList(phone.customPieces, customPieces, defaults.customPieces, source),
    recentPieceIds: phone.recentPieceIds.length > 0 ? phone.recentPieceIds : recentPieceIds,
    lastRoomSource: phone.lastRoomSource ?? lastRoomSource,
  };
}
