import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES, useColors, type Tone } from '@/components/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const colors = useColors();
  const { text, fill } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon ? (
        <Icon name={icon} size={14} color={text} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[text] }]} />
      )}
      <AppText variant="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
