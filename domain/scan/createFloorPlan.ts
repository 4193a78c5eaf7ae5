import { polygonArea } from 'd3-polygon';

import type { FloorPlan, PlanPoint, PlanSegment } from '@/types/floorPlan';
import type { Item } from '@/types/item';

import { getEndPoints, getFootprint, getTopM } from './boxes';
import type { InventoryRow } from './createInventory';
import { isHob } from './getScanNote';
import { getFloorPolygons } from './measureRoom';
import type { ScanBox, ScannedRoom } from './parseCapturedRoom';
import { calculateBounds, rotatePoint, subtractVectors, type Vector } from './vectors';

/** Returns the rotation that aligns the longest of `boxes` with the x axis. */
function calculateAlignmentAngle(boxes: ScanBox[]): number {
  const [longestBox] = [...boxes].sort((first, second) => second.widthM - first.widthM);
  const [x, y] = longestBox?.widthAxis ?? [1, 0];
  return -Math.atan2(y, x);
}

/** Pieces are drawn in ascending order of this value, which is usually their top in metres. */
function getLayer(box: ScanBox, item: Item): number {
  // Drawn by height, wall cupboards and hobs would take the icons and taps of the appliances below.
  if (item.scanNote === 'wallMounted' || isHob(box)) return -1;
  if (box.category === 'chair') return 0;
  return box.category === 'sink' ? Number.MAX_SAFE_INTEGER : getTopM(box);
}

/** Returns null when the scan holds nothing to draw. */
export function createFloorPlan(room: ScannedRoom, rows: InventoryRow[]): FloorPlan | null {
  const [outline = []] = [...getFloorPolygons(room)].sort(
    (first, second) => Math.abs(polygonArea(second)) - Math.abs(polygonArea(first)),
  );
  const surfaces = [...room.walls, ...room.doors, ...room.windows];
  const points = [
    ...outline,
    ...surfaces.flatMap(getEndPoints),
    ...room.objects.flatMap(getFootprint),
  ];
  if (points.length === 0) return null;

  const angle = calculateAlignmentAngle(room.walls.length > 0 ? room.walls : room.objects);
  const { min, max } = calculateBounds(points.map((point) => rotatePoint(point, angle)));

  function createPoint(point: Vector): PlanPoint {
    const [x, y] = subtractVectors(rotatePoint(point, angle), min);
    return [Math.round(x * 100), Math.round(y * 100)];
  }

  function createSegment(box: ScanBox): PlanSegment {
    const [start, end] = getEndPoints(box);
    return [createPoint(start), createPoint(end)];
  }

  return {
    widthCm: Math.round((max[0] - min[0]) * 100),
    depthCm: Math.round((max[1] - min[1]) * 100),
    outline: outline.map(createPoint),
    walls: room.walls.map(createSegment),
    doors: room.doors.map(createSegment),
    windows: room.windows.map(createSegment),
    pieces: rows
      .flatMap(({ item, boxes }) => boxes.map((box) => ({ item, box })))
      .sort((first, second) => getLayer(first.box, first.item) - getLayer(second.box, second.item))
      .map(({ item, box }) => ({ itemId: item.id, corners: getFootprint(box).map(createPoint) })),
  };
}
