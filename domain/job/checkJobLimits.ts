import { countBoxes } from '@/domain/inventory/boxes';
import type { Job } from '@/types/job';
import { JOB_LIMITS } from '@/types/limits';
import type { Room } from '@/types/room';
import { countUtf8Bytes } from '@/utils/countUtf8Bytes';

interface JobLimit {
  max: number;
  getValue(job: Job): number;
  message: string;
}

function sumOverRooms(job: Job, getValue: (room: Room) => number): number {
  return job.rooms.reduce((sum, room) => sum + getValue(room), 0);
}

/** Switched-off items count, so that switching one on is never refused. */
function countListedPieces(room: Room): number {
  return room.items.reduce((sum, item) => sum + item.qty, countBoxes(room));
}

/** Returns the UTF-8 size of `job` without the fields that ticking, quoting and signing change. */
export function measureJobBytes(job: Job): number {
  const measuredFields = { ...job, ticks: {}, quotes: [], versionVector: {}, status: '' };
  return countUtf8Bytes(JSON.stringify(measuredFields));
}

function createCountLimit(
  max: number,
  pluralNoun: string,
  getValue: JobLimit['getValue'],
): JobLimit {
  const message = `A job can have up to ${max.toLocaleString('en-GB')} ${pluralNoun}.`;
  return { max, getValue, message };
}

const LIMITS: JobLimit[] = [
  createCountLimit(JOB_LIMITS.roomCount, 'rooms', (job) => job.rooms.length),
  createCountLimit(JOB_LIMITS.itemRowCount, 'item rows', (job) =>
    sumOverRooms(job, (room) => room.items.length),
  ),
  createCountLimit(JOB_LIMITS.pieceCount, 'pieces', (job) => sumOverRooms(job, countListedPieces)),
  createCountLimit(JOB_LIMITS.extraChargeCount, 'extra charges', (job) => job.extraCharges.length),
  {
    max: JOB_LIMITS.sizeBytes,
    getValue: measureJobBytes,
    message: `A job can hold up to ${JOB_LIMITS.sizeBytes / 1000} KB. Shorten its notes or split it into two jobs.`,
  },
];

/**
 * Returns the user's message for the first limit that `job` exceeds, or null. A limit that
 * `previousJob` already exceeded by as much is ignored, so an oversized job can be reduced.
 */
export function checkJobLimits(job: Job, previousJob?: Job): string | null {
  const exceededLimit = LIMITS.find(({ max, getValue }) => {
    const value = getValue(job);
    return value > max && (!previousJob || value > getValue(previousJob));
  });
  return exceededLimit?.message ?? null;
}
