import type { ReactNode } from 'react';

import { createStyles, MIN_TARGET_SIZE, RADII, type ColorName } from '@/components/theme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `header` is the translucent square on the brown header. */
  variant?: 'plain' | 'header';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isInHeader = variant === 'header';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isInHeader && styles.headerButton]}
    >
      <Icon name={icon} color={isInHeader ? 'onHeader' : color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  headerButton: {
    backgroundColor: colors.headerControl,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
  },
}));
