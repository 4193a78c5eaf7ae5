import { calculateJobVolume, calculateRoomVolume } from '@/domain/inventory/volume';
import { createPlanGeometry, type PlanGeometry } from '@/domain/scan/planGeometry';
import type { QuotedRoom } from '@/types/quote';

import { buildRowViews, type InventoryOptions, type RowView } from './buildRowViews';
import { splitRows } from './splitRows';

const MAX_PLAN_ASPECT_RATIO = 2;

type PlanView = Omit<PlanGeometry, 'pieces'> & { pieces: { path: string; isIncluded: boolean }[] };

/** A room, or the part of a long room, that is kept on one page. */
interface BlockView {
  isFirst: boolean;
  roomName: string;
  roomDetail: string;
  roomVolume: string;
  plan: PlanView | null;
  hasTicks: boolean;
  rows: RowView[];
  notMoving: { separator: string; name: string; count: string }[];
}

export interface InventoryView {
  blocks: BlockView[];
  totalVolume: string;
}

function buildPlanView({ floorPlan, items }: QuotedRoom): PlanView | null {
  if (!floorPlan) return null;
  // The plan's longer side spans the column, so a narrow room takes little height.
  const ratio = Math.max(floorPlan.widthCm, 1) / Math.max(floorPlan.depthCm, 1);
  const geometry = createPlanGeometry(
    floorPlan,
    Math.min(Math.max(ratio, 1 / ratio), MAX_PLAN_ASPECT_RATIO),
  );
  const isIncludedById = new Map(items.map((item) => [item.id, item.included]));
  const pieces = geometry.pieces.flatMap(({ itemId, path }) => {
    const isIncluded = isIncludedById.get(itemId);
    // The piece of a deleted item is not drawn.
    return isIncluded === undefined ? [] : [{ path, isIncluded }];
  });
  return { ...geometry, pieces };
}

/** Lists each name once, with the total quantity of its switched-off rows. */
function listNotMoving({ items }: QuotedRoom): BlockView['notMoving'] {
  const qtyByName = new Map<string, number>();
  for (const { name, qty, included } of items) {
    if (!included) qtyByName.set(name, (qtyByName.get(name) ?? 0) + qty);
  }
  return Array.from(qtyByName, ([name, qty], index) => ({
    separator: index > 0 ? ', ' : '',
    name,
    count: qty > 1 ? ` × ${qty}` : '',
  }));
}

function buildBlockViews(
  room: QuotedRoom,
  isFirstRoom: boolean,
  options: InventoryOptions,
): BlockView[] {
  const { boxSizes, formatter, hasTicks } = options;
  const area = room.floorAreaM2 === null ? '' : formatter.formatArea(room.floorAreaM2);

  return splitRows(buildRowViews(room, options)).map((rows, index, tables) => ({
    isFirst: isFirstRoom && index === 0,
    roomName: room.name,
    roomDetail: index === 0 ? area : 'continued',
    roomVolume: index === 0 ? formatter.formatVolume(calculateRoomVolume(room, boxSizes)) : '',
    // The tick boxes take the width of the plan.
    plan: index === 0 && !hasTicks ? buildPlanView(room) : null,
    hasTicks,
    rows,
    notMoving: index === tables.length - 1 ? listNotMoving(room) : [],
  }));
}

export function buildInventoryView(
  rooms: readonly QuotedRoom[],
  options: InventoryOptions,
): InventoryView {
  return {
    blocks: rooms.flatMap((room, index) => buildBlockViews(room, index === 0, options)),
    totalVolume: options.formatter.formatTotalVolume(calculateJobVolume(rooms, options.boxSizes)),
  };
}
