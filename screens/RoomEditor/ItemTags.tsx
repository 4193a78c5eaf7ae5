import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/components/theme';
import { HANDLING_FLAGS, SCAN_NOTE_LABELS } from '@/data/itemLabels';
import { useAppDispatch } from '@/hooks/useStore';
import { confirmItem } from '@/redux/thunks/items';
import type { Item } from '@/types/item';
import type { RoomReference } from '@/types/job';

interface ItemTagsProps {
  reference: RoomReference;
  item: Item;
  style?: StyleProp<ViewStyle>;
}

/** An item's scan note, check request, handling flags and note. Renders nothing without any. */
export function ItemTags({ reference, item, style }: ItemTagsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { scanNote, needsCheck, handling = [], note } = item;
  if (!scanNote && !needsCheck && handling.length === 0 && !note) return null;

  return (
    <View style={[styles.tags, style]}>
      {scanNote && (
        <Pill label={SCAN_NOTE_LABELS[scanNote]} tone={needsCheck ? 'warning' : 'neutral'} />
      )}
      {needsCheck && !scanNote && (
        <Pill label="Check this" tone="warning" icon="help-circle-outline" />
      )}
      {needsCheck && (
        <Touchable
          aria-label={`Confirm ${item.name}`}
          onPress={() => dispatch(confirmItem({ ...reference, itemId: item.id }))}
          style={styles.confirm}
        >
          <AppText variant="captionStrong" color="success" style={styles.confirmLabel}>
            Confirm
          </AppText>
        </Touchable>
      )}
      {handling.map((flag) => (
        <Pill key={flag} tone="info" {...HANDLING_FLAGS[flag]} />
      ))}
      {note ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  // The target extends into the row's padding, so that its line stays as high as a pill.
  confirm: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  confirmLabel: { textDecorationLine: 'underline' },
  note: { width: '100%' },
});
