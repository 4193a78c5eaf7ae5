import { ROOM_TYPES } from '@/data/roomTypes';
import type { Room, RoomType } from '@/types/room';
import { createUniqueName } from '@/utils/createUniqueName';

export function createDefaultRoomName(type: RoomType, rooms: Pick<Room, 'name'>[]): string {
  return createUniqueName(type === 'other' ? 'Room' : ROOM_TYPES[type].label, rooms);
}

/** Returns true for a name such as "Bedroom" or "Bedroom 2" on a room of that type. */
export function hasDefaultName({ name, type }: Pick<Room, 'name' | 'type'>): boolean {
  return name.replace(/ \d+$/, '') === createDefaultRoomName(type, []);
}

/** Returns an empty manual room whose default name differs from those of `existingRooms`. */
export function createRoom(id: string, type: RoomType, existingRooms: Room[]): Room {
  return {
    id,
    name: createDefaultRoomName(type, existingRooms),
    type,
    source: 'manual',
    floorAreaM2: null,
    ceilingHeightM: null,
    isPartialScan: false,
    floorPlan: null,
    boxesSmall: 0,
    boxesMedium: 0,
    boxesLarge: 0,
    items: [],
  };
}
