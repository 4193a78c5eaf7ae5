import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/common/CardSegment';
import { ScreenBody } from '@/components/common/ScreenBody';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';

interface SettingsListProps<Entry> {
  entries: Entry[];
  getKey(entry: Entry): string;
  renderEntry(entry: Entry): ReactNode;
  /** Draws each entry as a card of its own. By default all rows share one card. */
  isSeparated?: boolean;
  header: ReactNode;
  /** Shown in place of the header and rows when there is no entry. */
  emptyState?: ReactElement;
}

/** The virtualized body of a settings screen. */
export function SettingsList<Entry>({
  entries,
  getKey,
  renderEntry,
  isSeparated,
  header,
  emptyState,
}: SettingsListProps<Entry>): ReactNode {
  const insets = useSafeAreaInsets();

  if (entries.length === 0 && emptyState) return <ScreenBody>{emptyState}</ScreenBody>;

  return (
    <View style={styles.body}>
      <FlashList
        data={entries}
        keyExtractor={getKey}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        renderItem={({ item, index }) => (
          <View style={[CONTENT_COLUMN, isSeparated && styles.separated]}>
            <CardSegment
              isFirst={isSeparated || index === 0}
              isLast={isSeparated || index === entries.length - 1}
            >
              {renderEntry(item)}
            </CardSegment>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  header: { ...CONTENT_COLUMN, paddingVertical: SPACING.lg, gap: SPACING.md },
  separated: { paddingBottom: SPACING.md },
});
