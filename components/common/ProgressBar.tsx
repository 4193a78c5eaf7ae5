import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/components/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  variant?: 'plain' | 'header';
}

export function ProgressBar({ fraction, label, variant = 'plain' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.floor(fraction * 100);
  const [trackColor, fillColor] =
    variant === 'header'
      ? [colors.headerControlBorder, colors.accent]
      : [colors.border, colors.success];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full },
});
