import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/components/theme';

import { FieldLabel } from './FieldLabel';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  /** Visible content that is part of the target. */
  children?: ReactNode;
}

/** A switch in a 44-point target. `label` is its accessible name. */
export function Switch({ label, value, onChange, children }: SwitchProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>{value && <Icon name="check" size={14} color="success" />}</View>
      </View>
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<SwitchProps, 'children'> {
  hint?: string;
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
    <Switch label={accessibleName} {...switchProps}>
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
    width: 48,
    padding: 3,
    borderRadius: RADII.full,
    alignItems: 'flex-start',
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
