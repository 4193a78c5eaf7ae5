import { copyRoom } from '@/domain/inventory/copyRoom';
import { createDefaultRoomName, createRoom, hasDefaultName } from '@/domain/inventory/createRoom';
import { estimateBoxes } from '@/domain/inventory/estimateBoxes';
import { selectJob, selectRoom } from '@/redux/selectors/jobs';
import type { AppThunk } from '@/redux/types';
import type { RoomReference } from '@/types/job';
import type { Room, RoomType } from '@/types/room';
import { createUniqueName } from '@/utils/createUniqueName';

import { editJob } from './editJob';
import { deleteWithUndo } from './undoDeletion';

type RoomChanges = Partial<Omit<Room, 'id'>>;

/**
 * Applies `edit` to a draft of the room. Returns false when it is missing or the edit is refused.
 */
export function editRoom(
  reference: RoomReference,
  edit: (draft: Room, rooms: Room[]) => void,
): AppThunk<boolean> {
  return (dispatch, getState) =>
    selectRoom(getState(), reference) !== undefined &&
    dispatch(
      editJob(reference.jobId, ({ rooms }) => {
        const room = rooms.find(({ id }) => id === reference.roomId);
        if (room) edit(room, rooms);
      }),
    );
}

/** Appends a room with a default name. Returns its id, or null when it is refused. */
export function addRoom(
  jobId: string,
  type: RoomType,
  fields: RoomChanges = {},
): AppThunk<string | null> {
  return (dispatch, _getState, { createId }) => {
    const roomId = createId();
    const isAdded = dispatch(
      editJob(jobId, ({ rooms }) => rooms.push({ ...createRoom(roomId, type, rooms), ...fields })),
    );
    return isAdded ? roomId : null;
  };
}

export function updateRoom(reference: RoomReference, changes: RoomChanges): AppThunk<boolean> {
  return editRoom(reference, (room) => Object.assign(room, changes));
}

/** Sets the room's type. A default name follows the type, and a name that the user typed stays. */
export function setRoomType(reference: RoomReference, type: RoomType): AppThunk<boolean> {
  return editRoom(reference, (room, rooms) => {
    if (room.type === type) return;
    if (hasDefaultName(room)) room.name = createDefaultRoomName(type, rooms);
    room.type = type;
  });
}

/** Replaces the room's box counts with the estimate for its type and floor area. */
export function addBoxEstimate(reference: RoomReference): AppThunk<boolean> {
  return editRoom(reference, (room) =>
    Object.assign(room, estimateBoxes(room.type, room.floorAreaM2)),
  );
}

/** Adds one medium box. */
export function addBox(reference: RoomReference): AppThunk<boolean> {
  return editRoom(reference, (room) => {
    room.boxesMedium += 1;
  });
}

/** Removes one box: a medium one while there are any, then a small one, then a large one. */
export function removeBox(reference: RoomReference): AppThunk<boolean> {
  return editRoom(reference, (room) => {
    if (room.boxesMedium > 0) room.boxesMedium -= 1;
    else if (room.boxesSmall > 0) room.boxesSmall -= 1;
    else if (room.boxesLarge > 0) room.boxesLarge -= 1;
  });
}

/** Inserts a copy after the room. Returns the id of the copy, or null when it is refused. */
export function duplicateRoom(reference: RoomReference): AppThunk<string | null> {
  return (dispatch, getState, { createId }) => {
    const rooms = selectJob(getState(), reference.jobId)?.rooms ?? [];
    const room = selectRoom(getState(), reference);
    if (!room) return null;

    const name = hasDefaultName(room)
      ? createDefaultRoomName(room.type, rooms)
      : createUniqueName(room.name, rooms);
    const copy = { ...copyRoom(room, createId), name };
    const isAdded = dispatch(
      editJob(reference.jobId, (job) => job.rooms.splice(rooms.indexOf(room) + 1, 0, copy)),
    );
    return isAdded ? copy.id : null;
  };
}

/** Deletes the room with its items and ticks, and shows a toast with Undo. */
export function deleteRoom(reference: RoomReference): AppThunk {
  return (dispatch, getState) => {
    const rooms = selectJob(getState(), reference.jobId)?.rooms ?? [];
    const room = selectRoom(getState(), reference);
    if (!room) return;

    const index = rooms.indexOf(room);
    const removeRoom = editJob(reference.jobId, (job) => job.rooms.splice(index, 1));
    dispatch(deleteWithUndo(removeRoom, { ...reference, kind: 'room', room, index }));
  };
}
