import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, useColors, useTransitionStyle } from '@/components/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** Only `header` eases its changes, because a `plain` bar may be in a recycled row. */
  variant?: 'plain' | 'header';
}

export function ProgressBar({ fraction, label, variant = 'plain' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const transitionStyle = useTransitionStyle('width');
  const percent = Math.floor(fraction * 100);
  const width = `${percent}%` as const;
  const isInHeader = variant === 'header';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: isInHeader ? colors.headerControlBorder : colors.border },
      ]}
    >
      {isInHeader ? (
        <Animated.View
          style={[styles.fill, { width, backgroundColor: colors.accent }, transitionStyle]}
        />
      ) : (
        <View style={[styles.fill, { width, backgroundColor: colors.success }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full },
});
