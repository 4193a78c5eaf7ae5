import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { serializeBundle, serializeFile } from '@/domain/backup/serializeFile';
import {
  backupHeaderSchema,
  FILE_FORMAT,
  type BackupFile,
  type BackupHeader,
  type JobBundle,
} from '@/types/backup';
import type { Job } from '@/types/job';
import { SCHEMA_VERSION } from '@/types/primitives';
import { printedSettingsSchema, type Settings } from '@/types/settings';

import { buildRateCard, buildSettings, TEST_NOW } from '.';
import { buildSignature } from './quoteDocuments';
import { buildIssuedQuote, buildJobOfVolume } from './quotes';

export function buildBundle(job: Job): JobBundle {
  return { job, snapshots: [], signatures: [] };
}

/** Returns a job of 20 m³ with revision 1 of quote 7, signed. */
export function buildSignedBundle(overrides: Partial<Job> = {}): JobBundle {
  const { job, snapshot } = buildIssuedQuote(buildJobOfVolume(20, overrides));
  return {
    job: { ...job, quotes: job.quotes.map((quote) => ({ ...quote, signedAt: TEST_NOW })) },
    snapshots: [snapshot],
    signatures: [buildSignature(job, snapshot.id)],
  };
}

/** Returns the stored data of a phone that holds `bundle`. */
export function toStoredData({ job, snapshots, signatures }: JobBundle) {
  return { jobs: [job], snapshots, signatures };
}

type HeaderOverrides = Partial<Omit<BackupHeader, 'settings'>> & { settings?: Partial<Settings> };

export function buildBackupFile(
  jobs: JobBundle[] = [],
  { settings, ...overrides }: HeaderOverrides = {},
): BackupFile {
  return {
    format: FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    kind: 'backup',
    exportedAt: TEST_NOW,
    settings: backupHeaderSchema.shape.settings.parse(buildSettings(settings)),
    rateCards: [buildRateCard()],
    boxSizes: DEFAULT_BOX_SIZES,
    logoBase64: null,
    ...overrides,
    jobs,
  };
}

export function buildJobFile(bundle: JobBundle, currency = 'EUR'): BackupFile {
  const { format, schemaVersion, exportedAt, rateCards, boxSizes } = buildBackupFile();
  const header = { format, schemaVersion, exportedAt, rateCards, boxSizes };
  const settings = printedSettingsSchema.parse(buildSettings({ currency }));
  return { ...header, kind: 'job', settings, jobs: [bundle] };
}

export function toFileText({ jobs, ...header }: BackupFile) {
  return serializeFile(header, jobs.map(serializeBundle)).join('');
}

export function buildPickedFile(text: string) {
  return { name: 'file.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
