import type { Room } from '@/types/room';

import { createFloorPlan } from './createFloorPlan';
import { createInventory } from './createInventory';
import { calculateCeilingHeight, calculateFloorArea, isPartialRoom } from './measureRoom';
import { parseCapturedRoom } from './parseCapturedRoom';

/** The ids of `items` are unique only within one result. */
export interface ScanResult extends Pick<
  Room,
  'floorAreaM2' | 'ceilingHeightM' | 'items' | 'floorPlan'
> {
  isPartial: boolean;
  wallCount: number;
}

/** Converts parsed RoomPlan JSON. Throws a `MalformedScanError` for anything else. */
export function convertCapturedRoom(capturedRoom: unknown): ScanResult {
  const room = parseCapturedRoom(capturedRoom);
  const ceilingHeightM = calculateCeilingHeight(room);
  const rows = createInventory(room.objects, ceilingHeightM);
  return {
    floorAreaM2: calculateFloorArea(room),
    ceilingHeightM,
    items: rows.map((row) => row.item),
    floorPlan: createFloorPlan(room, rows),
    isPartial: isPartialRoom(room),
    wallCount: room.walls.length,
  };
}
