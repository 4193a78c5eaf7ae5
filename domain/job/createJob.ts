import { BLANK_JOB_DETAILS } from '@/data/defaults';
import type { Job } from '@/types/job';

import { createJobId } from './jobIds';

/** Returns a job with nothing entered. `randomId` is the unique part of its id. */
export function createJob(now: Date, randomId: string, rateCardId: string): Job {
  return {
    ...BLANK_JOB_DETAILS,
    id: createJobId(now, randomId),
    rateCardId,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    versionVector: {},
    rooms: [],
    ticks: {},
    quotes: [],
    dismissedFindingIds: [],
  };
}
