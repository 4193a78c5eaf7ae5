import { subMinutes } from 'date-fns/subMinutes';

import { EXAMPLE_RATE_CARD } from '@/data/defaults';
import { LIVING_ROOM } from '@/dev/scanner/livingRoom';
import { getPieces } from '@/domain/catalogue/getPieces';
import { getPieceFields } from '@/domain/catalogue/pieceRows';
import { getChecklistRows } from '@/domain/inventory/checklistRows';
import { copyRoom } from '@/domain/inventory/copyRoom';
import { createRoom } from '@/domain/inventory/createRoom';
import { estimateBoxes } from '@/domain/inventory/estimateBoxes';
import { resizeTicks } from '@/domain/inventory/ticks';
import { createJob } from '@/domain/job/createJob';
import { convertCapturedRoom } from '@/domain/scan/convertCapturedRoom';
import type { Item } from '@/types/item';
import type { Job } from '@/types/job';
import type { Room } from '@/types/room';
import { addCalendarDays, toCalendarDate } from '@/utils/dates';

import { SAMPLES, type Sample, type SampleItem } from './samples';

function createItems([pieceId, qty = 1, fields]: SampleItem, id: string): Item[] {
  return getPieces([pieceId]).map((piece) => ({
    ...getPieceFields(piece),
    ...fields,
    id,
    catalogueId: pieceId,
    qty,
    included: true,
    detected: false,
  }));
}

function createScannedRoom(createId: () => string): Room {
  const { floorAreaM2, ceilingHeightM, items, floorPlan } = convertCapturedRoom(LIVING_ROOM);
  const room = createRoom(createId(), 'livingRoom', []);
  return copyRoom(
    { ...room, source: 'scan', floorAreaM2, ceilingHeightM, items, floorPlan },
    createId,
  );
}

function createRooms(sample: Sample, createId: () => string): Room[] {
  const rooms = sample.hasScan ? [createScannedRoom(createId)] : [];
  for (const [type, sampleItems] of sample.rooms) {
    rooms.push({
      ...createRoom(createId(), type, rooms),
      ...estimateBoxes(type, null),
      items: sampleItems.flatMap((sampleItem) => createItems(sampleItem, createId())),
    });
  }
  return rooms;
}

function createTicks(loadedRooms: Room[], now: Date): Job['ticks'] {
  const rows = loadedRooms.flatMap(getChecklistRows);
  return Object.fromEntries(rows.map((row) => [row.id, resizeTicks([], row.unitCount, now)]));
}

/** Every call returns jobs with new ids, so writing them replaces no stored job. */
export function createSampleJobs(now: Date, createId: () => string): Job[] {
  return SAMPLES.map((sample, index) => {
    const rooms = createRooms(sample, createId);
    return {
      ...createJob(subMinutes(now, SAMPLES.length - index), createId(), EXAMPLE_RATE_CARD.id),
      ...sample.details,
      moveDate: addCalendarDays(toCalendarDate(now), sample.moveDayOffset),
      rooms,
      ticks: createTicks(rooms.slice(0, sample.loadedRoomCount ?? 0), now),
    };
  });
}
