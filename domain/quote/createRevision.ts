import type { QuoteSummary } from '@/types/job';
import type { QuoteContent, QuoteSnapshot } from '@/types/quote';
import { addCalendarDays, toCalendarDate } from '@/utils/dates';

interface RevisionInput extends Pick<QuoteSnapshot, 'id' | 'jobId' | 'number' | 'languageTag'> {
  content: QuoteContent;
  previousQuotes: readonly QuoteSummary[];
  now: Date;
}

/** Returns the snapshot of a job's next revision, and the summary that the job keeps of it. */
export function createRevision({ previousQuotes, now, ...fields }: RevisionInput): {
  snapshot: QuoteSnapshot;
  summary: QuoteSummary;
} {
  const { id, number, content } = fields;
  const revision = Math.max(0, ...previousQuotes.map((quote) => quote.revision)) + 1;
  const issuedOn = toCalendarDate(now);
  const validUntil = addCalendarDays(issuedOn, content.job.validityDays);

  return {
    snapshot: { ...fields, revision, issuedOn, validUntil },
    summary: {
      id,
      number,
      revision,
      quotedAt: now.toISOString(),
      validUntil,
      total: content.price.total,
      currency: content.settings.currency,
      signedAt: null,
    },
  };
}
