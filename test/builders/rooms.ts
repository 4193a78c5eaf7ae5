import { LIVING_ROOM } from '@/dev/scanner/livingRoom';
import { convertCapturedRoom } from '@/domain/scan/convertCapturedRoom';
import type { Room } from '@/types/room';

import { buildRoom } from '.';

/** Returns the fake scanner's living room: its toilet is off, and its armchair needs a check. */
export function buildScannedRoom(overrides: Partial<Room> = {}): Room {
  const { floorAreaM2, ceilingHeightM, items, floorPlan } = convertCapturedRoom(LIVING_ROOM);
  return buildRoom({ source: 'scan', floorAreaM2, ceilingHeightM, items, floorPlan, ...overrides });
}
