import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StateMessage } from '@/components/common/StateMessage';
import { LoadedIllustration } from '@/components/illustrations/LoadedIllustration';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { updateJobDetails } from '@/redux/thunks/jobDetails';

interface CompletedStateProps {
  jobId: string;
  onReview(): void;
}

export function CompletedState({ jobId, onReview }: CompletedStateProps): ReactNode {
  const dispatch = useAppDispatch();
  const isDone = useAppSelector((state) => selectJob(state, jobId)?.status === 'done');

  return (
    <ScreenBody>
      <StateMessage
        illustration={<LoadedIllustration width={200} />}
        title="Everything is loaded"
        message={isDone ? 'This job is marked as done.' : 'Every piece on the list is ticked off.'}
      >
        {!isDone && (
          <Button
            icon="check"
            label="Mark job done"
            onPress={() => dispatch(updateJobDetails(jobId, { status: 'done' }))}
          />
        )}
        <Button variant="secondary" label="Review the list" onPress={onReview} />
      </StateMessage>
    </ScreenBody>
  );
}
