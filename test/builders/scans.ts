import { buildElement, buildFloor, buildWalls } from '@/dev/scanner/roomPlanJson';
import type { CapturedElement } from '@/domain/scan/capturedRoomSchema';
import { convertCapturedRoom } from '@/domain/scan/convertCapturedRoom';
import type { Vector } from '@/domain/scan/vectors';

export const ROOM_CORNERS: Vector[] = [
  [0, 0],
  [6, 0],
  [6, 4],
  [0, 4],
];

/** Returns RoomPlan JSON of an empty room of 6 × 4 m that is 2.5 m high. */
export function buildCapturedRoom(overrides: Record<string, unknown> = {}) {
  return {
    floors: [buildFloor(ROOM_CORNERS)],
    walls: buildWalls(ROOM_CORNERS, 2.5),
    objects: [],
    ...overrides,
  };
}

export function buildBaseUnit(centre: Vector) {
  return buildElement('storage', { size: [1.2, 0.9, 0.6], centre });
}

export function buildWallCabinet(centre: Vector) {
  return buildElement('storage', { size: [0.8, 0.7, 0.35], centre, elevationM: 1.4 });
}

export function convertObjects(...objects: CapturedElement[]) {
  return convertCapturedRoom(buildCapturedRoom({ objects })).items;
}

/** Returns the row of `object`, in a room that also holds `neighbours` of other heights. */
export function convertObject(object: CapturedElement, ...neighbours: CapturedElement[]) {
  const heightCm = Math.round(object.dimensions[1] * 100);
  return convertObjects(object, ...neighbours).find((item) => item.heightCm === heightCm);
}
