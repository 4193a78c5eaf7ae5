import type { QuoteSummary } from '@/types/job';
import { toCalendarDate } from '@/utils/dates';

/** A quote is valid through the whole of its `validUntil` date, in the device's time zone. */
export function isQuoteExpired(quote: Pick<QuoteSummary, 'validUntil'>, now: Date): boolean {
  return toCalendarDate(now) > quote.validUntil;
}
