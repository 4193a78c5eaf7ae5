import type { ScanKind } from '@/data/scanKinds';
import type { ScanNote } from '@/types/item';

import { getLongSideM, getShortSideM, isCentredOn, isNear } from './boxes';
import { isHob, isRaised, isSetInto, isShelf } from './getScanNote';
import type { ScanBox } from './parseCapturedRoom';

// Sizes are in metres. They select only a name, and never change a volume or `included`.

function hasNeighbour(box: ScanBox, objects: ScanBox[], category: string, gapM: number): boolean {
  return objects.some((other) => other.category === category && isNear(box, other, gapM));
}

function identifySofa(box: ScanBox): ScanKind {
  const { SofaType } = box.attributes;
  if (SofaType === 'lShaped' || SofaType === 'lShapedExtension') return 'cornerSofaSection';
  if (SofaType === 'singleSeat' || getLongSideM(box) < 1.2) return 'armchair';
  return getLongSideM(box) < 1.85 ? 'twoSeatSofa' : 'threeSeatSofa';
}

function identifyChair({ attributes: { ChairType } }: ScanBox): ScanKind {
  if (ChairType === 'dining') return 'diningChair';
  if (ChairType === 'swivel') return 'officeChair';
  return ChairType === 'stool' ? 'stool' : 'chair';
}

function identifyBed(box: ScanBox): ScanKind {
  if (getLongSideM(box) < 1.6) return 'cot';
  if (getShortSideM(box) < 1.2) return box.heightM > 1.4 ? 'bunkBed' : 'singleBed';
  return getShortSideM(box) < 1.65 ? 'doubleBed' : 'kingBed';
}

/** RoomPlan reports these two as either a table or storage. */
function identifyLowPiece(box: ScanBox, objects: ScanBox[]): ScanKind | undefined {
  if (box.heightM > 0.75) return undefined;
  if (objects.some((other) => other.category === 'television' && isCentredOn(other, box))) {
    return 'tvStand';
  }
  const isBesideBed = getLongSideM(box) <= 0.7 && hasNeighbour(box, objects, 'bed', 0.5);
  return isBesideBed ? 'bedsideTable' : undefined;
}

function identifyTable(box: ScanBox, objects: ScanBox[]): ScanKind {
  const chairs = objects.filter((other) => other.category === 'chair' && isNear(box, other, 0.2));
  const hasOfficeChair = chairs.some((chair) => identifyChair(chair) === 'officeChair');
  if (box.attributes.TableType === 'dining') return 'diningTable';
  if (getLongSideM(box) < 0.66) return 'sideTable';
  if (box.attributes.TableType === 'coffee' || box.heightM < 0.6) return 'coffeeTable';
  if (hasOfficeChair || (chairs.length === 1 && getShortSideM(box) < 0.85)) return 'desk';
  if (chairs.length > 1) return 'diningTable';
  return getShortSideM(box) < 0.5 ? 'consoleTable' : 'table';
}

function identifyStorage(box: ScanBox, objects: ScanBox[]): ScanKind {
  if (isShelf(box)) return isRaised(box) ? 'wallShelves' : 'bookcase';
  if (isRaised(box)) return 'cabinet';

  const isInBedroom = hasNeighbour(box, objects, 'bed', 3);
  if (box.heightM >= 1.6) return isInBedroom || box.depthM >= 0.5 ? 'wardrobe' : 'tallCabinet';
  if (isInBedroom) return 'chestOfDrawers';
  return getLongSideM(box) >= 1.2 && box.heightM <= 1.1 ? 'sideboard' : 'cabinet';
}

function identifyFittedUnit(box: ScanBox, objects: ScanBox[]): ScanKind {
  if (box.heightM >= 1.6) return 'tallUnit';
  if (getShortSideM(box) >= 0.85) return 'island';
  const hasSink = objects.some((part) => part.category === 'sink' && isSetInto(part, box));
  return hasSink ? 'sinkUnit' : 'baseUnit';
}

/** Returns the kind of `box`, from its category, attributes, size and neighbours in `objects`. */
export function identifyObject(box: ScanBox, objects: ScanBox[], scanNote?: ScanNote): ScanKind {
  if (scanNote === 'wallMounted') return 'wallCupboard';
  if (scanNote === 'fittedUnit') return identifyFittedUnit(box, objects);

  switch (box.category) {
    case 'sofa':
      return identifySofa(box);
    case 'chair':
      return identifyChair(box);
    case 'bed':
      return identifyBed(box);
    case 'table':
      return identifyLowPiece(box, objects) ?? identifyTable(box, objects);
    case 'storage':
      return identifyLowPiece(box, objects) ?? identifyStorage(box, objects);
    case 'refrigerator':
      return box.heightM < 1.2 ? 'smallFridge' : 'fridgeFreezer';
    case 'stove':
      return isHob(box) ? 'hob' : 'cooker';
    case 'oven':
      return isRaised(box) ? 'oven' : 'cooker';
    case 'television':
    case 'washerDryer':
    case 'dishwasher':
    case 'toilet':
    case 'sink':
    case 'bathtub':
    case 'stairs':
    case 'fireplace':
      return box.category;
    default:
      return 'unknown';
  }
}
