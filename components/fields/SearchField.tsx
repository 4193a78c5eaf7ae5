import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import {
  createStyles,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  TEXT_STYLES,
  useColors,
} from '@/components/theme';
import { MAX_LENGTHS } from '@/types/limits';

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless enlarged text would cut it. */
  label: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

/** The search field of a `ScreenHeader`. */
export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;

  return (
    <View style={styles.field}>
      <Icon name="magnify" color="onHeaderSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isTextEnlarged ? 'Search' : label}
        placeholderTextColor={colors.onHeaderSecondary}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_LENGTHS.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="onHeaderSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.onHeader,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
