import { DefaultTheme as NavigationTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';

import type { ThemeColors } from '@/data/palette';

import { DARK_COLORS } from './colors';
import { FONTS } from './typography';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing that would bundle all of Paper.
export function createPaperTheme(colors: ThemeColors): MD3Theme {
  return {
    ...PaperTheme,
    dark: colors === DARK_COLORS,
    fonts: configureFonts({
      config: { fontFamily: FONTS.semiBold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...PaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.primary,
      onSecondaryContainer: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme(colors: ThemeColors): Theme {
  return {
    ...NavigationTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.header,
      text: colors.onHeader,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
