import type { QuoteContent } from '@/types/quote';
import type { Formatter } from '@/utils/createFormatter';

import type { DocumentView } from './renderDocument';

/** A fact that was not entered has empty text, and is not printed. */
export function buildMoveFacts(
  { moveDate, distanceKm }: QuoteContent['job'],
  totalVolume: string,
  formatter: Formatter,
): DocumentView['facts'] {
  return [
    { label: 'Move date', text: moveDate ? formatter.formatDate(moveDate, 'full') : '' },
    { label: 'Volume', text: totalVolume },
    { label: 'Distance', text: distanceKm > 0 ? formatter.formatDistance(distanceKm) : '' },
  ];
}
