import { rankings } from 'match-sorter';

import { CATALOGUE } from '@/data/catalogue';
import type { Piece } from '@/types/item';
import { filterByWords } from '@/utils/filterByWords';
import { rankByWords } from '@/utils/rankByWords';

function getPieceText({ name, synonyms = [] }: Piece & { synonyms?: string[] }): string {
  return `${name} ${synonyms.join(' ')}`;
}

/** Returns the custom and built-in pieces whose name or synonyms contain every word of `query`. */
export function searchPieces(query: string, customPieces: Piece[]): Piece[] {
  const words = query.split(/[\s,]+/).filter((word) => word !== '');
  // Ranking costs several times as much as matching, so only the matches are ranked.
  const matches = filterByWords([...customPieces, ...CATALOGUE], words.join(' '), getPieceText);
  // Reversed, so that the first word decides the order.
  return rankByWords<Piece>([...matches], words.reverse(), {
    keys: ['name', { key: 'synonyms', maxRanking: rankings.WORD_STARTS_WITH }],
    threshold: rankings.CONTAINS,
  });
}
