import type { PieceRow } from '@/types/catalogue';

// prettier-ignore
export const CONTAINERS = [
  ['book-box', 'Book box', 'other', 'book-multiple-outline', 42, 32, 31, 'carton'],
  ['extra-large-box', 'Extra-large box', 'other', 'package-variant-closed', 56, 56, 54, 'linen', 'dish pack'],
  ['wardrobe-carton', 'Wardrobe carton', 'other', 'hanger', 51, 46, 121, 'hanging box'],
  ['picture-carton', 'Picture carton', 'other', 'image-multiple-outline', 110, 13, 79, 'mirror box'],
  ['crate', 'Plastic crate', 'other', 'archive-outline', 68, 44, 33, 'tote', 'storage box'],
  ['suitcase', 'Suitcase', 'other', 'bag-suitcase-outline', 78, 52, 31, 'luggage', 'bag'],
] as const satisfies PieceRow[];
