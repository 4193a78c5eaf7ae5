import type { Entitlement } from './billing';
import type { Job, JobSummary, QuoteReference } from './job';
import type { RateCard } from './price';
import type { QuoteSnapshot, Signature } from './quote';
import type { BoxSizes } from './room';
import type { Settings } from './settings';

/** `newer`: written by a later release. `readFailed`: the storage rejected the read. */
export type UnreadableReason = 'invalid' | 'newer' | 'readFailed';

export type ReadResult<Value> =
  | { status: 'found'; value: Value }
  | { status: 'missing' }
  | { status: 'unreadable'; reason: UnreadableReason };

/** The documents that exist once per installation. */
export interface Tables {
  settings: Settings;
  rateCards: RateCard[];
  boxSizes: BoxSizes;
  entitlement: Entitlement;
}

export type TableName = keyof Tables;

/** Reads never reject, apart from `listJobIds`. A write resolves once the value is stored. */
export interface Repository {
  readTable<Name extends TableName>(name: Name): Promise<ReadResult<Tables[Name]>>;
  writeTable<Name extends TableName>(name: Name, value: Tables[Name]): Promise<void>;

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
