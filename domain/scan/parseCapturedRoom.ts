import { capturedRoomSchema, type CapturedElement } from './capturedRoomSchema';
import { movePoint, type Vector } from './vectors';

/** An upright bounding box, in metres. A wall, door or window is a box with no depth. */
export interface ScanBox {
  id: string | null;
  parentId: string | null;
  category: string;
  confidence: string;
  attributes: Record<string, unknown>;
  centre: Vector;
  /** Unit vectors along the width and the depth. */
  widthAxis: Vector;
  depthAxis: Vector;
  widthM: number;
  depthM: number;
  heightM: number;
  /** Height of the underside above the floor. */
  elevationM: number;
}

export interface ScannedRoom {
  floorPolygons: Vector[][];
  walls: ScanBox[];
  /** Doors and doorless openings. */
  doors: ScanBox[];
  windows: ScanBox[];
  objects: ScanBox[];
}

export class MalformedScanError extends Error {
  override name = 'MalformedScanError';
}

/** Returns the world x and z of one column of the element's transform. */
function getGroundColumn({ transform }: CapturedElement, columnIndex: number): Vector {
  return [transform[columnIndex * 4] ?? 0, transform[columnIndex * 4 + 2] ?? 0];
}

function getCentreY({ transform }: CapturedElement): number {
  return transform[13] ?? 0;
}

function getBottomY(element: CapturedElement): number {
  return getCentreY(element) - element.dimensions[1] / 2;
}

function createBox(element: CapturedElement, floorY: number): ScanBox {
  const [widthM, heightM, depthM] = element.dimensions;
  return {
    id: element.identifier ?? null,
    parentId: element.parentIdentifier ?? null,
    category: Object.keys(element.category)[0] ?? '',
    confidence: Object.keys(element.confidence)[0] ?? '',
    attributes: element.attributes,
    centre: getGroundColumn(element, 3),
    widthAxis: getGroundColumn(element, 0),
    depthAxis: getGroundColumn(element, 2),
    widthM,
    depthM,
    heightM,
    elevationM: getBottomY(element) - floorY,
  };
}

function createFloorPolygon(floor: CapturedElement): Vector[] {
  return (floor.polygonCorners ?? []).map(([x, y]) => {
    const pointOnXAxis = movePoint(getGroundColumn(floor, 3), getGroundColumn(floor, 0), x);
    return movePoint(pointOnXAxis, getGroundColumn(floor, 1), y);
  });
}

/** Validates RoomPlan JSON, and throws a `MalformedScanError` that names the first invalid path. */
export function parseCapturedRoom(capturedRoom: unknown): ScannedRoom {
  const { data, error } = capturedRoomSchema.safeParse(capturedRoom);
  if (error) {
    const path = ['capturedRoom', ...(error.issues[0]?.path ?? [])].join('.');
    throw new MalformedScanError(`${path} does not match RoomPlan's CapturedRoom JSON.`);
  }

  const floors = data.floors ?? [];
  // The world origin is where the scan started, at hand height.
  const floorY = Math.min(
    ...(floors.length > 0
      ? floors.map(getCentreY)
      : [...(data.walls ?? []), ...(data.objects ?? [])].map(getBottomY)),
  );

  function createBoxes(elements: CapturedElement[] | null | undefined): ScanBox[] {
    return (elements ?? []).map((element) => createBox(element, floorY));
  }

  return {
    floorPolygons: floors.map(createFloorPolygon).filter((polygon) => polygon.length >= 3),
    walls: createBoxes(data.walls),
    doors: [...createBoxes(data.doors), ...createBoxes(data.openings)],
    windows: createBoxes(data.windows),
    objects: createBoxes(data.objects),
  };
}
