import { DEFAULT_BOX_SIZES, DEFAULT_SETTINGS } from '@/data/defaults';
import type { Job } from '@/types/job';
import { quoteSnapshotSchema, type QuoteSnapshot, type Signature } from '@/types/quote';

import { TEST_NOW } from '.';

/** Returns a valid first revision of `job`, with a price of zero. */
export function buildSnapshot(job: Job, quoteId = 'quote-1'): QuoteSnapshot {
  return quoteSnapshotSchema.parse({
    id: quoteId,
    jobId: job.id,
    number: 1,
    revision: 1,
    issuedOn: '2027-01-11',
    validUntil: '2027-02-10',
    languageTag: 'en-IE',
    content: {
      job,
      rooms: job.rooms,
      settings: DEFAULT_SETTINGS,
      boxSizes: DEFAULT_BOX_SIZES,
      taxPct: 0,
      price: { lines: [], subtotal: 0, tax: 0, total: 0 },
    },
  });
}

export function buildSignature(job: Job, quoteId = 'quote-1'): Signature {
  return {
    jobId: job.id,
    quoteId,
    signedAt: TEST_NOW,
    signedOn: '2027-01-11',
    width: 300,
    height: 100,
    path: 'M10 10 L90 40',
  };
}
