import type { SignatureDrawing } from '@/types/quote';

type StrokePoint = [x: number, y: number];
export type Stroke = StrokePoint[];

/** A drawing that fits a smaller square is an accidental touch, not a signature. */
const MIN_SIGNATURE_SIZE = 20;
/** Keeps the stroke width inside the drawing's bounds. */
const PADDING = 4;

/** Returns SVG path data. The first point is repeated, so that a single touch draws a dot. */
export function createStrokePath(stroke: Stroke): string {
  const points = stroke.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${points[0]}L${points.join('L')}`;
}

function measureAxis(strokes: Stroke[], axisIndex: 0 | 1): { start: number; size: number } {
  let [min, max] = [Infinity, -Infinity];
  for (const point of strokes.flat()) {
    min = Math.min(min, point[axisIndex]);
    max = Math.max(max, point[axisIndex]);
  }
  return { start: min, size: max - min };
}

/**
 * Returns `strokes` cropped to their bounding box, or null when they are too small to be a
 * signature.
 */
export function createSignatureDrawing(strokes: Stroke[]): SignatureDrawing | null {
  const horizontal = measureAxis(strokes, 0);
  const vertical = measureAxis(strokes, 1);
  if (Math.max(horizontal.size, vertical.size) < MIN_SIGNATURE_SIZE) return null;

  const cropPoint = ([x, y]: StrokePoint): StrokePoint => [
    x - horizontal.start + PADDING,
    y - vertical.start + PADDING,
  ];
  return {
    width: Math.ceil(horizontal.size) + 2 * PADDING,
    height: Math.ceil(vertical.size) + 2 * PADDING,
    path: strokes.map((stroke) => createStrokePath(stroke.map(cropPoint))).join(''),
  };
}
