import type { RoomType } from '@/types/room';

import type { PieceId } from '.';

/** The catalogue tab of each room type, likeliest piece first. */
// prettier-ignore
export const LIKELY_PIECE_IDS: Record<RoomType, PieceId[]> = {
  livingRoom: [
    'sofa-3-seat', 'sofa-2-seat', 'corner-sofa', 'armchair', 'coffee-table', 'side-table',
    'large-tv', 'tv-stand', 'large-bookcase', 'floor-lamp', 'table-lamp', 'large-rug',
    'large-picture', 'plant', 'small-bookcase', 'sideboard', 'footstool', 'mirror',
    'dining-table-4-seat', 'dining-chair', 'sofa-bed', 'recliner', 'occasional-chair',
    'display-cabinet', 'wall-unit', 'small-tv', 'small-rug', 'small-picture', 'stereo', 'speakers',
    'drinks-cabinet', 'bureau', 'chandelier', 'upright-piano', 'grand-piano', 'piano-stool',
    'guitar', 'grandfather-clock', 'aquarium',
  ],
  bedroom: [
    'double-bed', 'king-bed', 'single-bed', 'wardrobe-2-door', 'wardrobe-3-door', 'bedside-table',
    'large-drawers', 'small-drawers', 'wardrobe-carton', 'mirror', 'dressing-table', 'table-lamp',
    'desk', 'office-chair', 'small-tv', 'wardrobe-1-door', 'bedding', 'blanket-box',
    'small-bookcase', 'occasional-chair', 'laundry-basket', 'bunk-bed', 'double-mattress',
    'single-mattress', 'headboard', 'triple-dresser', 'suitcase', 'small-rug', 'floor-lamp',
    'large-picture', 'sofa-bed', 'fan',
  ],
  kitchen: [
    'fridge-freezer', 'washing-machine', 'dishwasher', 'cooker', 'microwave', 'tumble-dryer',
    'kitchen-table', 'dining-chair', 'bar-stool', 'bin', 'vacuum-cleaner', 'ironing-board',
    'small-fridge', 'side-by-side-fridge', 'us-fridge', 'chest-freezer', 'range-cooker',
    'coffee-machine', 'welsh-dresser', 'high-chair', 'serving-trolley', 'wine-rack', 'base-unit',
    'wall-cupboard', 'water-cooler', 'extra-large-box',
  ],
  diningRoom: [
    'dining-table-6-seat', 'dining-table-4-seat', 'dining-table-8-seat', 'dining-chair',
    'carver-chair', 'sideboard', 'display-cabinet', 'bench', 'welsh-dresser', 'china-cabinet',
    'large-rug', 'large-picture', 'mirror', 'floor-lamp', 'plant', 'drinks-cabinet',
    'serving-trolley', 'wine-rack', 'chandelier', 'high-chair', 'upright-piano',
  ],
  bathroom: [
    'bathroom-cabinet', 'laundry-basket', 'mirror', 'washing-machine', 'tumble-dryer', 'bin',
    'small-drawers', 'clothes-airer', 'shelving-unit', 'plant', 'small-rug', 'changing-table',
  ],
  hall: [
    'shoe-cabinet', 'coat-stand', 'console-table', 'mirror', 'bench', 'small-drawers', 'small-rug',
    'large-picture', 'plant', 'vacuum-cleaner', 'pushchair', 'bicycle', 'table-lamp',
    'small-bookcase', 'wardrobe-1-door', 'laundry-basket', 'blanket-box', 'grandfather-clock',
  ],
  office: [
    'desk', 'large-desk', 'office-chair', 'computer', 'monitor', 'printer', 'desk-pedestal',
    'filing-cabinet', 'tall-filing-cabinet', 'large-bookcase', 'office-cupboard',
    'occasional-chair', 'meeting-table', 'whiteboard', 'crate', 'small-bookcase', 'table-lamp',
    'plant', 'book-box', 'large-copier', 'small-copier', 'bin', 'small-safe', 'large-safe',
    'locker', 'server-rack', 'water-cooler', 'sofa-bed', 'bureau',
  ],
  nursery: [
    'cot', 'toddler-bed', 'single-bed', 'small-drawers', 'wardrobe-2-door', 'toy-chest',
    'changing-table', 'child-desk', 'small-bookcase', 'bunk-bed', 'armchair', 'small-rug',
    'pushchair', 'high-chair', 'bedside-table', 'wardrobe-1-door', 'table-lamp', 'crate', 'bedding',
  ],
  utility: [
    'washing-machine', 'tumble-dryer', 'chest-freezer', 'ironing-board', 'vacuum-cleaner',
    'laundry-basket', 'clothes-airer', 'shelving-unit', 'small-fridge', 'step-ladder', 'bin',
    'toolbox', 'us-washer', 'dishwasher', 'base-unit', 'wall-cupboard', 'crate', 'fan',
  ],
  garage: [
    'bicycle', 'lawn-mower', 'garden-tools', 'step-ladder', 'toolbox', 'shelving-unit', 'workbench',
    'crate', 'barbecue', 'garden-table', 'garden-chair', 'chest-freezer', 'extension-ladder',
    'wheelbarrow', 'suitcase', 'tyres', 'motorcycle', 'camping-gear', 'golf-bag', 'skis',
    'exercise-bike', 'treadmill', 'cross-trainer', 'ride-on-mower', 'table-tennis-table',
    'pool-table',
  ],
  garden: [
    'garden-table', 'garden-chair', 'barbecue', 'plant', 'garden-bench', 'parasol', 'lawn-mower',
    'garden-tools', 'wheelbarrow', 'bicycle', 'trampoline', 'bin', 'step-ladder',
    'extension-ladder', 'ride-on-mower', 'table-tennis-table',
  ],
  loft: [
    'suitcase', 'crate', 'book-box', 'extra-large-box', 'shelving-unit', 'blanket-box',
    'camping-gear', 'picture-carton', 'small-rug', 'single-mattress', 'cot', 'toy-chest', 'skis',
    'golf-bag', 'fan', 'small-drawers', 'dining-chair', 'pushchair',
  ],
  other: [
    'shelving-unit', 'crate', 'suitcase', 'armchair', 'side-table', 'dining-chair', 'desk',
    'large-bookcase', 'small-drawers', 'sofa-2-seat', 'floor-lamp', 'plant', 'book-box',
    'extra-large-box', 'wardrobe-carton', 'picture-carton', 'exercise-bike', 'treadmill',
    'cross-trainer', 'pool-table', 'upright-piano',
  ],
};

/** Common pieces that RoomPlan has no category for, and so never detects. */
export const UNDETECTABLE_PIECE_IDS: PieceId[] = [
  'floor-lamp',
  'table-lamp',
  'large-rug',
  'large-picture',
  'plant',
  'mirror',
];
