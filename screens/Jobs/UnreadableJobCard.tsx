import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch } from '@/hooks/useStore';
import { openJob } from '@/redux/thunks/jobs';
import { shareUnreadableJob } from '@/redux/thunks/shareJob';
import type { UnreadableReason } from '@/types/repository';

const MESSAGES: Record<UnreadableReason, string> = {
  invalid: 'Its data is damaged. It stays on this device, and you can export it for support.',
  newer: 'It was saved by a newer version of Roomtally. Update the app to open it.',
  readFailed: 'The device did not return its data. Nothing has been deleted.',
};

interface UnreadableJobCardProps {
  jobId: string;
  reason: UnreadableReason;
  onDelete(): void;
}

export function UnreadableJobCard({ jobId, reason, onDelete }: UnreadableJobCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const [exportJob] = useExclusiveAction(async () => {
    await dispatch(shareUnreadableJob(jobId));
  });

  return (
    <Notice
      tone="danger"
      icon="file-alert-outline"
      title="This job cannot be read"
      message={MESSAGES[reason]}
      actions={
        <>
          <TextButton label="Delete" color="textSecondary" onPress={onDelete} />
          {reason === 'readFailed' && (
            <TextButton label="Retry" color="danger" onPress={() => dispatch(openJob(jobId))} />
          )}
          <TextButton label="Export for support" color="danger" onPress={exportJob} />
        </>
      }
    />
  );
}
