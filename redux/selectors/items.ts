import { weakMapMemoize } from '@reduxjs/toolkit';

import { calculateRoomVolume } from '@/domain/inventory/volume';
import type { RootState } from '@/redux/types';
import type { Item } from '@/types/item';
import type { ItemReference, RoomReference } from '@/types/job';
import type { BoxCounts } from '@/types/room';
import { indexById } from '@/utils/indexById';

import { selectRoom } from './jobs';
import { selectBoxSizes } from './tables';

// Every mounted row looks up its item after each edit, so a linear search would be quadratic.
const indexItems = weakMapMemoize(indexById<Item>);

export function selectItem(state: RootState, reference: ItemReference): Item | undefined {
  const room = selectRoom(state, reference);
  return room && indexItems(room.items).get(reference.itemId);
}

export function selectRoomVolume(state: RootState, reference: RoomReference): number {
  const room = selectRoom(state, reference);
  return room ? calculateRoomVolume(room, selectBoxSizes(state)) : 0;
}

/** Returns a new object each time. Compare it with `shallowEqual`. */
export function selectBoxCounts(state: RootState, reference: RoomReference): BoxCounts | undefined {
  const room = selectRoom(state, reference);
  if (!room) return undefined;
  const { boxesSmall, boxesMedium, boxesLarge } = room;
  return { boxesSmall, boxesMedium, boxesLarge };
}
