import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TONES, useColors, type Tone } from '@/components/theme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 42 }: IconTileProps): ReactNode {
  const colors = useColors();
  const { text, fill } = tone ? TONES[tone] : ({ text: 'icon', fill: 'surfaceWarm' } as const);

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.sm, alignItems: 'center', justifyContent: 'center' },
});
