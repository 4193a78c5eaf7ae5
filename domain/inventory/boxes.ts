import { BOX_SIZES, type BoxCounts, type BoxSize } from '@/types/room';
import { formatCount } from '@/utils/formatCount';

export const BOX_COUNT_FIELDS: Record<BoxSize, keyof BoxCounts> = {
  small: 'boxesSmall',
  medium: 'boxesMedium',
  large: 'boxesLarge',
};

export const BOX_LABELS: Record<BoxSize, string> = {
  small: 'Small box',
  medium: 'Medium box',
  large: 'Large box',
};

export function countBoxes(boxCounts: BoxCounts): number {
  return BOX_SIZES.reduce((boxCount, size) => boxCount + boxCounts[BOX_COUNT_FIELDS[size]], 0);
}

export function formatBoxCount(boxCount: number): string {
  return formatCount(boxCount, 'box', 'boxes');
}
