import type { Dimensions, Item } from '@/types/item';
import { BOX_SIZES, type BoxCounts, type BoxSizes } from '@/types/room';

import { BOX_COUNT_FIELDS, countBoxes } from './boxes';

type MeasuredItem = Dimensions & Pick<Item, 'qty' | 'included'>;
type MeasuredRoom = BoxCounts & { items: readonly MeasuredItem[] };

const CM3_PER_M3 = 1_000_000;

/** Sums `volumes`, and discards the last digits of the double, which hold only binary error. */
function sumVolumes(volumes: number[]): number {
  return Number(volumes.reduce((sum, volume) => sum + volume, 0).toPrecision(15));
}

/** Returns the volume in m³ of all units of a row, whether or not the row is included. */
export function calculateItemVolume(item: Dimensions & Pick<Item, 'qty'>): number {
  return (item.lengthCm * item.widthCm * item.heightCm * item.qty) / CM3_PER_M3;
}

/** Returns the volume in m³ of the included `items`. */
export function calculateItemsVolume(items: readonly MeasuredItem[]): number {
  return sumVolumes(items.filter((item) => item.included).map(calculateItemVolume));
}

export function calculateBoxesVolume(boxCounts: BoxCounts, boxSizes: BoxSizes): number {
  return sumVolumes(BOX_SIZES.map((size) => boxCounts[BOX_COUNT_FIELDS[size]] * boxSizes[size]));
}

export function calculateRoomVolume(room: MeasuredRoom, boxSizes: BoxSizes): number {
  return sumVolumes([calculateItemsVolume(room.items), calculateBoxesVolume(room, boxSizes)]);
}

/** Returns the unrounded volume in m³. Pricing and formatting round it in the printed units. */
export function calculateJobVolume(rooms: readonly MeasuredRoom[], boxSizes: BoxSizes): number {
  return sumVolumes(rooms.map((room) => calculateRoomVolume(room, boxSizes)));
}

/** Returns the number of boxes and included item units in `rooms`. */
export function countPieces(rooms: readonly MeasuredRoom[]): number {
  let pieceCount = 0;
  for (const room of rooms) {
    pieceCount += countBoxes(room);
    for (const item of room.items) pieceCount += item.included ? item.qty : 0;
  }
  return pieceCount;
}
