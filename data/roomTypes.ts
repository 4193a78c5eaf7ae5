import type { IconName } from '@/types/icon';
import type { RoomType } from '@/types/room';

interface RoomTypeDetails {
  label: string;
  icon: IconName;
  /** Boxes in a room of `typicalAreaM2`: the middle of the range in movers' tables. */
  typicalBoxCount: number;
  typicalAreaM2: number;
}

export const ROOM_TYPES: Record<RoomType, RoomTypeDetails> = {
  livingRoom: {
    label: 'Living room',
    icon: 'sofa-outline',
    typicalBoxCount: 12,
    typicalAreaM2: 22,
  },
  bedroom: { label: 'Bedroom', icon: 'bed-double-outline', typicalBoxCount: 14, typicalAreaM2: 13 },
  kitchen: { label: 'Kitchen', icon: 'stove', typicalBoxCount: 15, typicalAreaM2: 12 },
  diningRoom: { label: 'Dining room', icon: 'table-chair', typicalBoxCount: 7, typicalAreaM2: 14 },
  bathroom: { label: 'Bathroom', icon: 'bathtub-outline', typicalBoxCount: 4, typicalAreaM2: 6 },
  hall: { label: 'Hall', icon: 'door', typicalBoxCount: 4, typicalAreaM2: 8 },
  office: { label: 'Office', icon: 'desk', typicalBoxCount: 12, typicalAreaM2: 11 },
  nursery: { label: 'Nursery', icon: 'teddy-bear', typicalBoxCount: 10, typicalAreaM2: 10 },
  utility: { label: 'Utility', icon: 'washing-machine', typicalBoxCount: 6, typicalAreaM2: 6 },
  garage: { label: 'Garage', icon: 'garage-variant', typicalBoxCount: 15, typicalAreaM2: 18 },
  garden: { label: 'Garden', icon: 'tree-outline', typicalBoxCount: 3, typicalAreaM2: 80 },
  loft: { label: 'Loft', icon: 'home-roof', typicalBoxCount: 15, typicalAreaM2: 20 },
  other: { label: 'Other', icon: 'floor-plan', typicalBoxCount: 6, typicalAreaM2: 12 },
};
