import type { QuoteReference } from '@/types/job';
import type { TableName } from '@/types/repository';

const JOB_KEY_PATTERN = /^job:([^:]+)$/;
const CHILD_KEY_PATTERN = /^(?:summary|quote|signature):([^:]+)/;

export function getJobKey(jobId: string): string {
  return `job:${jobId}`;
}

export function getSummaryKey(jobId: string): string {
  return `summary:${jobId}`;
}

export function getSnapshotKey({ jobId, quoteId }: QuoteReference): string {
  return `quote:${jobId}:${quoteId}`;
}

export function getSignatureKey({ jobId, quoteId }: QuoteReference): string {
  return `signature:${jobId}:${quoteId}`;
}

export function getArchiveKey(name: TableName, archiveId: string): string {
  return `archive:${name}:${archiveId}`;
}

/** Returns the ids of the job keys among `keys`. */
export function parseJobIds(keys: readonly string[]): string[] {
  return keys.flatMap((key) => JOB_KEY_PATTERN.exec(key)?.[1] ?? []);
}

/** Returns the job id of a summary, snapshot or signature key, and null for any other key. */
export function parseParentJobId(key: string): string | null {
  return CHILD_KEY_PATTERN.exec(key)?.[1] ?? null;
}
