import type { Item } from '@/types/item';
import type { Job } from '@/types/job';
import { BOX_SIZES, type BoxSize, type Room } from '@/types/room';

import { BOX_COUNT_FIELDS } from './boxes';

/** One line of the loading checklist. `id` is its key in `Job.ticks`. */
export type ChecklistRow =
  | { kind: 'item'; id: string; unitCount: number; item: Item }
  | { kind: 'boxes'; id: string; unitCount: number; size: BoxSize };

export function getBoxRowId(roomId: string, size: BoxSize): string {
  return `${roomId}-${size}`;
}

/** Returns the included items of `room`, then each box size that has a count. */
export function getChecklistRows(room: Room): ChecklistRow[] {
  const itemRows = room.items
    .filter((item) => item.included)
    .map((item): ChecklistRow => ({ kind: 'item', id: item.id, unitCount: item.qty, item }));
  const boxRows = BOX_SIZES.map((size): ChecklistRow => ({
    kind: 'boxes',
    id: getBoxRowId(room.id, size),
    unitCount: room[BOX_COUNT_FIELDS[size]],
    size,
  }));
  return [...itemRows, ...boxRows.filter((row) => row.unitCount > 0)];
}

/** Returns the number of ticked units of `rows`. */
export function countLoadedUnits(rows: readonly ChecklistRow[], ticks: Job['ticks']): number {
  let loadedCount = 0;
  for (const { id, unitCount } of rows) {
    loadedCount += ticks[id]?.filter(([unitIndex]) => unitIndex < unitCount).length ?? 0;
  }
  return loadedCount;
}

/**
 * Returns the ticks of the units that exist. Unaffected rows, and an unaffected record, keep their
 * identity.
 */
export function pruneTicks({ rooms, ticks }: Pick<Job, 'rooms' | 'ticks'>): Job['ticks'] {
  const tickedRows = Object.entries(ticks);
  if (tickedRows.length === 0) return ticks;

  const unitCounts = new Map(rooms.flatMap(getChecklistRows).map((row) => [row.id, row.unitCount]));
  const prunedTicks = { ...ticks };
  let hasChanged = false;
  for (const [rowId, rowTicks] of tickedRows) {
    const unitCount = unitCounts.get(rowId) ?? 0;
    const keptTicks = rowTicks.filter(([unitIndex]) => unitIndex < unitCount);
    if (keptTicks.length === 0) delete prunedTicks[rowId];
    else if (keptTicks.length < rowTicks.length) prunedTicks[rowId] = keptTicks;
    hasChanged ||= prunedTicks[rowId] !== rowTicks;
  }
  return hasChanged ? prunedTicks : ticks;
}
