import * as z from 'zod/mini';

import { entitlementSchema } from './billing';
import type { Job, JobSummary, QuoteReference } from './job';
import { rateCardSchema } from './price';
import type { QuoteSnapshot, Signature } from './quote';
import { boxSizesSchema } from './room';
import { settingsSchema } from './settings';

/** `newer`: written by a later release. `readFailed`: the storage rejected the read. */
export type UnreadableReason = 'invalid' | 'newer' | 'readFailed';

export type ReadResult<Value> =
  | { status: 'found'; value: Value }
  | { status: 'missing' }
  | { status: 'unreadable'; reason: UnreadableReason };

const tablesSchema = z.object({
  settings: settingsSchema,
  rateCards: z.array(rateCardSchema).check(z.minLength(1)),
  boxSizes: boxSizesSchema,
  entitlement: entitlementSchema,
  /** Kept apart from `settings`, so that losing or replacing the settings repeats no number. */
  lastQuoteNumber: z.int().check(z.gte(0)),
  /**
   * The highest revision above 1 of each quote number. After a restore, jobs can share a number.
   */
  lastRevisions: z.record(z.string(), z.int()),
});

/** The documents that exist once per installation. */
export type Tables = z.infer<typeof tablesSchema>;
export type TableName = keyof Tables;

export const TABLE_SCHEMAS: { [Name in TableName]: z.ZodMiniType<Tables[Name]> } =
  tablesSchema.shape;
export const TABLE_NAMES = z.keyof(tablesSchema).options;

/** Reads never reject, apart from `listJobIds`. A write resolves once the value is stored. */
export interface Repository {
  readTable<Name extends TableName>(name: Name): Promise<ReadResult<Tables[Name]>>;
  writeTable<Name extends TableName>(name: Name, value: Tables[Name]): Promise<void>;
  /** Copies the stored text of a table to a key that the app never reads or removes. */
  archiveTable(name: TableName, archiveId: string): Promise<void>;

  /** Newest first. */
  listJobIds(): Promise<string[]>;
  /** One result per id, in the order of `jobIds`. */
  readJobSummaries(jobIds: string[]): Promise<ReadResult<JobSummary>[]>;
  readJob(jobId: string): Promise<ReadResult<Job>>;
  /** The stored text, unvalidated, or null when it cannot be read. */
  readRawJob(jobId: string): Promise<string | null>;
  writeJob(job: Job): Promise<void>;
  /** Removes the job in one write, then its snapshots and signatures. */
  deleteJob(jobId: string): Promise<void>;

  readSnapshot(reference: QuoteReference): Promise<ReadResult<QuoteSnapshot>>;
  writeSnapshot(snapshot: QuoteSnapshot): Promise<void>;
  readSignature(reference: QuoteReference): Promise<ReadResult<Signature>>;
  writeSignature(signature: Signature): Promise<void>;

  /** Removes the snapshots, signatures and summaries whose job key is absent. */
  deleteOrphans(): Promise<void>;
}
