import type { CataloguePiece, PieceRow } from '@/types/catalogue';

import { APPLIANCES } from './appliances';
import { BEDS } from './beds';
import { CONTAINERS } from './containers';
import { FURNISHINGS } from './furnishings';
import { OUTDOOR } from './outdoor';
import { SEATING } from './seating';
import { STORAGE } from './storage';
import { TABLES } from './tables';

const PIECE_ROWS = [
  ...SEATING,
  ...TABLES,
  ...BEDS,
  ...STORAGE,
  ...APPLIANCES,
  ...FURNISHINGS,
  ...OUTDOOR,
  ...CONTAINERS,
];

/** Items store these ids as `catalogueId`, so an id must never be renamed. */
export type PieceId = (typeof PIECE_ROWS)[number][0];

function createPiece(row: PieceRow): CataloguePiece {
  const [id, name, category, icon, lengthCm, widthCm, heightCm, ...synonyms] = row;
  return { id, name, category, icon, lengthCm, widthCm, heightCm, synonyms };
}

export const CATALOGUE = PIECE_ROWS.map(createPiece);

export const PIECES_BY_ID = new Map(CATALOGUE.map((piece) => [piece.id, piece]));
