import { copyRoom } from '@/domain/inventory/copyRoom';
import type { Job } from '@/types/job';

import { createJob } from './createJob';

/** Returns a draft with the details and inventory of `job`, and none of its quotes or ticks. */
export function copyJob(job: Job, now: Date, createId: () => string): Job {
  const { id, createdAt, updatedAt, versionVector, status, ticks, quotes, dismissedFindingIds } =
    createJob(now, createId(), job.rateCardId);
  const rooms = job.rooms.map((room) => copyRoom(room, createId));

  return {
    ...job,
    id,
    createdAt,
    updatedAt,
    versionVector,
    status,
    ticks,
    quotes,
    dismissedFindingIds,
    rooms,
  };
}
