import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useFormatter } from '@/components/format/useFormatter';
import { SPACING } from '@/components/theme';
import { calculateItemVolume } from '@/domain/inventory/volume';
import type { Item } from '@/types/item';

/** Fits three dimensions at the default text size. With less space, the volume moves below them. */
const MIN_TEXT_WIDTH = 124;

export function ItemSummary({ item }: { item: Item }): ReactNode {
  const { formatDimensions, formatVolume } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const color = item.included ? 'text' : 'textSecondary';

  return (
    <View style={styles.summary}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.title}>
          <AppText variant="strong" color={color} numberOfLines={2} style={styles.name}>
            {item.name}
          </AppText>
          {item.qty > 1 && <AppText variant="strong" color={color}>{`×\u00A0${item.qty}`}</AppText>}
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatDimensions(item)}
        </AppText>
      </View>
      <AppText variant="strong" color={color} isNumeric style={!item.included && styles.excluded}>
        {formatVolume(calculateItemVolume(item))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  name: { flexShrink: 1 },
  excluded: { textDecorationLine: 'line-through' },
});
