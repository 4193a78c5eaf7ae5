import type { ScanBox } from './parseCapturedRoom';
import { movePoint, type Vector } from './vectors';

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
