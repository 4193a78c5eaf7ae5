import type { PieceRow } from '@/types/catalogue';

// prettier-ignore
export const FURNISHINGS = [
  ['floor-lamp', 'Floor lamp', 'other', 'floor-lamp-outline', 32, 32, 156, 'light', 'standard lamp'],
  ['table-lamp', 'Table lamp', 'other', 'lamp-outline', 38, 38, 59, 'light', 'desk lamp'],
  ['chandelier', 'Chandelier', 'other', 'chandelier', 68, 68, 70, 'ceiling light'],
  ['large-rug', 'Large rug', 'other', 'rug', 245, 32, 32, 'carpet'],
  ['small-rug', 'Small rug', 'other', 'rug', 160, 23, 23, 'carpet', 'runner'],
  ['small-picture', 'Small picture', 'other', 'image-outline', 75, 14, 60, 'painting', 'artwork'],
  ['large-picture', 'Large picture', 'other', 'image-frame', 125, 14, 90, 'painting', 'artwork'],
  ['mirror', 'Large mirror', 'other', 'mirror-rectangle', 160, 11, 72],
  ['plant', 'Large plant', 'other', 'sprout-outline', 38, 38, 110, 'pot plant', 'planter'],
  ['grandfather-clock', 'Tall clock', 'other', 'clock-outline', 60, 40, 212, 'grandfather clock'],
  ['upright-piano', 'Upright piano', 'other', 'piano', 165, 78, 143],
  ['grand-piano', 'Grand piano', 'other', 'piano', 180, 152, 102, 'baby grand'],
  ['guitar', 'Guitar', 'other', 'guitar-acoustic', 110, 45, 15, 'instrument'],
  ['aquarium', 'Aquarium', 'other', 'fishbowl-outline', 100, 42, 120, 'fish tank'],
  ['bin', 'Bin', 'other', 'trash-can-outline', 48, 48, 86, 'trash can', 'dustbin'],
  ['ironing-board', 'Ironing board', 'other', 'iron-board', 155, 45, 16],
  ['clothes-airer', 'Clothes airer', 'other', 'tshirt-crew-outline', 130, 60, 10, 'drying rack'],
  ['pushchair', 'Pushchair', 'other', 'baby-carriage', 95, 60, 53, 'stroller', 'pram', 'buggy'],
  ['coat-stand', 'Coat stand', 'other', 'coat-rack', 32, 32, 180, 'coat rack'],
  ['laundry-basket', 'Laundry basket', 'other', 'basket-outline', 50, 44, 65, 'hamper'],
  ['whiteboard', 'Whiteboard', 'other', 'presentation', 150, 8, 95, 'flip chart', 'noticeboard'],
] as const satisfies PieceRow[];
