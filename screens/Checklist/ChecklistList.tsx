import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/common/CardSegment';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import type { ChecklistEntry } from '@/domain/inventory/checklistEntries';

import { ChecklistRowView } from './ChecklistRowView';
import { RoomHeading } from './RoomHeading';

interface ChecklistListProps {
  jobId: string;
  entries: ChecklistEntry[];
  header: ReactElement | null;
}

export function ChecklistList({ jobId, entries, header }: ChecklistListProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.list}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        ListHeaderComponent={<View style={CONTENT_COLUMN}>{header}</View>}
        renderItem={({ item: entry }) => (
          <View style={CONTENT_COLUMN}>
            {entry.type === 'room' ? (
              <RoomHeading jobId={jobId} name={entry.name} rows={entry.rows} />
            ) : (
              <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
                <ChecklistRowView jobId={jobId} row={entry.row} />
              </CardSegment>
            )}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
