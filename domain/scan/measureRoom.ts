import { polygonArea, polygonHull, polygonLength } from 'd3-polygon';

import { RANGES, type NumberRange } from '@/types/limits';
import { roundHalfUp } from '@/utils/roundHalfUp';

import { getEndPoints } from './boxes';
import type { ScannedRoom } from './parseCapturedRoom';
import type { Vector } from './vectors';

const MIN_COMPLETE_WALL_COUNT = 4;

/** An open-plan room lacks about one side, a quarter of its perimeter. */
const MIN_COMPLETE_WALL_COVERAGE = 2 / 3;

/** A measurement outside `range` is reported as missing rather than clamped to a wrong value. */
function roundMeasurement(value: number, { min, max }: NumberRange): number | null {
  return value >= min && value <= max ? roundHalfUp(value, 2) : null;
}

/** Returns the floor polygons or, without any, the hull of the walls, which are unordered. */
export function getFloorPolygons({ floorPolygons, walls }: ScannedRoom): Vector[][] {
  if (floorPolygons.length > 0) return floorPolygons;
  const hull = polygonHull(walls.flatMap(getEndPoints));
  return hull ? [hull] : [];
}

export function calculateFloorArea(room: ScannedRoom): number | null {
  const areaM2 = getFloorPolygons(room).reduce(
    (sum, polygon) => sum + Math.abs(polygonArea(polygon)),
    0,
  );
  return roundMeasurement(areaM2, RANGES.floorAreaM2);
}

/** Returns the median wall height, which a sloped ceiling or one outlier does not distort. */
export function calculateCeilingHeight({ walls }: ScannedRoom): number | null {
  const heights = walls.map((wall) => wall.heightM).sort((first, second) => first - second);
  const lowerMedian = heights[Math.ceil(heights.length / 2) - 1] ?? 0;
  const upperMedian = heights[Math.floor(heights.length / 2)] ?? 0;
  return roundMeasurement((lowerMedian + upperMedian) / 2, RANGES.ceilingHeightM);
}

export function isPartialRoom(room: ScannedRoom): boolean {
  const wallLengthM = room.walls.reduce((sum, wall) => sum + wall.widthM, 0);
  const perimeterM = getFloorPolygons(room).reduce(
    (sum, polygon) => sum + polygonLength(polygon),
    0,
  );
  return (
    room.walls.length < MIN_COMPLETE_WALL_COUNT ||
    wallLengthM < perimeterM * MIN_COMPLETE_WALL_COVERAGE
  );
}
