import isEqual from 'fast-deep-equal';

import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import type { BackupFile } from '@/types/backup';
import { MAX_QUOTE_NUMBER, SETTINGS_LIMITS } from '@/types/limits';
import type { Tables } from '@/types/repository';
import type {
  PlannedJob,
  RestoreChoices,
  RestoredTableName,
  RestorePlan,
  RestoreProblem,
  TableOutcome,
} from '@/types/restore';
import type { Settings } from '@/types/settings';

import { getResolution } from './mergeJob';
import { areRatesDefault, mergeRateCards, type RateCardMerge } from './mergeRateCards';
import { mergeSettings } from './mergeSettings';

export interface PhoneTables extends Pick<Tables, RestoredTableName> {
  /** The settings of a fresh install on this phone. */
  defaultSettings: Settings;
}

export type TableMerge = Pick<Tables, RestoredTableName> & RateCardMerge;

export const DEFAULT_CHOICES: RestoreChoices = {
  settings: 'phone',
  rateCards: 'phone',
  boxSizes: 'phone',
  conflicts: {},
};

function usesFileVersion({ bundle, outcome }: PlannedJob, choices: RestoreChoices): boolean {
  if (outcome === 'conflict') return getResolution(choices, bundle.job.id) !== 'phone';
  return outcome !== 'leave' && outcome !== 'extend';
}

export function mergeTables(
  phone: PhoneTables,
  { file, jobs }: RestorePlan,
  choices: RestoreChoices,
): TableMerge {
  const restoredJobs = jobs
    .filter((plannedJob) => usesFileVersion(plannedJob, choices))
    .map(({ bundle }) => bundle.job);
  const hasOwnRates = !areRatesDefault(phone.rateCards);
  // Importing one job must not reprice the jobs of an owner who has kept the default volumes.
  const areBoxSizesDefault =
    isEqual(phone.boxSizes, DEFAULT_BOX_SIZES) && !(hasOwnRates && file.kind === 'job');
  const usesFileBoxes = choices.boxSizes === 'file' || areBoxSizesDefault;

  return {
    ...mergeRateCards(phone.rateCards, file, restoredJobs, choices.rateCards),
    boxSizes: usesFileBoxes ? file.boxSizes : phone.boxSizes,
    settings: mergeSettings({
      phone: phone.settings,
      defaults: phone.defaultSettings,
      file,
      source: choices.settings,
      hasOwnRates,
    }),
  };
}

function getTableOutcome(
  phone: PhoneTables,
  plan: RestorePlan,
  name: RestoredTableName,
): TableOutcome {
  const keptTable = mergeTables(phone, plan, DEFAULT_CHOICES)[name];
  const fileTable = mergeTables(phone, plan, { ...DEFAULT_CHOICES, [name]: 'file' })[name];
  if (!isEqual(keptTable, fileTable)) return 'choice';
  return isEqual(keptTable, phone[name]) ? 'leave' : 'restore';
}

export function getTableOutcomes(
  phone: PhoneTables,
  plan: RestorePlan,
): Record<RestoredTableName, TableOutcome> {
  return {
    settings: getTableOutcome(phone, plan, 'settings'),
    rateCards: getTableOutcome(phone, plan, 'rateCards'),
    boxSizes: getTableOutcome(phone, plan, 'boxSizes'),
  };
}

/** Returns the problem of the first merged list that is past its limit, or null. */
export function checkTableLimits({ settings, rateCards }: TableMerge): RestoreProblem | null {
  const exceededLimit = [
    { entries: rateCards, max: SETTINGS_LIMITS.rateCardCount, noun: 'rate cards' },
    { entries: settings.vehicles, max: SETTINGS_LIMITS.vehicleCount, noun: 'vehicles' },
    {
      entries: settings.savedCharges,
      max: SETTINGS_LIMITS.savedChargeCount,
      noun: 'saved charges',
    },
    { entries: settings.customPieces, max: SETTINGS_LIMITS.customPieceCount, noun: 'own pieces' },
  ].find(({ entries, max }) => entries.length > max);
  if (!exceededLimit) return null;

  const { entries, max, noun } = exceededLimit;
  return {
    title: `Too many ${noun}`,
    message: `You can have up to ${max} ${noun}, and this file would make ${entries.length}. Delete some, then try again.`,
  };
}

/** Returns the highest number that the file's phone may have issued, also for a deleted job. */
export function getLastQuoteNumber(file: BackupFile): number {
  let lastNumber = file.kind === 'backup' ? file.settings.nextQuoteNumber - 1 : 0;
  for (const { job } of file.jobs) {
    for (const quote of job.quotes) lastNumber = Math.max(lastNumber, quote.number);
  }
  return Math.min(lastNumber, MAX_QUOTE_NUMBER);
}

export function mergeLastRevisions(
  phoneRevisions: Tables['lastRevisions'],
  file: BackupFile,
): Tables['lastRevisions'] {
  const lastRevisions = { ...phoneRevisions };
  for (const { number, revision } of file.jobs.flatMap(({ job }) => job.quotes)) {
    if (revision > (lastRevisions[number] ?? 1)) lastRevisions[number] = revision;
  }
  return lastRevisions;
}
