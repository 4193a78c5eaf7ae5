import type { ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DeleteJobDialogProps {
  jobTitle: string;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteJobDialog({ jobTitle, ...callbacks }: DeleteJobDialogProps): ReactNode {
  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title="Delete this job?"
      message={`“${jobTitle}” will be deleted with its rooms, checklist and quotes. This cannot be undone.`}
      confirmLabel="Delete job"
      {...callbacks}
    />
  );
}
