import { HANDLING_FLAGS } from '@/data/itemLabels';
import type { Job } from '@/types/job';
import type { Room } from '@/types/room';
import { filterByWords } from '@/utils/filterByWords';

import { BOX_LABELS } from './boxes';
import { countLoadedUnits, getChecklistRows, type ChecklistRow } from './checklistRows';

/** An element of the flat checklist: a room's heading, or one of its visible rows. */
export type ChecklistEntry =
  | { type: 'room'; key: string; name: string; rows: ChecklistRow[] }
  | { type: 'row'; key: string; row: ChecklistRow; isFirst: boolean; isLast: boolean };

export function getRowName(row: ChecklistRow): string {
  if (row.kind === 'item') return row.item.name;
  return row.unitCount === 1 ? BOX_LABELS[row.size] : `${BOX_LABELS[row.size]}es`;
}

/** Returns the handling flags and the note of `row` as one text, such as "Heavy. Keep upright". */
export function describeHandling(row: ChecklistRow): string {
  if (row.kind === 'boxes') return '';
  const { handling = [], note } = row.item;
  return [...handling.map((flag) => HANDLING_FLAGS[flag].label), note].filter(Boolean).join('. ');
}

/** The entries do not depend on ticks, so a tick leaves the list's data unchanged. */
export function listChecklistEntries(
  rooms: Room[],
  query: string,
  hiddenRowIds: ReadonlySet<string> | null,
): ChecklistEntry[] {
  return rooms.flatMap((room) => {
    const rows = getChecklistRows(room);
    const matches = filterByWords(
      rows,
      query,
      (row) => `${getRowName(row)} ${room.name} ${describeHandling(row)}`,
    );
    const visibleRows = matches.filter((row) => !hiddenRowIds?.has(row.id));
    if (visibleRows.length === 0) return [];

    const rowEntries = visibleRows.map((row, index): ChecklistEntry => ({
      type: 'row',
      key: `row:${row.id}`,
      row,
      isFirst: index === 0,
      isLast: index === visibleRows.length - 1,
    }));
    return [{ type: 'room', key: `room:${room.id}`, name: room.name, rows }, ...rowEntries];
  });
}

/** Returns the ids of the rows whose every unit is ticked. */
export function listLoadedRowIds({ rooms, ticks }: Pick<Job, 'rooms' | 'ticks'>): string[] {
  return rooms
    .flatMap(getChecklistRows)
    .filter((row) => countLoadedUnits([row], ticks) === row.unitCount)
    .map((row) => row.id);
}
