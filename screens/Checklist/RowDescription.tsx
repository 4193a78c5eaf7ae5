import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { useFormatter } from '@/components/format/useFormatter';
import { SPACING } from '@/components/theme';
import { HANDLING_FLAGS } from '@/data/itemLabels';
import { getRowName } from '@/domain/inventory/checklistEntries';
import type { ChecklistRow } from '@/domain/inventory/checklistRows';

interface RowDescriptionProps {
  row: ChecklistRow;
  loadedCount: number;
}

/** Its height does not depend on `loadedCount`, so a tick never moves the rows below. */
export function RowDescription({ row, loadedCount }: RowDescriptionProps): ReactNode {
  const { formatDimensions } = useFormatter();
  const item = row.kind === 'item' ? row.item : undefined;
  const isSingleItem = item !== undefined && row.unitCount === 1;

  return (
    <View style={styles.description}>
      <AppText variant="strong" color={loadedCount === row.unitCount ? 'textSecondary' : 'text'}>
        {getRowName(row)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isNumeric={!isSingleItem}>
        {isSingleItem ? formatDimensions(item) : `${loadedCount} of ${row.unitCount}`}
      </AppText>
      {item?.handling?.length ? (
        <View style={styles.flags}>
          {item.handling.map((flag) => (
            <Pill key={flag} tone="info" {...HANDLING_FLAGS[flag]} />
          ))}
        </View>
      ) : null}
      {item?.note ? <AppText variant="caption">{item.note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2 },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginVertical: 2 },
});
