import * as z from 'zod/mini';

import { jobSchema } from './job';
import { rateCardSchema } from './price';
import { SCHEMA_VERSION, timestampSchema } from './primitives';
import { quoteSnapshotSchema, signatureSchema } from './quote';
import { boxSizesSchema } from './room';
import { printedSettingsSchema, settingsSchema } from './settings';

export const FILE_FORMAT = 'roomtally';

/** Hermes cannot create a string of more than 2²⁸ characters. */
export const MAX_FILE_BYTES = 250_000_000;

/** Twice the base64 length of an uncompressed 512 × 512 PNG. */
const MAX_LOGO_LENGTH = 3_000_000;

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo';

/** A job with its children. A snapshot or signature that was unreadable at export is absent. */
export const jobBundleSchema = z.object({
  job: jobSchema,
  snapshots: z.array(quoteSnapshotSchema),
  signatures: z.array(signatureSchema),
});
export type JobBundle = z.infer<typeof jobBundleSchema>;

const commonHeaderSchema = z.object({
  format: z.literal(FILE_FORMAT),
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  rateCards: z.array(rateCardSchema),
  boxSizes: boxSizesSchema,
});

export const backupHeaderSchema = z.extend(commonHeaderSchema, {
  kind: z.literal('backup'),
  settings: z.omit(settingsSchema, { hasDepthSensor: true, lastBackupAt: true }),
  logoBase64: z.nullable(
    z.base64().check(z.startsWith(PNG_SIGNATURE_BASE64), z.maxLength(MAX_LOGO_LENGTH)),
  ),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

const jobHeaderSchema = z.extend(commonHeaderSchema, {
  kind: z.literal('job'),
  /**
   * Without these settings, the job's quote would count as changed on the phone that imports it.
   */
  settings: printedSettingsSchema,
});

/** Every field of an exported file but `jobs`. */
export const fileHeaderSchema = z.discriminatedUnion('kind', [backupHeaderSchema, jobHeaderSchema]);
export type FileHeader = z.infer<typeof fileHeaderSchema>;

/** A job as the phone holds it. */
export interface StoredBundle extends JobBundle {
  /** Revisions whose snapshot or signature is stored but cannot be read. */
  unreadableQuoteIds: string[];
}

/** A full backup, or one shared job. */
export type BackupFile = FileHeader & { jobs: JobBundle[] };

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** What an export left out because it could not be read. */
export interface Omissions {
  jobCount: number;
  snapshotCount: number;
  signatureCount: number;
  isLogoOmitted: boolean;
  areTablesOmitted: boolean;
}
