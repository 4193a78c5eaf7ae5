import type { Job } from '@/types/job';
import type { QuoteSnapshot, Signature } from '@/types/quote';

import { TEST_NOW } from '.';
import { buildIssuedQuote, SIGNATURE_DRAWING } from './quotes';

const QUOTE_ID = 'quote-1';

/** Returns revision 1 of a quote for `job`, with the id `quote-1`. */
export function buildSnapshot(job: Job): QuoteSnapshot {
  return { ...buildIssuedQuote(job).snapshot, id: QUOTE_ID };
}

export function buildSignature(job: Job, quoteId = QUOTE_ID): Signature {
  const dates = { signedAt: TEST_NOW, signedOn: '2027-01-11' };
  return { ...SIGNATURE_DRAWING, ...dates, jobId: job.id, quoteId };
}
