import type { ScanBox } from './parseCapturedRoom';
import { calculateDotProduct, movePoint, subtractVectors, type Vector } from './vectors';

/** Returns the two ends of the box's centre line along its width. */
export function getEndPoints({ centre, widthAxis, widthM }: ScanBox): [Vector, Vector] {
  return [movePoint(centre, widthAxis, -widthM / 2), movePoint(centre, widthAxis, widthM / 2)];
}

/** Returns the four corners of the box, seen from above. */
export function getFootprint(box: ScanBox): Vector[] {
  const [start, end] = getEndPoints(box);
  const halfDepthM = box.depthM / 2;
  return [
    movePoint(start, box.depthAxis, -halfDepthM),
    movePoint(end, box.depthAxis, -halfDepthM),
    movePoint(end, box.depthAxis, halfDepthM),
    movePoint(start, box.depthAxis, halfDepthM),
  ];
}

export function getTopM({ elevationM, heightM }: ScanBox): number {
  return elevationM + heightM;
}

export function getLongSideM({ widthM, depthM }: ScanBox): number {
  return Math.max(widthM, depthM);
}

export function getShortSideM({ widthM, depthM }: ScanBox): number {
  return Math.min(widthM, depthM);
}

/** Returns the distance from `point` to the footprint of `box`, or 0 when it lies inside. */
function calculatePointGap(point: Vector, box: ScanBox): number {
  const offset = subtractVectors(point, box.centre);
  return Math.hypot(
    Math.max(Math.abs(calculateDotProduct(offset, box.widthAxis)) - box.widthM / 2, 0),
    Math.max(Math.abs(calculateDotProduct(offset, box.depthAxis)) - box.depthM / 2, 0),
  );
}

/** Returns true when the centre of `box` lies within the footprint of `other`. */
export function isCentredOn(box: ScanBox, other: ScanBox): boolean {
  return box !== other && calculatePointGap(box.centre, other) === 0;
}

function hasCornerNear(box: ScanBox, other: ScanBox, gapM: number): boolean {
  return getFootprint(box).some((corner) => calculatePointGap(corner, other) <= gapM);
}

/** Returns true when the footprints of two different boxes are at most `gapM` apart. */
export function isNear(box: ScanBox, other: ScanBox, gapM: number): boolean {
  return box !== other && (hasCornerNear(box, other, gapM) || hasCornerNear(other, box, gapM));
}
