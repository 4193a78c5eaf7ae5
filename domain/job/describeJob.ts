import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import type { JobSummary } from '@/types/job';

export function getJobTitle({ customerName }: Pick<JobSummary, 'customerName'>): string {
  return customerName.trim() || 'Unnamed job';
}

function getFirstAddressPart(address: string): string {
  return address.trim().split(/[\n,]/)[0] ?? '';
}

/** Returns a short form of both addresses, such as "14 Quay Road → 3 Orchard Way". */
export function describeRoute(job: Pick<JobSummary, 'originAddress' | 'destAddress'>): string {
  const origin = getFirstAddressPart(job.originAddress);
  const destination = getFirstAddressPart(job.destAddress);

  if (origin && destination) return `${origin} → ${destination}`;
  if (origin) return `From ${origin}`;
  return destination ? `To ${destination}` : 'No address yet';
}

/** Returns the text that a search on Jobs is matched against. */
export function getSearchText({
  customerName,
  originAddress,
  destAddress,
  latestQuote,
}: JobSummary): string {
  return `${customerName} ${originAddress} ${destAddress} ${latestQuote ? formatQuoteTitle(latestQuote) : ''}`;
}
