import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { calculateJobVolume } from '@/domain/inventory/volume';
import { priceJob } from '@/domain/pricing/priceJob';
import { buildQuoteContent, buildQuotedRoom } from '@/domain/quote/buildQuoteContent';
import { createRevision } from '@/domain/quote/createRevision';
import measuredHouse from '@/test/fixtures/measured-house.json';
import { itemCategorySchema } from '@/types/item';
import type { Job } from '@/types/job';
import type { RateCard } from '@/types/price';
import type { Settings } from '@/types/settings';

import { buildItem, buildJob, buildRateCard, buildRoom, buildSettings, TEST_NOW } from '.';

/** A 1 × 1 pixel PNG. */
export const LOGO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const SIGNATURE_DRAWING = { width: 120, height: 40, path: 'M2 30L40 2L60 38L118 10' };

/** Returns a job with one room of `volumeM3` sofas of 1 m³. */
export function buildJobOfVolume(volumeM3: number, overrides: Partial<Job> = {}) {
  return buildJob({ rooms: [buildRoom({ items: [buildItem({ qty: volumeM3 })] })], ...overrides });
}

/** Returns `roomCount` rooms of `rowCount` rows each, named "Item 1" onwards across all rooms. */
export function buildNumberedRooms(roomCount: number, rowCount: number) {
  return Array.from({ length: roomCount }, (_, roomIndex) =>
    buildRoom({
      name: `Room ${roomIndex + 1}`,
      items: Array.from({ length: rowCount }, (_, rowIndex) =>
        buildItem({ name: `Item ${roomIndex * rowCount + rowIndex + 1}` }),
      ),
    }),
  );
}

export function buildMeasuredHouse() {
  const rooms = measuredHouse.rooms.map(({ items, ...room }) =>
    buildRoom({
      ...room,
      items: items.map((item) =>
        buildItem({ ...item, category: itemCategorySchema.parse(item.category) }),
      ),
    }),
  );
  return {
    job: buildJob({ ...measuredHouse.job, rooms }),
    rateCard: buildRateCard(measuredHouse.rateCard),
  };
}

/** Returns revision 1 of quote 7 for `job`, and the job as it is after issuing it. */
export function buildIssuedQuote(
  job: Job,
  settings: Settings = buildSettings(),
  rateCard: RateCard = buildRateCard(),
) {
  const volumeM3 = calculateJobVolume(job.rooms, DEFAULT_BOX_SIZES);
  const { snapshot, summary } = createRevision({
    id: `quote-${job.id}`,
    jobId: job.id,
    number: 7,
    revision: 1,
    languageTag: 'en-IE',
    now: new Date(TEST_NOW),
    content: buildQuoteContent({
      job,
      rooms: job.rooms.map(buildQuotedRoom),
      settings,
      boxSizes: DEFAULT_BOX_SIZES,
      taxPct: rateCard.taxPct,
      price: priceJob(job, volumeM3, rateCard, settings),
    }),
  });
  const quotedJob: Job = { ...job, status: 'quoted', quotes: [summary] };
  return { job: quotedJob, snapshot };
}
