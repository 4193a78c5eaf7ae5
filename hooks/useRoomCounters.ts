import { countPieceUnits } from '@/domain/catalogue/pieceRows';
import { countBoxes } from '@/domain/inventory/boxes';
import { estimateBoxes } from '@/domain/inventory/estimateBoxes';
import { selectRoom } from '@/redux/selectors/jobs';
import { addPiece, removePiece } from '@/redux/thunks/pieces';
import { addBox, addBoxEstimate, removeBox } from '@/redux/thunks/rooms';
import type { AppThunk } from '@/redux/types';
import type { Piece } from '@/types/item';
import type { RoomReference } from '@/types/job';
import type { Room } from '@/types/room';

import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

interface Counter {
  count: number;
  onAdd(): void;
  onRemove(): void;
}

function useRoomCount(reference: RoomReference, countRoom: (room: Room) => number): number {
  return useAppSelector((state) => {
    const room = selectRoom(state, reference);
    return room ? countRoom(room) : 0;
  });
}

/** Confirms each tap with haptic feedback, because the user is not looking at the screen. */
function useHapticDispatch(): (thunk: AppThunk<unknown>) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return (thunk) => {
    if (dispatch(thunk) === false) haptics.signalWarning();
    else haptics.signalSelection();
  };
}

/** Counts, adds and removes units of a catalogue piece in a room. */
export function usePieceCounter(reference: RoomReference, piece: Piece): Counter {
  const dispatch = useHapticDispatch();
  return {
    count: useRoomCount(reference, (room) => countPieceUnits(room.items, piece.id)),
    onAdd: () => dispatch(addPiece(reference, piece)),
    onRemove: () => dispatch(removePiece(reference, piece)),
  };
}

/** Counts a room's boxes of all sizes. While there are none, `onAdd` adds `estimatedCount`. */
export function useBoxCounter(reference: RoomReference): Counter & { estimatedCount: number } {
  const dispatch = useHapticDispatch();
  const count = useRoomCount(reference, countBoxes);
  return {
    count,
    estimatedCount: useRoomCount(reference, (room) =>
      countBoxes(estimateBoxes(room.type, room.floorAreaM2)),
    ),
    onAdd: () => dispatch(count === 0 ? addBoxEstimate(reference) : addBox(reference)),
    onRemove: () => dispatch(removeBox(reference)),
  };
}
