import type { FloorPlan, PlanPiece, PlanPoint, PlanSegment } from '@/types/floorPlan';

import {
  calculateBounds,
  calculateDistance,
  getEdges,
  movePoint,
  subtractVectors,
} from './vectors';

const CORNER_RADIUS_CM = 7;

/** Stroke widths as fractions of the view box height, so that they look alike in every room. */
const WALL_WIDTH_RATIO = 0.024;
const LINE_WIDTH_RATIO = 0.006;

export interface PieceGeometry {
  itemId: string;
  path: string;
  centre: PlanPoint;
  /** Width and height of the axis-aligned bounding box. */
  size: PlanPoint;
  shortSide: number;
}

/**
 * SVG data of a floor plan. Every length is in view box units, which are centimetres.
 *
 * Draw in this order: the floor, the pieces, the walls at `wallWidth` with square caps, then doors
 * and windows over the walls with butt caps.
 */
export interface PlanGeometry {
  viewBox: string;
  width: number;
  height: number;
  wallWidth: number;
  lineWidth: number;
  floorPath: string;
  wallPath: string;
  doorPath: string;
  windowPath: string;
  pieces: PieceGeometry[];
}

function formatPoint([x, y]: PlanPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function createSegmentPath(segments: PlanSegment[]): string {
  return segments.map(([start, end]) => `M${formatPoint(start)}L${formatPoint(end)}`).join('');
}

export function createPolygonPath(polygon: PlanPoint[]): string {
  return polygon.length > 0 ? `M${polygon.map(formatPoint).join('L')}Z` : '';
}

/** Returns the point of the edge at which the rounded corner at `corner` ends. */
function getCornerEnd(corner: PlanPoint, neighbour: PlanPoint): string {
  const fraction = Math.min(CORNER_RADIUS_CM / calculateDistance(corner, neighbour), 0.5);
  return formatPoint(movePoint(corner, subtractVectors(neighbour, corner), fraction));
}

function createPieceGeometry({ itemId, corners }: PlanPiece): PieceGeometry {
  const edges = getEdges(corners);
  const commands = edges.map(([start, end], index) => {
    const [, next] = edges[(index + 1) % edges.length] ?? [end, end];
    const curve = `Q${formatPoint(end)} ${getCornerEnd(end, next)}`;
    return `${index === 0 ? 'M' : 'L'}${getCornerEnd(end, start)}${curve}`;
  });
  const { min, max } = calculateBounds(corners);
  const size = subtractVectors(max, min);
  return {
    itemId,
    path: `${commands.join('')}Z`,
    centre: movePoint(min, size, 0.5),
    size,
    shortSide: Math.min(...edges.map((edge) => calculateDistance(...edge))),
  };
}

/** Returns the height of the smallest box of `aspectRatio` that contains `width` × `height`. */
function calculateFittingHeight(width: number, height: number, aspectRatio: number): number {
  return Math.max(width / aspectRatio, height, 1);
}

/**
 * Centres `plan` in a view box of `aspectRatio` (width / height), turned by 90° when that draws it
 * larger.
 */
export function createPlanGeometry(plan: FloorPlan, aspectRatio: number): PlanGeometry {
  const { widthCm, depthCm } = plan;
  const uprightHeight = calculateFittingHeight(widthCm, depthCm, aspectRatio);
  const turnedHeight = calculateFittingHeight(depthCm, widthCm, aspectRatio);
  const isTurned = turnedHeight < uprightHeight;

  const marginRatio = (2 * WALL_WIDTH_RATIO) / Math.min(aspectRatio, 1);
  const height = Math.ceil(Math.min(uprightHeight, turnedHeight) * (1 + marginRatio));
  const width = Math.ceil(height * aspectRatio);

  function transformPoint(point: PlanPoint): PlanPoint {
    const [x, y] = subtractVectors(point, [widthCm / 2, depthCm / 2]);
    return isTurned ? [width / 2 - y, height / 2 + x] : [width / 2 + x, height / 2 + y];
  }

  function transformSegment([start, end]: PlanSegment): PlanSegment {
    return [transformPoint(start), transformPoint(end)];
  }

  return {
    viewBox: `0 0 ${width} ${height}`,
    width,
    height,
    wallWidth: height * WALL_WIDTH_RATIO,
    lineWidth: height * LINE_WIDTH_RATIO,
    floorPath: createPolygonPath(plan.outline.map(transformPoint)),
    wallPath: createSegmentPath(plan.walls.map(transformSegment)),
    doorPath: createSegmentPath(plan.doors.map(transformSegment)),
    windowPath: createSegmentPath(plan.windows.map(transformSegment)),
    pieces: plan.pieces.map(({ itemId, corners }) =>
      createPieceGeometry({ itemId, corners: corners.map(transformPoint) }),
    ),
  };
}

/**
 * Returns true when a square of side `iconSize` fits on a piece, clear of the pieces drawn over it.
 */
export function canFitIcon(
  pieces: PieceGeometry[],
  piece: PieceGeometry,
  iconSize: number,
): boolean {
  const isCovered = pieces.slice(pieces.indexOf(piece) + 1).some(({ centre, size }) => {
    const [x, y] = subtractVectors(centre, piece.centre);
    return Math.abs(x) < (size[0] + iconSize) / 2 && Math.abs(y) < (size[1] + iconSize) / 2;
  });
  return piece.shortSide >= iconSize && !isCovered;
}
