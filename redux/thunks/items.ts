import { selectItem } from '@/redux/selectors/items';
import { selectRoom } from '@/redux/selectors/jobs';
import type { AppThunk } from '@/redux/types';
import type { Item } from '@/types/item';
import type { ItemReference, RoomReference } from '@/types/job';

import { editRoom } from './rooms';
import { deleteWithUndo } from './undoDeletion';

/** Appends a row that the user entered. Returns its id, or null when it is refused. */
export function addItem(
  reference: RoomReference,
  fields: Omit<Item, 'id' | 'detected'>,
): AppThunk<string | null> {
  return (dispatch, _getState, { createId }) => {
    const item: Item = { ...fields, id: createId(), detected: false };
    return dispatch(editRoom(reference, (room) => room.items.push(item))) ? item.id : null;
  };
}

/** Applies `changes`. Any edit also confirms an uncertain detection. */
export function updateItem(
  reference: ItemReference,
  changes: Partial<Omit<Item, 'id'>>,
): AppThunk<boolean> {
  return editRoom(reference, (room) => {
    const item = room.items.find(({ id }) => id === reference.itemId);
    if (!item) return;
    Object.assign(item, changes);
    delete item.needsCheck;
  });
}

export function toggleItem(reference: ItemReference): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState(), reference);
    if (item) dispatch(updateItem(reference, { included: !item.included }));
  };
}

/** Marks an uncertain detection as checked, and changes nothing else. */
export function confirmItem(reference: ItemReference): AppThunk<boolean> {
  return updateItem(reference, {});
}

/** Moves the row at `fromIndex` to `toIndex`. An index outside the list changes nothing. */
export function moveItem(
  reference: RoomReference,
  fromIndex: number,
  toIndex: number,
): AppThunk<boolean> {
  return editRoom(reference, ({ items }) => {
    if (!items[fromIndex] || !items[toIndex]) return;
    items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
  });
}

/** Deletes the row and its ticks, and shows a toast with Undo. Its plan pieces stay, for Undo. */
export function deleteItem(reference: ItemReference): AppThunk {
  return (dispatch, getState) => {
    const { jobId, roomId, itemId } = reference;
    const items = selectRoom(getState(), reference)?.items ?? [];
    const index = items.findIndex(({ id }) => id === itemId);
    const item = items[index];
    if (!item) return;

    const removeItem = editRoom(reference, (room) => room.items.splice(index, 1));
    dispatch(deleteWithUndo(removeItem, { jobId, roomId, kind: 'item', item, index }));
  };
}
