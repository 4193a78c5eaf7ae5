import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { VolumeTotal } from '@/components/common/VolumeTotal';
import { SwitchRow } from '@/components/fields/Switch';
import { calculateItemVolume } from '@/domain/inventory/volume';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRoom } from '@/redux/selectors/jobs';
import { showErrorToast, showToast } from '@/redux/slices/toast';
import { addItem } from '@/redux/thunks/items';
import { saveCustomPiece } from '@/redux/thunks/pieces';
import type { RoomReference } from '@/types/job';

import { createItemDraft, hasDimensions } from './itemDraft';
import { ItemForm } from './ItemForm';

interface NewItemEditorProps {
  reference: RoomReference;
  initialName: string;
}

/** Holds a draft until it is complete, because an item cannot be stored without its size. */
export function NewItemEditor({ reference, initialName }: NewItemEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const roomName = useAppSelector((state) => selectRoom(state, reference)?.name);
  const [draft, setDraft] = useState(createItemDraft(initialName));
  const [shouldSavePiece, setShouldSavePiece] = useState(false);
  const [status, setStatus] = useState<'editing' | 'incomplete' | 'added'>('editing');
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(
    status !== 'added' && !isEqual(draft, createItemDraft(initialName)),
    ({ data }) => {
      Keyboard.dismiss();
      setLeaveAction(data.action);
    },
  );

  // An effect, so that the guard above is released before the screen is removed.
  useEffect(() => {
    if (status === 'added') navigation.goBack();
  }, [status, navigation]);

  function addDraft(): void {
    if (draft.name === '' || !hasDimensions(draft)) {
      setStatus('incomplete');
      dispatch(showErrorToast('Enter a name and a size.'));
      return;
    }
    const catalogueId = shouldSavePiece ? dispatch(saveCustomPiece(draft)) : undefined;
    if (catalogueId === null || dispatch(addItem(reference, { ...draft, catalogueId })) === null)
      return;
    dispatch(showToast({ message: `${draft.name} added`, tone: 'success' }));
    setStatus('added');
  }

  return (
    <Screen>
      <ScreenHeader title="Custom item" subtitle={roomName} onBack={navigation.goBack} />
      <ScreenBody>
        <ItemForm
          draft={draft}
          showsMissingValues={status === 'incomplete'}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
          onClear={(field) => setDraft({ ...draft, [field]: null })}
        >
          <SwitchRow
            label="Keep in my catalogue"
            hint="Add it to any job from My items"
            value={shouldSavePiece}
            onChange={setShouldSavePiece}
          />
        </ItemForm>
      </ScreenBody>
      <BottomBar>
        <VolumeTotal
          label="Volume"
          volumeM3={hasDimensions(draft) ? calculateItemVolume(draft) : 0}
        />
        <Button
          label="Add item"
          icon="plus"
          isDisabled={status === 'added'}
          fillsRow
          onPress={addDraft}
        />
      </BottomBar>
      {leaveAction && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title="Discard this item?"
          message="It has not been added to the room."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(leaveAction)}
          onCancel={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}
