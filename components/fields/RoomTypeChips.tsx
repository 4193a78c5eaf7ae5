import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ROOM_TYPES } from '@/data/roomTypes';
import { roomTypeSchema, type RoomType } from '@/types/room';

interface RoomTypeChipsProps {
  /** Without it, each chip is a button with an icon. */
  selectedType?: RoomType;
  onSelect(type: RoomType): void;
}

export function RoomTypeChips({ selectedType, onSelect }: RoomTypeChipsProps): ReactNode {
  return (
    <ChipGroup>
      {roomTypeSchema.options.map((type) => (
        <Chip
          key={type}
          role={selectedType ? 'radio' : 'button'}
          label={ROOM_TYPES[type].label}
          icon={selectedType ? undefined : ROOM_TYPES[type].icon}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipGroup>
  );
}
