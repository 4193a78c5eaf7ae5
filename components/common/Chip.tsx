import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import {
  createStyles,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADII,
  TEXT_STYLES,
} from '@/components/theme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  /** `radio` for one of a set, `checkbox` for an independent flag, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
}

/** Paper's chip inside a 44-point target that carries the role and state. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'radio',
}: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View aria-hidden style={styles.face}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          icon={
            icon && (() => <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'icon'} />)
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.chip, isSelected && styles.selectedChip]}
          textStyle={[styles.label, isSelected && styles.selectedLabel]}
        >
          {label}
        </PaperChip>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  face: { pointerEvents: 'none' },
  chip: { borderRadius: RADII.full, borderColor: colors.border, backgroundColor: colors.surface },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { ...TEXT_STYLES.label, marginVertical: 7, color: colors.textSecondary },
  selectedLabel: { color: colors.onPrimary },
}));
