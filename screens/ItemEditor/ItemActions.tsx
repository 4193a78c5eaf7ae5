import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { CATALOGUE } from '@/data/catalogue';
import { hasSameNameAndSize } from '@/domain/catalogue/pieceRows';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import { moveItem } from '@/redux/thunks/items';
import { saveCustomPiece } from '@/redux/thunks/pieces';
import type { Item } from '@/types/item';
import type { RoomReference } from '@/types/job';

interface ItemActionsProps {
  reference: RoomReference;
  item: Item;
  index: number;
  itemCount: number;
}

export function ItemActions({ reference, item, index, itemCount }: ItemActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector((state) =>
    selectSettings(state).customPieces.some((piece) => hasSameNameAndSize(piece, item)),
  );
  const isBuiltIn = CATALOGUE.some((piece) => hasSameNameAndSize(piece, item));

  return (
    <RowGroup>
      {!isBuiltIn && (
        <ListRow
          icon={isSaved ? 'star' : 'star-outline'}
          title={isSaved ? 'Kept in my catalogue' : 'Keep in my catalogue'}
          subtitle="Add it to any job from My items"
          trailing={null}
          onPress={isSaved ? undefined : () => dispatch(saveCustomPiece(item))}
        />
      )}
      {itemCount > 1 && (
        <ListRow
          icon="swap-vertical"
          title="Position"
          subtitle={`${index + 1} of ${itemCount}`}
          trailing={
            <View style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                label="Move up"
                isDisabled={index === 0}
                onPress={() => dispatch(moveItem(reference, index, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label="Move down"
                isDisabled={index === itemCount - 1}
                onPress={() => dispatch(moveItem(reference, index, index + 1))}
              />
            </View>
          }
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
