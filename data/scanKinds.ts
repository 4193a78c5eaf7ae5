import type { ItemCategory } from '@/types/item';

import type { PieceId } from './catalogue';

type ScanKindRow = [name: string, category: ItemCategory, catalogueId?: PieceId];

/** What a mover calls each kind of detected object. The catalogue piece supplies only the icon. */
export const SCAN_KINDS = {
  twoSeatSofa: ['2-seat sofa', 'sofa', 'sofa-2-seat'],
  threeSeatSofa: ['3-seat sofa', 'sofa', 'sofa-3-seat'],
  cornerSofaSection: ['Corner sofa section', 'sofa', 'corner-sofa'],
  armchair: ['Armchair', 'chair', 'armchair'],
  diningChair: ['Dining chair', 'chair', 'dining-chair'],
  officeChair: ['Office chair', 'chair', 'office-chair'],
  stool: ['Stool', 'chair', 'bar-stool'],
  chair: ['Chair', 'chair', 'occasional-chair'],

  singleBed: ['Single bed', 'bed', 'single-bed'],
  doubleBed: ['Double bed', 'bed', 'double-bed'],
  kingBed: ['King bed', 'bed', 'king-bed'],
  bunkBed: ['Bunk bed', 'bed', 'bunk-bed'],
  cot: ['Cot', 'bed', 'cot'],

  diningTable: ['Dining table', 'table', 'dining-table-6-seat'],
  coffeeTable: ['Coffee table', 'table', 'coffee-table'],
  sideTable: ['Side table', 'table', 'side-table'],
  bedsideTable: ['Bedside table', 'table', 'bedside-table'],
  consoleTable: ['Console table', 'table', 'console-table'],
  desk: ['Desk', 'table', 'desk'],
  table: ['Table', 'table'],

  wardrobe: ['Wardrobe', 'wardrobe', 'wardrobe-2-door'],
  chestOfDrawers: ['Chest of drawers', 'storage', 'large-drawers'],
  sideboard: ['Sideboard', 'storage', 'sideboard'],
  tvStand: ['TV stand', 'storage', 'tv-stand'],
  bookcase: ['Bookcase', 'storage', 'large-bookcase'],
  wallShelves: ['Wall shelves', 'storage', 'shelving-unit'],
  tallCabinet: ['Tall cabinet', 'storage', 'display-cabinet'],
  cabinet: ['Cabinet', 'storage'],

  television: ['TV', 'television', 'large-tv'],
  smallFridge: ['Small fridge', 'appliance', 'small-fridge'],
  fridgeFreezer: ['Fridge freezer', 'appliance', 'fridge-freezer'],
  washerDryer: ['Washing machine or dryer', 'appliance', 'washing-machine'],
  dishwasher: ['Dishwasher', 'appliance', 'dishwasher'],
  cooker: ['Cooker', 'appliance', 'cooker'],
  oven: ['Oven', 'appliance', 'cooker'],

  toilet: ['Toilet', 'fixture'],
  sink: ['Sink', 'fixture'],
  bathtub: ['Bath', 'fixture'],
  stairs: ['Stairs', 'fixture'],
  fireplace: ['Fireplace', 'fixture'],
  hob: ['Hob', 'fixture', 'cooker'],
  sinkUnit: ['Sink unit', 'fixture', 'base-unit'],
  baseUnit: ['Base unit', 'fixture', 'base-unit'],
  island: ['Kitchen island', 'fixture', 'base-unit'],
  tallUnit: ['Tall fitted unit', 'fixture', 'wall-cupboard'],
  wallCupboard: ['Wall cupboard', 'fixture', 'wall-cupboard'],

  unknown: ['Unidentified item', 'other'],
} satisfies Record<string, ScanKindRow>;

export type ScanKind = keyof typeof SCAN_KINDS;
