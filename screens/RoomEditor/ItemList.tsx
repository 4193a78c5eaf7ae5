import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { shallowEqual } from 'react-redux';

import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRoom } from '@/redux/selectors/jobs';
import { moveItem } from '@/redux/thunks/items';
import type { RoomReference } from '@/types/job';

import { BoxesSection } from './BoxesSection';
import { ItemRow } from './ItemRow';
import { RoomOverview } from './RoomOverview';

/** A drag starts only on vertical movement, which leaves sideways swipes to the rows. */
const DRAG_OFFSET = 6;

/** In screens. Each mounted row holds gestures and animations, so the default of 21 is costly. */
const WINDOW_SIZE = 5;

interface ItemListProps extends RoomReference {
  isNewScan: boolean;
}

/** Subscribes to the item ids alone, so that an edit of one item renders only its row. */
export const ItemList = memo(function ItemList({
  jobId,
  roomId,
  isNewScan,
}: ItemListProps): ReactNode {
  const dispatch = useAppDispatch();
  const reference = useMemo(() => ({ jobId, roomId }), [jobId, roomId]);
  const itemIds = useAppSelector(
    (state) => selectRoom(state, reference)?.items.map((item) => item.id) ?? [],
    shallowEqual,
  );
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const listRef = useRef<FlatList<string>>(null);
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-DRAG_OFFSET, DRAG_OFFSET]), []);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  // The box counts are the only inputs, and they end the list.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        listRef.current?.scrollToEnd(),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <ReorderableList
      ref={listRef}
      data={itemIds}
      keyExtractor={(itemId) => itemId}
      renderItem={({ item: itemId, index }) => (
        <ItemRow
          reference={reference}
          itemId={itemId}
          index={index}
          isLast={index === itemIds.length - 1}
          isSelected={itemId === selectedItemId}
        />
      )}
      ListHeaderComponent={
        <RoomOverview
          reference={reference}
          isNewScan={isNewScan}
          selectedItemId={selectedItemId}
          onSelect={setSelectedItemId}
        />
      }
      ListFooterComponent={
        <View style={[styles.footer, { marginBottom: keyboardHeight }]}>
          <BoxesSection reference={reference} />
        </View>
      }
      onReorder={({ from, to }) => dispatch(moveItem(reference, from, to))}
      panGesture={panGesture}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={CONTENT_COLUMN}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { paddingVertical: SPACING.lg },
});
