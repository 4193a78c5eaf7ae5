/** `[x, y, z]`: x runs to the lower right, y to the lower left and z upward. */
export type Point3d = [number, number, number];

const COS_30 = Math.cos(Math.PI / 6);

/** Returns the SVG `points` attribute of a polygon in isometric projection. */
export function projectPolygon(points: Point3d[]): string {
  return points.map(([x, y, z]) => `${((x - y) * COS_30).toFixed(1)},${(x + y) / 2 - z}`).join(' ');
}
