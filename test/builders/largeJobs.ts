import { measureJobBytes } from '@/domain/job/checkJobLimits';
import type { Job } from '@/types/job';
import { JOB_LIMITS, MAX_LENGTHS, RANGES } from '@/types/limits';

import { buildItem, buildJob, buildRoom } from '.';

const UUID_LENGTH = 36;

function buildId(prefix: string, index: number) {
  return `${prefix}-${index}-`.padEnd(UUID_LENGTH, '0');
}

/** Pads item notes until `job` has exactly the maximum size. */
function padToSizeLimit(job: Job) {
  const items = job.rooms.flatMap((room) => room.items);
  for (const item of items) item.note = '';
  let freeBytes = JOB_LIMITS.sizeBytes - measureJobBytes(job);
  for (const item of items) {
    const noteBytes = Math.min(freeBytes, MAX_LENGTHS.itemNote * 2);
    item.note = 'é'.repeat(Math.floor(noteBytes / 2)) + 'e'.repeat(noteBytes % 2);
    freeBytes -= noteBytes;
  }
}

/**
 * Returns a job at every limit at once. Its ticks are the largest possible: it has the most
 * checklist rows, and its remaining pieces are in the rows with the longest unit indexes.
 */
export function buildJobAtEveryLimit(): Job {
  const { roomCount, itemRowCount, pieceCount, extraChargeCount } = JOB_LIMITS;
  const boxCounts = { boxesSmall: 1, boxesMedium: 1, boxesLarge: 1 };
  let freePieceCount = pieceCount - itemRowCount - roomCount * 3;

  const items = Array.from({ length: itemRowCount }, (_, index) => {
    const extraQty = Math.min(freePieceCount, RANGES.qty.max - 1);
    freePieceCount -= extraQty;
    return buildItem({ id: buildId('item', index), qty: 1 + extraQty });
  });
  const rooms = Array.from({ length: roomCount }, (_, index) =>
    buildRoom({
      ...boxCounts,
      id: buildId('room', index),
      items: items.filter((_item, itemIndex) => itemIndex % roomCount === index),
    }),
  );
  const job = buildJob({
    customerName: 'n'.repeat(MAX_LENGTHS.name),
    originAddress: 'a'.repeat(MAX_LENGTHS.address),
    customerNotes: 'c'.repeat(MAX_LENGTHS.notes),
    extraCharges: Array.from({ length: extraChargeCount }, (_, index) => ({
      id: buildId('charge', index),
      label: 'Piano',
      qty: 1,
      unitPrice: 350,
    })),
    rooms,
  });
  padToSizeLimit(job);
  return job;
}
