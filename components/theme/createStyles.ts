import { StyleSheet } from 'react-native';

import { LIGHT_COLORS, type ThemeColors } from '@/data/palette';

import { DARK_COLORS } from './colors';
import { useColors } from './useColors';

/**
 * Builds a style sheet once per colour scheme, and returns the hook that selects the current one.
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));

  return function useStyles(): Styles {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
