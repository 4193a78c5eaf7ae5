import { countBoxes } from '@/domain/inventory/boxes';
import type { Job } from '@/types/job';
import type { RateCard } from '@/types/price';
import type { Room, RoomType } from '@/types/room';
import type { Settings } from '@/types/settings';

import { findMissingCharges, type MissingCharge } from './findMissingCharges';

type RoomFindingKind = 'noItems' | 'noBoxes' | 'uncheckedItems' | 'partialScan';
type JobFindingKind = 'noOuterRooms' | 'noDistance' | 'exampleRates' | 'noCompanyName';

/** A probable omission in a job that is about to be quoted. `id` is what a dismissal stores. */
export type Finding =
  | { id: string; kind: RoomFindingKind; room: Room }
  | ({ id: string; kind: 'missingCharge' } & MissingCharge)
  | { id: string; kind: JobFindingKind };

const OUTER_ROOM_TYPES: RoomType[] = ['loft', 'garage', 'garden'];

function reviewRoom(room: Room): Finding[] {
  const checks: [RoomFindingKind, boolean][] = [
    ['noItems', room.items.length === 0],
    ['noBoxes', countBoxes(room) === 0],
    ['uncheckedItems', room.items.some((item) => item.needsCheck)],
    ['partialScan', room.isPartialScan],
  ];
  return checks
    .filter(([, applies]) => applies)
    .map(([kind]) => ({ id: `${kind}-${room.id}`, kind, room }));
}

/**
 * Returns the findings that the user has not dismissed. A job with no rooms, or a finished one, has
 * none.
 */
export function reviewJob(job: Job, rateCard: RateCard, settings: Settings): Finding[] {
  if (job.rooms.length === 0 || job.status === 'done') return [];

  const checks: [JobFindingKind, boolean][] = [
    ['noOuterRooms', !job.rooms.some((room) => OUTER_ROOM_TYPES.includes(room.type))],
    ['noDistance', job.distanceKm === 0],
    ['exampleRates', rateCard.isExample],
    ['noCompanyName', settings.companyName.trim() === ''],
  ];
  const jobFindings = checks.filter(([, applies]) => applies).map(([kind]) => ({ id: kind, kind }));
  const chargeFindings = findMissingCharges(job, settings.savedCharges).map((missing): Finding => ({
    id: `missingCharge-${missing.cause}`,
    kind: 'missingCharge',
    ...missing,
  }));

  return [...chargeFindings, ...job.rooms.flatMap(reviewRoom), ...jobFindings].filter(
    ({ id }) => !job.dismissedFindingIds.includes(id),
  );
}
