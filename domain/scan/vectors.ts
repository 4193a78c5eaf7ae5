/** A position or direction on the ground plane, seen from above, with y pointing down. */
export type Vector = [x: number, y: number];

export interface Bounds {
  min: Vector;
  max: Vector;
}

/** Returns `origin + direction * distance`. */
export function movePoint(origin: Vector, direction: Vector, distance: number): Vector {
  return [origin[0] + direction[0] * distance, origin[1] + direction[1] * distance];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1]];
}

export function calculateDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1];
}

export function calculateDistance(first: Vector, second: Vector): number {
  return Math.hypot(...subtractVectors(first, second));
}

export function rotatePoint([x, y]: Vector, angleRadians: number): Vector {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** `points` must not be empty. */
export function calculateBounds(points: Vector[]): Bounds {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    min: [Math.min(...xValues), Math.min(...yValues)],
    max: [Math.max(...xValues), Math.max(...yValues)],
  };
}

/** Returns the edges of a closed polygon. */
export function getEdges(polygon: Vector[]): [Vector, Vector][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length] ?? point]);
}
