import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';

interface DeleteButtonProps {
  /** The accessible name of the button, and the label that confirms. */
  label: string;
  entryName: string;
  message: string;
  onDelete(): void;
}

/** A header action that asks before it deletes. */
export function DeleteButton({
  label,
  entryName,
  message,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        variant="header"
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${entryName}”?`}
          message={message}
          icon="trash-can-outline"
          confirmLabel={label}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
