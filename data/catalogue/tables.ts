import type { PieceRow } from '@/types/catalogue';

// prettier-ignore
export const TABLES = [
  ['coffee-table', 'Coffee table', 'table', 'table-furniture', 110, 60, 45],
  ['side-table', 'Side table', 'table', 'stool-outline', 50, 50, 56, 'end table', 'lamp table'],
  ['bureau', 'Bureau', 'table', 'desk', 120, 65, 140, 'writing desk', 'secretary'],
  ['dining-table-4-seat', '4-seat table', 'table', 'table-chair', 100, 80, 75, 'dining table'],
  ['dining-table-6-seat', '6-seat table', 'table', 'table-chair', 140, 80, 74, 'dining table'],
  ['dining-table-8-seat', '8-seat table', 'table', 'table-chair', 180, 90, 74, 'dining table'],
  ['serving-trolley', 'Serving trolley', 'table', 'room-service-outline', 80, 45, 78, 'bar cart'],
  ['kitchen-table', 'Kitchen table', 'table', 'table-chair', 80, 72, 74, 'breakfast table'],
  ['bedside-table', 'Bedside table', 'table', 'file-cabinet', 60, 50, 66, 'nightstand'],
  ['dressing-table', 'Dressing table', 'table', 'mirror', 100, 45, 130, 'vanity'],
  ['changing-table', 'Changing table', 'table', 'human-baby-changing-table', 75, 52, 88],
  ['child-desk', 'Child’s desk', 'table', 'desk', 115, 62, 72],
  ['console-table', 'Console table', 'table', 'table-furniture', 120, 38, 80, 'hall table'],
  ['desk', 'Desk', 'table', 'desk', 140, 68, 74, 'workstation'],
  ['large-desk', 'Large desk', 'table', 'desk', 175, 80, 74, 'workstation'],
  ['meeting-table', 'Meeting table', 'table', 'table-furniture', 240, 100, 74, 'conference table', 'boardroom'],
  ['workbench', 'Workbench', 'table', 'tools', 145, 60, 87],
  ['garden-table', 'Garden table', 'table', 'table-picnic', 100, 70, 73, 'patio table'],
] as const satisfies PieceRow[];
