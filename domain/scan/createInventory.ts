import { SCAN_KINDS, type ScanKind } from '@/data/scanKinds';
import { calculateItemVolume } from '@/domain/inventory/volume';
import type { Confidence, Item, ScanNote } from '@/types/item';
import { RANGES } from '@/types/limits';

import { getLongSideM, getShortSideM } from './boxes';
import { getScanNote } from './getScanNote';
import { identifyObject } from './identifyObject';
import type { ScanBox } from './parseCapturedRoom';

/** Objects of one kind share a row when each of their three sizes differs by at most this. */
const SIZE_TOLERANCE_M = 0.08;

const SIZE_GETTERS = [getLongSideM, getShortSideM, (box: ScanBox) => box.heightM];

interface Group {
  kind: ScanKind;
  scanNote: ScanNote | undefined;
  boxes: ScanBox[];
}

/** One inventory row, with the detected objects that it groups. */
export interface InventoryRow {
  item: Item;
  boxes: ScanBox[];
}

function hasSimilarSize(box: ScanBox, other: ScanBox): boolean {
  return SIZE_GETTERS.every(
    (getSize) => Math.abs(getSize(box) - getSize(other)) <= SIZE_TOLERANCE_M,
  );
}

function groupObjects(objects: ScanBox[], ceilingHeightM: number | null): Group[] {
  const groups: Group[] = [];
  for (const box of objects) {
    const scanNote = getScanNote(box, objects, ceilingHeightM);
    const kind = identifyObject(box, objects, scanNote);
    const matchingGroup = groups.find(
      (group) =>
        group.kind === kind &&
        group.scanNote === scanNote &&
        group.boxes.length < RANGES.qty.max &&
        group.boxes.every((other) => hasSimilarSize(box, other)),
    );
    if (matchingGroup) matchingGroup.boxes.push(box);
    else groups.push({ kind, scanNote, boxes: [box] });
  }
  return groups;
}

function calculateMeanSizeCm(boxes: ScanBox[], getSize: (box: ScanBox) => number): number {
  const meanM = boxes.reduce((sum, box) => sum + getSize(box), 0) / boxes.length;
  const { min, max } = RANGES.dimensionCm;
  return Math.min(Math.max(Math.round(meanM * 100), min), max);
}

/** Confidence rates the category, so one confident detection applies to its whole group. */
function getHighestConfidence(boxes: ScanBox[]): Confidence {
  if (boxes.some((box) => box.confidence === 'high')) return 'high';
  return boxes.some((box) => box.confidence === 'medium') ? 'medium' : 'low';
}

function createItem({ kind, scanNote, boxes }: Group, groupIndex: number): Item {
  const [name, category, catalogueId] = SCAN_KINDS[kind];
  const confidence = getHighestConfidence(boxes);
  return {
    id: `detection-${groupIndex}`,
    name,
    category,
    lengthCm: calculateMeanSizeCm(boxes, getLongSideM),
    widthCm: calculateMeanSizeCm(boxes, getShortSideM),
    heightCm: calculateMeanSizeCm(boxes, (box) => box.heightM),
    qty: boxes.length,
    included: category !== 'fixture',
    detected: true,
    confidence,
    needsCheck: confidence === 'low' || scanNote === 'maybeBuiltIn',
    ...(catalogueId && { catalogueId }),
    ...(scanNote && { scanNote }),
  };
}

/** Returns rows for all of `objects`: first those that are switched on, each part largest first. */
export function createInventory(objects: ScanBox[], ceilingHeightM: number | null): InventoryRow[] {
  return groupObjects(objects, ceilingHeightM)
    .map((group, groupIndex) => {
      const item = createItem(group, groupIndex);
      return { item, boxes: group.boxes, volumeM3: calculateItemVolume(item) };
    })
    .sort(
      (first, second) =>
        Number(second.item.included) - Number(first.item.included) ||
        second.volumeM3 - first.volumeM3,
    );
}
