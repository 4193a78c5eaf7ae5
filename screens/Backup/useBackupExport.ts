import { useState } from 'react';

import { describeOmissions } from '@/domain/backup/omissions';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch } from '@/hooks/useStore';
import { createBackup, deliverBackup } from '@/redux/thunks/backup';
import type { DeliveryMethod } from '@/redux/thunks/deliverFile';
import type { Progress } from '@/types/backup';

interface BackupExport {
  exportBackup(method: DeliveryMethod): Promise<void>;
  isExporting: boolean;
  /** Null unless the file is being written. */
  progress: Progress | null;
  /** What the latest file left out, or null. */
  omissionsText: string | null;
}

export function useBackupExport(): BackupExport {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [omissionsText, setOmissionsText] = useState<string | null>(null);

  const [exportBackup, isExporting] = useExclusiveAction(async (method: DeliveryMethod) => {
    const backup = await dispatch(createBackup(setProgress));
    setProgress(null);
    if (!backup) return;
    setOmissionsText(describeOmissions(backup.omissions));
    await dispatch(deliverBackup(backup, method));
  });

  return { exportBackup, isExporting, progress, omissionsText };
}
