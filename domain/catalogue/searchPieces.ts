import { rankings } from 'match-sorter';

import { CATALOGUE } from '@/data/catalogue';
import type { Piece } from '@/types/item';
import { rankByWords } from '@/utils/rankByWords';

/** Returns the own and built-in pieces whose name or synonyms contain every word of `query`. */
export function searchPieces(query: string, customPieces: Piece[]): Piece[] {
  const words = query.split(/[\s,]+/).filter((word) => word !== '');
  // Reversed, so that the first word decides the order.
  return rankByWords<Piece>([...customPieces, ...CATALOGUE], words.reverse(), {
    keys: ['name', { key: 'synonyms', maxRanking: rankings.WORD_STARTS_WITH }],
    threshold: rankings.CONTAINS,
  });
}
