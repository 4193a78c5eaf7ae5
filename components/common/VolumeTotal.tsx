import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/format/useFormatter';
import { getUnitSymbol } from '@/utils/units';

import { AppText } from './AppText';

interface VolumeTotalProps {
  label: string;
  volumeM3: number;
}

/** The running volume at the start of a `BottomBar`. A small unit leaves the buttons more width. */
export function VolumeTotal({ label, volumeM3 }: VolumeTotalProps): ReactNode {
  const { formatVolume, unitSystem } = useFormatter();
  const volume = formatVolume(volumeM3);
  const unitSymbol = getUnitSymbol('volume', unitSystem);

  return (
    <View accessible role="status" aria-label={`${label} ${volume}`} style={styles.total}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title" isNumeric>
        {volume.slice(0, -unitSymbol.length)}
        <AppText variant="strong">{unitSymbol}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
