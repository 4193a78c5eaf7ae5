import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { useFormatter } from '@/components/format/useFormatter';
import { CONTENT_COLUMN, RADII, SCANNER_COLORS, SPACING } from '@/components/theme';
import { calculateItemsVolume } from '@/domain/inventory/volume';
import type { ScanResult } from '@/domain/scan/convertCapturedRoom';

import type { ScanMessage } from './scanMessages';

interface ScanPanelProps {
  hint: ScanMessage;
  progress: ScanResult | null;
}

/** The hint and the running counts, above the buttons in `children`. */
export function ScanPanel({
  hint,
  progress,
  children,
}: PropsWithChildren<ScanPanelProps>): ReactNode {
  const { formatTotalVolume } = useFormatter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const items = progress?.items ?? [];
  const counts = [
    { label: 'Walls', value: progress?.wallCount ?? 0 },
    { label: 'Items', value: items.reduce((sum, item) => sum + item.qty, 0) },
    { label: 'Volume', value: formatTotalVolume(calculateItemsVolume(items)) },
  ];
  useAnnouncement(hint.title);

  return (
    <View style={[styles.column, { paddingBottom }]}>
      <View style={styles.panel}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View accessible style={styles.hint}>
            <Icon name={hint.icon} size={26} color="accent" />
            <View style={styles.hintText}>
              <AppText variant="heading">{hint.title}</AppText>
              {hint.message && <AppText color="textSecondary">{hint.message}</AppText>}
            </View>
          </View>
          <View style={styles.row}>
            {counts.map(({ label, value }) => (
              <Figure
                key={label}
                accessible
                aria-label={`${label}: ${value}`}
                label={label}
                value={value}
                labelColor="onHeaderSecondary"
                style={styles.count}
              />
            ))}
          </View>
        </ScrollView>
        <View style={styles.row}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flexShrink: 1, paddingTop: SPACING.md },
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: SCANNER_COLORS.border,
    backgroundColor: SCANNER_COLORS.panel,
  },
  content: { gap: SPACING.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hintText: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: SCANNER_COLORS.control,
  },
});
