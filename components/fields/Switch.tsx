import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import {
  createStyles,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  useTransitionStyle,
} from '@/components/theme';

import { FieldLabel } from './FieldLabel';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** Visible content that is part of the target. */
  children?: ReactNode;
}

/** A switch in a 44-point target. `label` is its accessible name. */
export function Switch({ label, hint, value, onChange, children }: SwitchProps): ReactNode {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('transform');

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, transitionStyle]}>
          {value && <Icon name="check" size={14} color="success" />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<SwitchProps, 'children'> {
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleName?: string;
}

export function SwitchRow({
  label,
  hint,
  accessibleName = label,
  ...switchProps
}: SwitchRowProps): ReactNode {
  return (
    <Switch label={accessibleName} hint={hint} {...switchProps}>
      <FieldLabel label={label} hint={hint} />
    </Switch>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.success },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { transform: [{ translateX: TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING }] },
}));
