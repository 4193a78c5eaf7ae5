import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUnreadableTables } from '@/redux/selectors/storage';
import { replaceUnreadableTables } from '@/redux/thunks/tables';

export function UnreadableSettingsNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const reasons = Object.values(useAppSelector(selectUnreadableTables));
  const [isConfirming, setIsConfirming] = useState(false);
  if (reasons.length === 0) return null;

  return (
    <>
      <Notice
        tone="danger"
        title="Some settings cannot be read"
        message={
          reasons.includes('newer')
            ? 'They were saved by a newer version of Roomtally. Update the app, or reset them to quote again.'
            : 'Your jobs are safe. Reset these settings to save changes and quote again.'
        }
        trailing={<TextButton label="Reset" color="danger" onPress={() => setIsConfirming(true)} />}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="restore-alert"
          title="Reset these settings?"
          message="They will be replaced by the values that Settings shows now. Check your rates and company details afterwards."
          confirmLabel="Reset settings"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            dispatch(replaceUnreadableTables());
          }}
        />
      )}
    </>
  );
}
