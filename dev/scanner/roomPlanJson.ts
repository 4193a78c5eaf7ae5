import type { CapturedElement } from '@/domain/scan/capturedRoomSchema';
import { getEdges, type Vector } from '@/domain/scan/vectors';

/** RoomPlan's origin is the position of the phone when the scan starts. */
const FLOOR_Y = -1.4;

export interface ElementOptions {
  /** Width, height and depth in metres. */
  size: [number, number, number];
  /** World x and z of the centre. */
  centre?: Vector;
  /** Rotation about the vertical axis. At 0 the width runs along world x. */
  angleDegrees?: number;
  elevationM?: number;
  confidence?: string;
  attributes?: Record<string, string>;
  identifier?: string;
  parentIdentifier?: string;
}

/** Returns an object, wall, door or window as RoomPlan's `JSONEncoder` output has it. */
export function buildElement(category: string, options: ElementOptions): CapturedElement {
  const { size, centre: [x, z] = [0, 0], angleDegrees = 0, elevationM = 0 } = options;
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const y = FLOOR_Y + elevationM + size[1] / 2;
  return {
    identifier: options.identifier ?? `${category}-${x}-${z}`,
    parentIdentifier: options.parentIdentifier ?? null,
    category: { [category]: {} },
    confidence: { [options.confidence ?? 'high']: {} },
    attributes: options.attributes ?? {},
    dimensions: size,
    transform: [cosine, 0, sine, 0, 0, 1, 0, 0, -sine, 0, cosine, 0, x, y, z, 1],
  };
}

/** Returns one wall for each edge of the polygon `corners`. */
export function buildWalls(corners: Vector[], heightM: number): CapturedElement[] {
  return getEdges(corners).map(([[startX, startZ], [endX, endZ]]) =>
    buildElement('wall', {
      size: [Math.hypot(endX - startX, endZ - startZ), heightM, 0],
      centre: [(startX + endX) / 2, (startZ + endZ) / 2],
      angleDegrees: (Math.atan2(endZ - startZ, endX - startX) * 180) / Math.PI,
    }),
  );
}

/** A floor's local z points up, so its local y is world -z. */
export function buildFloor(corners: Vector[]): CapturedElement {
  return {
    ...buildElement('floor', { size: [0, 0, 0] }),
    transform: [1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, FLOOR_Y, 0, 1],
    polygonCorners: corners.map(([x, z]) => [x, -z, 0]),
  };
}
