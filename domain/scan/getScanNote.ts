import type { ScanNote } from '@/types/item';

import { getTopM, isCentredOn, isNear } from './boxes';
import type { ScanBox } from './parseCapturedRoom';

const FIXTURE_CATEGORIES = ['toilet', 'sink', 'stairs', 'bathtub', 'fireplace'];
const KITCHEN_CATEGORIES = ['sink', 'stove', 'oven', 'dishwasher', 'refrigerator'];

/** Legs and plinths are lower than this, so a higher piece hangs or stands on another. */
const RAISED_ELEVATION_M = 0.5;
const CONTACT_TOLERANCE_M = 0.15;

/**
 * Worktops are 0.9 m high and 0.6 m deep, and breakfast bars 1.1 m high. Sideboards are shallower.
 */
const WORKTOP_HEIGHT_M = { min: 0.82, max: 1.15 };
const MIN_UNIT_DEPTH_M = 0.52;
const MIN_TALL_UNIT_HEIGHT_M = 1.9;

/** A single appliance may be misclassified, so a kitchen takes two within this distance. */
const KITCHEN_RADIUS_M = 2;
const MIN_KITCHEN_MARKER_COUNT = 2;

export function isRaised(box: ScanBox): boolean {
  return box.elevationM >= RAISED_ELEVATION_M;
}

export function isShelf(box: ScanBox): boolean {
  return box.attributes.StorageType === 'shelf';
}

/** RoomPlan reports a hob as a thin `stove` on top of an oven or a unit. */
export function isHob(box: ScanBox): boolean {
  return box.category === 'stove' && isRaised(box);
}

function isFurniture({ category }: ScanBox): boolean {
  return category === 'storage' || category === 'table';
}

/** Returns true when `part`, a sink or a hob, is set into `box`. */
export function isSetInto(part: ScanBox, box: ScanBox): boolean {
  if (part.category !== 'sink' && !isHob(part)) return false;
  return part.parentId ? part.parentId === box.id : !isRaised(box) && isCentredOn(part, box);
}

function isWallCabinet(box: ScanBox, objects: ScanBox[]): boolean {
  if (box.category !== 'storage' || isShelf(box) || !isRaised(box)) return false;
  return !objects.some(
    (other) =>
      isFurniture(other) &&
      !isRaised(other) &&
      Math.abs(box.elevationM - getTopM(other)) <= CONTACT_TOLERANCE_M &&
      isCentredOn(box, other),
  );
}

function isKitchenMarker(box: ScanBox, objects: ScanBox[]): boolean {
  return KITCHEN_CATEGORIES.includes(box.category) || isWallCabinet(box, objects);
}

/** Bedrooms have wall cabinets too, so without an appliance one must hang directly above `box`. */
function isInKitchen(box: ScanBox, objects: ScanBox[]): boolean {
  const markers = objects.filter(
    (other) => isKitchenMarker(other, objects) && isNear(box, other, KITCHEN_RADIUS_M),
  );
  return (
    markers.length >= MIN_KITCHEN_MARKER_COUNT &&
    markers.some((marker) => marker.category !== 'storage' || isCentredOn(marker, box))
  );
}

function isUnitSized(box: ScanBox): boolean {
  return box.category === 'storage' && !isShelf(box) && box.depthM >= MIN_UNIT_DEPTH_M;
}

function isBaseUnitSized(box: ScanBox): boolean {
  const topM = getTopM(box);
  return isUnitSized(box) && topM >= WORKTOP_HEIGHT_M.min && topM <= WORKTOP_HEIGHT_M.max;
}

function getStorageNote(box: ScanBox, objects: ScanBox[]): ScanNote | undefined {
  if (isRaised(box)) return isWallCabinet(box, objects) ? 'wallMounted' : 'maybeBuiltIn';
  if (isBaseUnitSized(box)) return isInKitchen(box, objects) ? 'fittedUnit' : 'maybeBuiltIn';

  const isTallUnitSized = isUnitSized(box) && box.heightM >= MIN_TALL_UNIT_HEIGHT_M;
  if (!isTallUnitSized || !isInKitchen(box, objects)) return undefined;

  // A wardrobe in a studio flat is near the kitchen too, but does not adjoin it.
  const adjoinsKitchen = objects.some(
    (other) =>
      (isBaseUnitSized(other) || isKitchenMarker(other, objects)) &&
      isNear(box, other, CONTACT_TOLERANCE_M),
  );
  return adjoinsKitchen ? 'fittedUnit' : 'maybeBuiltIn';
}

/** Returns why `box` is, or may be, part of the building. Free-standing pieces have no note. */
export function getScanNote(
  box: ScanBox,
  objects: ScanBox[],
  ceilingHeightM: number | null,
): ScanNote | undefined {
  if (FIXTURE_CATEGORIES.includes(box.category) || isHob(box)) return 'fixture';
  if (isFurniture(box) && objects.some((part) => isSetInto(part, box))) return 'fittedUnit';

  if (box.category === 'storage') {
    const reachesCeiling =
      ceilingHeightM !== null && getTopM(box) >= ceilingHeightM - CONTACT_TOLERANCE_M;
    return getStorageNote(box, objects) ?? (reachesCeiling ? 'maybeBuiltIn' : undefined);
  }
  if (box.category === 'oven' || box.category === 'dishwasher') {
    return isRaised(box) || isInKitchen(box, objects) ? 'maybeBuiltIn' : undefined;
  }
  return undefined;
}
