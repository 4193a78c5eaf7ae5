import { PIECES_BY_ID } from '@/data/catalogue';
import type { Piece } from '@/types/item';

/** Returns the pieces of `pieceIds` in order. An id whose own entry was removed is skipped. */
export function getPieces(pieceIds: string[], customPieces: Piece[] = []): Piece[] {
  return pieceIds.flatMap(
    (pieceId) => PIECES_BY_ID.get(pieceId) ?? customPieces.find(({ id }) => id === pieceId) ?? [],
  );
}
