import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useFormatter } from '@/components/format/useFormatter';

export function ExampleTotal({ volumeM3, total }: { volumeM3: number; total: number }): ReactNode {
  const { formatMoney, formatTotalVolume } = useFormatter();
  const label = `${formatTotalVolume(volumeM3)} example`;

  return (
    <View
      accessible
      role="status"
      aria-label={`${label}, ${formatMoney(total)}`}
      style={styles.total}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="title" isNumeric>
        {formatMoney(total)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ total: { width: '60%' } });
