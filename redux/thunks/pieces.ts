import { getPieceFields, getPieceRows, hasSameNameAndSize } from '@/domain/catalogue/pieceRows';
import { selectRoom } from '@/redux/selectors/jobs';
import { selectSettings } from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { Piece } from '@/types/item';
import type { RoomReference } from '@/types/job';
import { SETTINGS_LIMITS } from '@/types/limits';

import { addItem, deleteItem, updateItem } from './items';
import { editRoom } from './rooms';

function markPieceRecent(pieceId: string): AppThunk {
  return (dispatch, getState) => {
    const { recentPieceIds } = selectSettings(getState());
    if (recentPieceIds[0] === pieceId) return;
    const pieceIds = [...new Set([pieceId, ...recentPieceIds])];
    dispatch(
      updateSettings({ recentPieceIds: pieceIds.slice(0, SETTINGS_LIMITS.recentPieceCount) }),
    );
  };
}

/**
 * Adds one unit of `piece`: to its row if that has the catalogue name and size, or as a new row.
 */
export function addPiece(reference: RoomReference, piece: Piece): AppThunk<boolean> {
  return (dispatch, getState) => {
    const rows = getPieceRows(selectRoom(getState(), reference)?.items ?? [], piece.id);
    const row = rows.find((item) => hasSameNameAndSize(item, piece));
    const newRow = { ...getPieceFields(piece), catalogueId: piece.id, qty: 1, included: true };
    const isAdded = row
      ? dispatch(updateItem({ ...reference, itemId: row.id }, { qty: row.qty + 1 }))
      : dispatch(addItem(reference, newRow)) !== null;
    if (isAdded) dispatch(markPieceRecent(piece.id));
    return isAdded;
  };
}

/**
 * Removes one unit of `piece`. The last unit of a row that the user edited is deleted with Undo.
 */
export function removePiece(reference: RoomReference, piece: Piece): AppThunk {
  return (dispatch, getState) => {
    const items = selectRoom(getState(), reference)?.items ?? [];
    const row = getPieceRows(items, piece.id).at(-1);
    if (!row) return;

    const itemReference = { ...reference, itemId: row.id };
    const isEdited = !hasSameNameAndSize(row, piece) || row.note || row.handling?.length;
    if (row.qty > 1) dispatch(updateItem(itemReference, { qty: row.qty - 1 }));
    else if (isEdited) dispatch(deleteItem(itemReference));
    else dispatch(editRoom(reference, (room) => room.items.splice(items.indexOf(row), 1)));
  };
}

/**
 * Saves `fields` as a custom catalogue entry. Returns its id, or null when the catalogue is full.
 */
export function saveCustomPiece(fields: Omit<Piece, 'id'>): AppThunk<string | null> {
  return (dispatch, getState, { createId }) => {
    const { customPieces } = selectSettings(getState());
    const existingPiece = customPieces.find((piece) => hasSameNameAndSize(piece, fields));
    if (existingPiece) return existingPiece.id;

    if (customPieces.length >= SETTINGS_LIMITS.customPieceCount) {
      const message = `Your catalogue can have up to ${SETTINGS_LIMITS.customPieceCount} items.`;
      dispatch(showErrorToast(message));
      return null;
    }
    const id = createId();
    dispatch(
      updateSettings({ customPieces: [{ ...getPieceFields(fields), id }, ...customPieces] }),
    );
    return id;
  };
}

/** Removes a custom catalogue entry. Rows that were added from it stay in their rooms. */
export function deleteCustomPiece(pieceId: string): AppThunk {
  return (dispatch, getState) => {
    const { customPieces, recentPieceIds } = selectSettings(getState());
    dispatch(
      updateSettings({
        customPieces: customPieces.filter(({ id }) => id !== pieceId),
        recentPieceIds: recentPieceIds.filter((id) => id !== pieceId),
      }),
    );
  };
}
