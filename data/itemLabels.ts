import type { IconName } from '@/types/icon';
import type { HandlingFlag, ItemCategory, ScanNote } from '@/types/item';

interface IconLabel {
  label: string;
  icon: IconName;
}

export const ITEM_CATEGORIES: Record<ItemCategory, IconLabel> = {
  sofa: { label: 'Sofa', icon: 'sofa-outline' },
  wardrobe: { label: 'Wardrobe', icon: 'wardrobe-outline' },
  bed: { label: 'Bed', icon: 'bed-double-outline' },
  table: { label: 'Table', icon: 'table-furniture' },
  chair: { label: 'Chair', icon: 'seat-outline' },
  storage: { label: 'Storage', icon: 'cupboard-outline' },
  appliance: { label: 'Appliance', icon: 'power-plug-outline' },
  television: { label: 'Television', icon: 'television' },
  fixture: { label: 'Fixture', icon: 'countertop-outline' },
  other: { label: 'Other', icon: 'cube-outline' },
};

export const HANDLING_FLAGS: Record<HandlingFlag, IconLabel> = {
  fragile: { label: 'Fragile', icon: 'glass-fragile' },
  dismantle: { label: 'Dismantle', icon: 'screwdriver' },
  heavy: { label: 'Heavy', icon: 'weight' },
};

export const SCAN_NOTE_LABELS: Record<ScanNote, string> = {
  fixture: 'Fixture',
  wallMounted: 'Fixed to the wall',
  fittedUnit: 'Fitted unit',
  maybeBuiltIn: 'May be built in',
};
