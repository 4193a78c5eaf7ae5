import type { Item, Piece } from '@/types/item';

/** Returns the fields that a catalogue piece and its item rows have in common. */
export function getPieceFields(piece: Omit<Piece, 'id'>): Omit<Piece, 'id'> {
  const { name, category, lengthCm, widthCm, heightCm } = piece;
  return { name, category, lengthCm, widthCm, heightCm };
}

/** Returns the rows that were added from the tile of `pieceId` and are still switched on. */
export function getPieceRows(items: Item[], pieceId: string): Item[] {
  return items.filter((item) => item.catalogueId === pieceId && item.included && !item.detected);
}

export function countPieceUnits(items: Item[], pieceId: string): number {
  return getPieceRows(items, pieceId).reduce((unitCount, item) => unitCount + item.qty, 0);
}

export function hasSameNameAndSize(first: Omit<Piece, 'id'>, second: Omit<Piece, 'id'>): boolean {
  return (
    first.name === second.name &&
    first.lengthCm === second.lengthCm &&
    first.widthCm === second.widthCm &&
    first.heightCm === second.heightCm
  );
}
