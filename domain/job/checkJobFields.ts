import type * as z from 'zod/mini';

import { jobSchema, type Job } from '@/types/job';
import { indexById } from '@/utils/indexById';

/** Returns `job` without the items, floor plans and ticks that are identical in `previousJob`. */
function omitUnchangedParts(job: Job, previousJob: Job): Job {
  const previousRooms = indexById(previousJob.rooms);
  const rooms = job.rooms.flatMap((room) => {
    const previousRoom = previousRooms.get(room.id);
    if (room === previousRoom) return [];
    const previousItems = new Set(previousRoom?.items);
    return {
      ...room,
      items: room.items.filter((item) => !previousItems.has(item)),
      floorPlan: previousRoom && room.floorPlan === previousRoom.floorPlan ? null : room.floorPlan,
    };
  });
  const changedTicks = Object.entries(job.ticks).filter(
    ([rowId, ticks]) => ticks !== previousJob.ticks[rowId],
  );
  return { ...job, rooms, ticks: Object.fromEntries(changedTicks) };
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big') {
    const maximum = issue.maximum.toLocaleString('en-GB');
    return issue.origin === 'string'
      ? `That text can have up to ${maximum} characters.`
      : `That number can be at most ${maximum}.`;
  }
  if (issue.code === 'too_small') return `That number must be at least ${issue.minimum}.`;
  return 'That value is not valid.';
}

/**
 * Returns the user's message for the first value of `job` that a read would reject, or null.
 * `previousJob` must be valid: the parts that it shares with `job` are not validated again.
 */
export function checkJobFields(job: Job, previousJob?: Job): string | null {
  const changes = previousJob ? omitUnchangedParts(job, previousJob) : job;
  const issue = jobSchema.safeParse(changes).error?.issues[0];
  return issue ? describeIssue(issue) : null;
}
