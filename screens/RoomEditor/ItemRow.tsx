import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { CardSegment } from '@/components/common/CardSegment';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, SPACING } from '@/components/theme';
import { getItemIcon } from '@/domain/catalogue/getItemIcon';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectItem } from '@/redux/selectors/items';
import { deleteItem, moveItem } from '@/redux/thunks/items';
import type { RoomReference } from '@/types/job';
import type { Navigation } from '@/types/navigation';

import { ItemSummary } from './ItemSummary';
import { ItemSwitch } from './ItemSwitch';
import { ItemTags } from './ItemTags';

/** Long enough for a scroll that starts on the handle to activate first. */
const HANDLE_DELAY_MS = 120;

const HANDLE_WIDTH = 72;

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'delete', label: 'Delete' },
];

interface ItemRowProps {
  reference: RoomReference;
  itemId: string;
  index: number;
  isLast: boolean;
  isSelected: boolean;
}

export const ItemRow = memo(function ItemRow({
  reference,
  itemId,
  index,
  isLast,
  isSelected,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const { haptics } = useServices();
  const drag = useReorderableDrag();
  const itemReference = { ...reference, itemId };
  const item = useAppSelector((state) => selectItem(state, itemReference));
  if (!item) return null;

  const openEditor = (): void => navigation.navigate('ItemEditor', itemReference);

  function startDrag(): void {
    haptics.signalSelection();
    drag();
  }

  function runAction(actionName: string): void {
    if (actionName === 'delete') dispatch(deleteItem(itemReference));
    else dispatch(moveItem(reference, index, actionName === 'moveUp' ? index - 1 : index + 1));
  }

  return (
    <CardSegment isFirst={index === 0} isLast={isLast}>
      <SwipeToDelete
        rowId={itemId}
        label={`Delete ${item.name}`}
        onDelete={() => runAction('delete')}
      >
        <View style={[styles.row, isSelected && styles.selectedRow]}>
          <View style={styles.line}>
            <Touchable
              aria-hidden
              tabIndex={-1}
              delayLongPress={HANDLE_DELAY_MS}
              onLongPress={startDrag}
              onPress={openEditor}
              style={styles.handle}
            >
              <Icon name="drag-vertical" size={20} color="borderStrong" />
              <IconTile icon={getItemIcon(item)} tone={item.included ? undefined : 'neutral'} />
            </Touchable>
            <Touchable
              aria-selected={isSelected}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
              onPress={openEditor}
              onLongPress={startDrag}
              style={styles.summary}
            >
              <ItemSummary item={item} />
            </Touchable>
            <ItemSwitch reference={reference} item={item} />
          </View>
          <ItemTags reference={reference} item={item} style={styles.tags} />
        </View>
      </SwipeToDelete>
    </CardSegment>
  );
});

const useStyles = createStyles((colors) => ({
  row: { paddingRight: SPACING.md, backgroundColor: colors.surface },
  selectedRow: { backgroundColor: colors.warningFill },
  line: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: HANDLE_WIDTH,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
  },
  summary: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  tags: { marginTop: -SPACING.xs, marginLeft: HANDLE_WIDTH, paddingBottom: 10 },
}));
