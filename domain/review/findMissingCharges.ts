import { isWeekend } from 'date-fns/isWeekend';

import type { PieceId } from '@/data/catalogue';
import type { Item } from '@/types/item';
import type { Job } from '@/types/job';
import type { SavedCharge } from '@/types/settings';
import { toLocalNoon } from '@/utils/dates';

const PIANO_PIECE_IDS: string[] = ['upright-piano', 'grand-piano'] satisfies PieceId[];

export interface MissingCharge {
  /** Also the id of the default saved charge that covers it. */
  cause: 'piano' | 'weekend';
  charge: SavedCharge;
}

function isMovedPiano({ included, catalogueId = '' }: Item): boolean {
  return included && PIANO_PIECE_IDS.includes(catalogueId);
}

/** A label such as "Grand piano, two flights" covers the saved charge "Piano". */
function hasCharge({ extraCharges }: Job, charge: SavedCharge): boolean {
  return extraCharges.some(({ label }) => label.toLowerCase().includes(charge.label.toLowerCase()));
}

/** Returns the saved charges that apply to `job` and that it lacks, apart from deleted ones. */
export function findMissingCharges(job: Job, savedCharges: SavedCharge[]): MissingCharge[] {
  const checks: [MissingCharge['cause'], boolean][] = [
    ['piano', job.rooms.some((room) => room.items.some(isMovedPiano))],
    ['weekend', job.moveDate !== null && isWeekend(toLocalNoon(job.moveDate))],
  ];
  return checks.flatMap(([cause, applies]) => {
    const charge = savedCharges.find(({ id }) => id === cause);
    return applies && charge && !hasCharge(job, charge) ? { cause, charge } : [];
  });
}
