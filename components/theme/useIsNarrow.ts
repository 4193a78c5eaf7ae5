import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './scales';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 370;

/** True where a line holds little text: on a small phone, or on any phone with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
