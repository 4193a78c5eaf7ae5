import type { Room } from '@/types/room';

/** Returns `room` with new room and item ids. Each plan piece refers to the copy of its item. */
export function copyRoom(room: Room, createId: () => string): Room {
  const items = room.items.map((item) => ({ ...item, id: createId() }));
  const copiedIds = new Map(room.items.map((item, index) => [item.id, items[index]?.id]));
  const floorPlan = room.floorPlan && {
    ...room.floorPlan,
    pieces: room.floorPlan.pieces.flatMap((piece) => {
      const itemId = copiedIds.get(piece.itemId);
      return itemId === undefined ? [] : { ...piece, itemId };
    }),
  };
  return { ...room, id: createId(), items, floorPlan };
}
