import type { ViewStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 12, md: 16, lg: 24, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const MAX_CONTENT_WIDTH = 680;

export const MAX_FONT_SCALE = 1.5;

export const TRANSITION_DURATION_MS = 180;

/** Centres content at a readable width, with the screen margin. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} satisfies ViewStyle;
