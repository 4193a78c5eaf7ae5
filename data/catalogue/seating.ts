import type { PieceRow } from '@/types/catalogue';

// prettier-ignore
export const SEATING = [
  ['sofa-2-seat', '2-seat sofa', 'sofa', 'sofa-outline', 150, 85, 78, 'couch', 'settee', 'loveseat'],
  ['sofa-3-seat', '3-seat sofa', 'sofa', 'sofa-outline', 205, 88, 78, 'couch', 'settee'],
  ['corner-sofa', 'Corner sofa', 'sofa', 'sofa', 350, 90, 80, 'couch', 'settee', 'sectional'],
  ['sofa-bed', 'Sofa bed', 'sofa', 'bed-queen-outline', 200, 95, 90, 'couch', 'futon', 'sleeper'],
  ['armchair', 'Armchair', 'chair', 'sofa-single-outline', 90, 88, 90, 'easy chair'],
  ['recliner', 'Recliner', 'chair', 'seat-recline-extra', 85, 80, 97, 'armchair'],
  ['occasional-chair', 'Occasional chair', 'chair', 'seat-outline', 70, 70, 82, 'accent chair', 'tub chair'],
  ['footstool', 'Footstool', 'chair', 'bench', 65, 55, 44, 'ottoman', 'pouffe'],
  ['piano-stool', 'Piano stool', 'chair', 'stool-outline', 62, 36, 50],
  ['dining-chair', 'Dining chair', 'chair', 'seat-outline', 45, 50, 90, 'kitchen chair'],
  ['carver-chair', 'Chair with arms', 'chair', 'seat', 55, 50, 90, 'carver', 'dining chair'],
  ['bench', 'Bench', 'chair', 'bench', 180, 45, 48, 'pew'],
  ['bar-stool', 'Bar stool', 'chair', 'stool-outline', 42, 42, 85],
  ['high-chair', 'High chair', 'chair', 'chair-school', 52, 30, 92, 'baby chair'],
  ['office-chair', 'Office chair', 'chair', 'chair-rolling', 55, 53, 90, 'desk chair', 'swivel chair'],
  ['garden-chair', 'Garden chair', 'chair', 'seat-outline', 55, 35, 88, 'patio chair', 'deckchair'],
  ['garden-bench', 'Garden bench', 'chair', 'bench-back', 120, 42, 80, 'patio bench'],
] as const satisfies PieceRow[];
