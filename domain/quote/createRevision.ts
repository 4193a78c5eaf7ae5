import type { QuoteSummary } from '@/types/job';
import type { QuoteSnapshot } from '@/types/quote';
import { addCalendarDays, toCalendarDate } from '@/utils/dates';

interface RevisionInput extends Omit<QuoteSnapshot, 'issuedOn' | 'validUntil'> {
  now: Date;
}

/** Returns the snapshot of a job's next revision, and the summary that the job keeps of it. */
export function createRevision({ now, ...fields }: RevisionInput): {
  snapshot: QuoteSnapshot;
  summary: QuoteSummary;
} {
  const { id, number, revision, content } = fields;
  const issuedOn = toCalendarDate(now);
  const validUntil = addCalendarDays(issuedOn, content.job.validityDays);

  return {
    snapshot: { ...fields, issuedOn, validUntil },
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
