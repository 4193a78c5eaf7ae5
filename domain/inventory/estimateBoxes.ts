import { ROOM_TYPES } from '@/data/roomTypes';
import type { BoxCounts, RoomType } from '@/types/room';

const MIN_AREA_FACTOR = 0.5;
const MAX_AREA_FACTOR = 4;

/** Small and large boxes get equal shares, so the mean volume stays near that of a medium box. */
const SMALL_OR_LARGE_SHARE = 0.25;

/**
 * Returns the typical box counts of `roomType`. They grow with the square root of `floorAreaM2`,
 * because belongings line the walls. A null `floorAreaM2` means a room of typical size.
 */
export function estimateBoxes(roomType: RoomType, floorAreaM2: number | null): BoxCounts {
  const { typicalBoxCount, typicalAreaM2 } = ROOM_TYPES[roomType];
  const areaFactor = Math.sqrt((floorAreaM2 ?? typicalAreaM2) / typicalAreaM2);
  const boxCount = Math.round(
    typicalBoxCount * Math.min(MAX_AREA_FACTOR, Math.max(MIN_AREA_FACTOR, areaFactor)),
  );
  const smallOrLargeCount = Math.floor(boxCount * SMALL_OR_LARGE_SHARE);
  return {
    boxesSmall: smallOrLargeCount,
    boxesMedium: boxCount - 2 * smallOrLargeCount,
    boxesLarge: smallOrLargeCount,
  };
}
