import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/components/format/useFormatter';
import { getUnitSymbol } from '@/utils/units';

import { AppText } from './AppText';
import { Figure } from './Figure';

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
    <Figure
      accessible
      role="status"
      aria-label={`${label} ${volume}`}
      label={label}
      value={
        <>
          {volume.slice(0, -unitSymbol.length)}
          <AppText variant="strong">{unitSymbol}</AppText>
        </>
      }
      style={styles.total}
    />
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
