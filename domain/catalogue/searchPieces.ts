import { matchSorter } from 'match-sorter';

import { CATALOGUE } from '@/data/catalogue';
import type { Piece } from '@/types/item';

/** Returns the own and built-in pieces whose name or synonyms contain every word of `query`. */
export function searchPieces(query: string, customPieces: Piece[]): Piece[] {
  const words = query.split(/[\s,]+/).filter((word) => word !== '');
  // The first word is applied last, so that it decides the order.
  return words.reduceRight<Piece[]>(
    (pieces, word) =>
      matchSorter(pieces, word, {
        keys: ['name', { key: 'synonyms', maxRanking: matchSorter.rankings.WORD_STARTS_WITH }],
        threshold: matchSorter.rankings.CONTAINS,
        // The default tie-breaker, `localeCompare`, is slow on Hermes.
        baseSort: (first, second) => first.index - second.index,
      }),
    [...customPieces, ...CATALOGUE],
  );
}
