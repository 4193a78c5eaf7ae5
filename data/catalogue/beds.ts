import type { PieceRow } from '@/types/catalogue';

// prettier-ignore
export const BEDS = [
  ['single-bed', 'Single bed', 'bed', 'bed-single-outline', 200, 95, 53, 'twin bed'],
  ['double-bed', 'Double bed', 'bed', 'bed-double-outline', 200, 145, 62, 'queen bed', 'full bed'],
  ['king-bed', 'King bed', 'bed', 'bed-king-outline', 205, 160, 60, 'super king'],
  ['bunk-bed', 'Bunk bed', 'bed', 'bunk-bed-outline', 200, 100, 100, 'cabin bed', 'loft bed'],
  ['single-mattress', 'Single mattress', 'bed', 'layers-outline', 190, 90, 23, 'twin mattress'],
  ['double-mattress', 'Double mattress', 'bed', 'layers-outline', 200, 140, 25, 'queen mattress'],
  ['headboard', 'Headboard', 'bed', 'bed-queen-outline', 155, 15, 122],
  ['bedding', 'Bedding', 'other', 'layers-triple-outline', 100, 60, 50, 'duvet', 'pillows', 'linen'],
  ['cot', 'Cot', 'bed', 'cradle-outline', 140, 75, 43, 'crib'],
  ['toddler-bed', 'Toddler bed', 'bed', 'bed-outline', 150, 76, 60, 'child’s bed'],
] as const satisfies PieceRow[];
