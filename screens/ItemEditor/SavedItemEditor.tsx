import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/common/FormScreen';
import { IconButton } from '@/components/common/IconButton';
import { VolumeTotal } from '@/components/common/VolumeTotal';
import { calculateItemVolume } from '@/domain/inventory/volume';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTickRestore } from '@/hooks/useTickRestore';
import { selectItem } from '@/redux/selectors/items';
import { selectRoom } from '@/redux/selectors/jobs';
import { deleteItem, updateItem } from '@/redux/thunks/items';
import type { ItemReference } from '@/types/job';

import { ItemActions } from './ItemActions';
import { ItemForm } from './ItemForm';

/** Edits a stored item, and saves each change at once. */
export function SavedItemEditor({ reference }: { reference: ItemReference }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const room = useAppSelector((state) => selectRoom(state, reference));
  const item = useAppSelector((state) => selectItem(state, reference));
  const restoreTicks = useTickRestore(reference.jobId);
  if (!room || !item) return null;

  function deleteAndLeave(): void {
    navigation.goBack();
    dispatch(deleteItem(reference));
  }

  return (
    <FormScreen
      title="Edit item"
      subtitle={room.name}
      onBack={navigation.goBack}
      actions={
        <IconButton
          variant="header"
          icon="trash-can-outline"
          label="Delete item"
          onPress={deleteAndLeave}
        />
      }
      summary={<VolumeTotal label="Volume" volumeM3={calculateItemVolume(item)} />}
    >
      <ItemForm
        draft={item}
        onChange={(changes) => {
          const isSaved = dispatch(updateItem(reference, changes));
          restoreTicks(item.id);
          return isSaved;
        }}
      />
      <ItemActions
        reference={reference}
        item={item}
        index={room.items.indexOf(item)}
        itemCount={room.items.length}
      />
    </FormScreen>
  );
}
