import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, useColors, useIsNarrow, type ColorName } from '@/components/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  accent: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'surfaceMuted', border: 'border', text: 'text' },
  danger: { fill: 'danger', border: 'danger', text: 'onDanger' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface ButtonProps {
  label: string;
  /** Shown in place of `label` on a narrow screen. `label` stays the accessible name. */
  shortLabel?: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
  /** Takes the free width of its row. */
  fillsRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  shortLabel,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  fillsRow,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { fill, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        fillsRow && styles.filling,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant="heading" color={text} align="center" style={styles.label}>
        {isNarrow && shortLabel ? shortLabel : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  filling: { flexGrow: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
