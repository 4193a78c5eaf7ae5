import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

import { ScanNotice } from './ScanNotice';
import type { ScanTopBarProps } from './ScanTopBar';

interface UnsavedScanNoticeProps extends ScanTopBarProps {
  onOpenJob(): void;
  onSave(): void;
}

/** Shown for a finished scan that the job refused. Cancel and Android's back button ask first. */
export function UnsavedScanNotice({
  onOpenJob,
  onSave,
  ...topBarProps
}: UnsavedScanNoticeProps): ReactNode {
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? setBackAction(action) : navigation.dispatch(action),
  );

  return (
    <>
      <ScanNotice
        {...topBarProps}
        icon="tray-full"
        title="This job is full"
        message="The scan is not saved yet. Delete a room or some items from the job, then come back and save it."
      >
        <Button label="Open job" onPress={onOpenJob} />
        <Button label="Save scan" variant="secondary" onPress={onSave} />
      </ScanNotice>
      {backAction && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title="Discard this scan?"
          message="You would have to scan the room again."
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={() => navigation.dispatch(backAction)}
          onCancel={() => setBackAction(null)}
        />
      )}
    </>
  );
}
