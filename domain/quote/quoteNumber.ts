import type { QuoteIdentity } from '@/types/job';

export function formatQuoteNumber(quoteNumber: number): string {
  return String(quoteNumber).padStart(4, '0');
}

/** Returns "Quote 0007", or "Quote 0007-r2" for a later revision. */
export function formatQuoteTitle({ number, revision }: QuoteIdentity): string {
  return `Quote ${formatQuoteNumber(number)}${revision > 1 ? `-r${revision}` : ''}`;
}

export function getQuoteFileName(quote: QuoteIdentity): string {
  return `${formatQuoteTitle(quote).replace(' ', '-')}.pdf`;
}
