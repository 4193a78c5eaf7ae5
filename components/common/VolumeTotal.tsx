import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../format/useFormatter';
import { AppText } from './AppText';

interface VolumeTotalProps {
  label: string;
  volumeM3: number;
}

/** The running volume at the start of a `BottomBar`. */
export function VolumeTotal({ label, volumeM3 }: VolumeTotalProps): ReactNode {
  const volume = useFormatter().formatVolume(volumeM3);
  return (
    <View accessible role="status" aria-label={`${label} ${volume}`} style={styles.total}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title" isNumeric>
        {volume}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
