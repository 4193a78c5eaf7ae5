import type { PieceRow } from '@/types/catalogue';

// prettier-ignore
export const OUTDOOR = [
  ['bicycle', 'Bicycle', 'other', 'bicycle', 175, 29, 100, 'bike'],
  ['motorcycle', 'Motorcycle', 'other', 'motorbike', 205, 72, 111, 'motorbike', 'moped', 'scooter'],
  ['lawn-mower', 'Lawn mower', 'other', 'mower', 100, 52, 77, 'lawnmower'],
  ['ride-on-mower', 'Ride-on mower', 'other', 'tractor-variant', 150, 78, 91, 'lawn tractor'],
  ['wheelbarrow', 'Wheelbarrow', 'other', 'wheel-barrow', 120, 55, 52],
  ['toolbox', 'Toolbox', 'other', 'toolbox-outline', 68, 40, 42, 'tool chest'],
  ['step-ladder', 'Step ladder', 'other', 'ladder', 185, 52, 18, 'steps'],
  ['extension-ladder', 'Extension ladder', 'other', 'ladder', 350, 46, 20],
  ['garden-tools', 'Garden tools', 'other', 'shovel', 160, 42, 30, 'spade', 'rake'],
  ['barbecue', 'Barbecue', 'other', 'grill-outline', 72, 56, 100, 'BBQ', 'grill'],
  ['parasol', 'Parasol', 'other', 'umbrella-beach-outline', 220, 30, 30, 'patio umbrella'],
  ['trampoline', 'Trampoline', 'other', 'gymnastics', 185, 95, 80],
  ['tyres', 'Set of tyres', 'other', 'tire', 65, 65, 85, 'tires', 'wheels'],
  ['camping-gear', 'Camping gear', 'other', 'tent', 90, 55, 45, 'tent'],
  ['skis', 'Skis', 'other', 'ski', 185, 28, 20, 'snowboard'],
  ['golf-bag', 'Golf bag', 'other', 'golf', 35, 35, 120, 'clubs'],
  ['treadmill', 'Treadmill', 'other', 'run', 85, 72, 140, 'running machine'],
  ['exercise-bike', 'Exercise bike', 'other', 'bike', 75, 40, 104, 'spin bike'],
  ['cross-trainer', 'Cross trainer', 'other', 'dumbbell', 110, 48, 135, 'elliptical', 'gym'],
  ['pool-table', 'Pool table', 'table', 'billiards', 225, 125, 80, 'billiards', 'snooker'],
  ['table-tennis-table', 'Table tennis', 'table', 'table-tennis', 153, 48, 155, 'ping-pong'],
] as const satisfies PieceRow[];
