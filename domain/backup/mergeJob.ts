import isEqual from 'fast-deep-equal';

import type { JobBundle, StoredBundle } from '@/types/backup';
import type { Job, QuoteSummary } from '@/types/job';
import type { ReadResult } from '@/types/repository';
import type { ConflictResolution, JobOutcome, RestoreChoices } from '@/types/restore';
import { indexById } from '@/utils/indexById';

import { copyBundle } from './copyBundle';
import { compareVectors, mergeVectors } from './versionVectors';

/** What the phone holds of a job in the file. */
export interface PhoneVersion {
  stored: ReadResult<StoredBundle>;
  /** True when an earlier restore has added the file's version as a copy. */
  hasCopy: boolean;
}

/** Returns the union by id, oldest first. The phone's signature of a revision is never replaced. */
function mergeQuotes(phoneQuotes: QuoteSummary[], fileQuotes: QuoteSummary[]): QuoteSummary[] {
  const quotes = indexById(phoneQuotes);
  for (const quote of fileQuotes) {
    const phoneQuote = quotes.get(quote.id) ?? quote;
    quotes.set(quote.id, { ...phoneQuote, signedAt: phoneQuote.signedAt ?? quote.signedAt });
  }
  return [...quotes.values()].sort(
    (first, second) =>
      first.revision - second.revision || Date.parse(first.quotedAt) - Date.parse(second.quotedAt),
  );
}

/** Returns `keptJob` with the revisions of both versions, and the children that the phone lacks. */
function mergeChildren(keptJob: Job, phone: JobBundle, file: JobBundle): JobBundle {
  const quotes = mergeQuotes(phone.job.quotes, file.job.quotes);
  const isNewlyQuoted =
    keptJob.status === 'draft' && keptJob.quotes.length === 0 && quotes.length > 0;
  const phoneSnapshotIds = new Set(phone.snapshots.map(({ id }) => id));
  const phoneSignedIds = new Set(phone.signatures.map(({ quoteId }) => quoteId));
  return {
    job: { ...keptJob, quotes, status: isNewlyQuoted ? 'quoted' : keptJob.status },
    snapshots: file.snapshots.filter(({ id }) => !phoneSnapshotIds.has(id)),
    signatures: file.signatures.filter(({ quoteId }) => !phoneSignedIds.has(quoteId)),
  };
}

export function getResolution({ conflicts }: RestoreChoices, jobId: string): ConflictResolution {
  return conflicts[jobId] ?? 'both';
}

export function getJobOutcome({ stored, hasCopy }: PhoneVersion, file: JobBundle): JobOutcome {
  if (stored.status === 'missing') return 'add';
  const copyOutcome = hasCopy ? 'leave' : 'copy';
  if (stored.status === 'unreadable') return copyOutcome;

  const phone = stored.value;
  const { job, snapshots, signatures } = mergeChildren(phone.job, phone, file);
  const writtenQuoteIds = [
    ...snapshots.map(({ id }) => id),
    ...signatures.map(({ quoteId }) => quoteId),
  ];
  if (writtenQuoteIds.some((id) => phone.unreadableQuoteIds.includes(id))) return copyOutcome;

  const order = compareVectors(file.job.versionVector, phone.job.versionVector);
  if (order === 'newer') return 'replace';
  if (order === 'concurrent') return 'conflict';
  return writtenQuoteIds.length > 0 || !isEqual(job.quotes, phone.job.quotes) ? 'extend' : 'leave';
}

/**
 * Returns the documents to write, in order. A copy comes first: once the merged vector is stored,
 * a repeated restore no longer sees the conflict.
 */
export function mergeJob(
  phoneVersion: PhoneVersion,
  file: JobBundle,
  resolution: ConflictResolution,
  launchId: string,
): JobBundle[] {
  const { stored, hasCopy } = phoneVersion;
  const outcome = getJobOutcome(phoneVersion, file);
  if (outcome === 'leave') return [];
  if (outcome === 'copy') return [copyBundle(file)];
  if (stored.status !== 'found') return [file];

  const phone = stored.value;
  if (outcome === 'replace') return [mergeChildren(file.job, phone, file)];
  if (outcome === 'extend') return [mergeChildren(phone.job, phone, file)];

  const keptJob = resolution === 'file' ? file.job : phone.job;
  const versionVector = mergeVectors(phone.job.versionVector, file.job.versionVector, launchId);
  const merged = mergeChildren({ ...keptJob, versionVector }, phone, file);
  return resolution === 'both' && !hasCopy ? [copyBundle(file), merged] : [merged];
}
