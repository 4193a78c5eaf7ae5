import { checkJobLimits } from '@/domain/job/checkJobLimits';
import type { FileHeader, JobBundle } from '@/types/backup';
import { MAX_DOCUMENT_BYTES } from '@/types/limits';
import { countUtf8Bytes } from '@/utils/countUtf8Bytes';

/** Bytes reserved for the version envelope of a stored document. */
const ENVELOPE_BYTES = 100;

export function hasDuplicateIds(entries: readonly { id: string | number }[]): boolean {
  return new Set(entries.map(({ id }) => id)).size < entries.length;
}

function isTooLarge(document: unknown): boolean {
  return countUtf8Bytes(JSON.stringify(document)) + ENVELOPE_BYTES > MAX_DOCUMENT_BYTES;
}

function isLanguageTag(languageTag: string): boolean {
  try {
    Intl.getCanonicalLocales(languageTag);
    return true;
  } catch {
    return false;
  }
}

function hasDuplicateEntries({ job, snapshots, signatures }: JobBundle): boolean {
  return [
    job.rooms,
    job.rooms.flatMap((room) => room.items),
    job.extraCharges,
    job.quotes,
    snapshots,
    signatures.map(({ quoteId }) => ({ id: quoteId })),
    ...Object.values(job.ticks).map((ticks) => ticks.map(([unitIndex]) => ({ id: unitIndex }))),
  ].some(hasDuplicateIds);
}

function hasForeignSnapshot({ job, snapshots }: JobBundle): boolean {
  return snapshots.some(({ id, jobId, number, revision }) => {
    const quote = job.quotes.find((candidate) => candidate.id === id);
    return jobId !== job.id || quote?.number !== number || quote.revision !== revision;
  });
}

function hasForeignSignature({ job, signatures }: JobBundle): boolean {
  return signatures.some(
    ({ jobId, quoteId }) =>
      jobId !== job.id || !job.quotes.some((quote) => quote.id === quoteId && quote.signedAt),
  );
}

/**
 * Returns a defect that the schema cannot detect, as the end of a sentence about the job, or null.
 */
export function findJobDefect(bundle: JobBundle): string | null {
  const { job, snapshots, signatures } = bundle;
  // A restore can lengthen these three fields, and the next backup of that job must still open.
  const limitMessage = checkJobLimits({ ...job, id: '', customerName: '', rateCardId: '' });
  if (limitMessage) return `is past a limit. ${limitMessage}`;
  if ([job, ...snapshots, ...signatures].some(isTooLarge)) {
    return `has a part larger than ${MAX_DOCUMENT_BYTES / 1_000_000} MB.`;
  }
  if (hasDuplicateEntries(bundle)) return 'lists the same entry twice.';
  if (hasForeignSnapshot(bundle)) return 'has a quote that does not belong to it.';
  if (hasForeignSignature(bundle)) return 'has a signature that does not belong to it.';
  if (!snapshots.every(({ languageTag }) => isLanguageTag(languageTag))) {
    return 'has a quote in an unknown language.';
  }
  return null;
}

/** Returns a sentence about a defect that the schema cannot detect, or null. */
export function findHeaderDefect(header: FileHeader): string | null {
  if (header.rateCards.filter((card) => card.isDefault).length !== 1) {
    return 'It must have exactly one default rate card.';
  }
  if (hasDuplicateIds(header.rateCards)) return 'It lists a rate card twice.';
  if (header.kind === 'job') return null;

  const { vehicles, savedCharges, customPieces } = header.settings;
  if ([vehicles, savedCharges, customPieces].some(hasDuplicateIds)) {
    return 'Its settings list the same entry twice.';
  }
  return isTooLarge(header.settings) ? 'Its settings are too large.' : null;
}
