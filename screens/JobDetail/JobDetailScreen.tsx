import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LoadingState, StateMessage } from '@/components/common/StateMessage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJob, selectJobLoadStatus } from '@/redux/selectors/jobs';
import { openJob } from '@/redux/thunks/jobs';
import type { ScreenProps } from '@/types/navigation';

import { JobOverview } from './JobOverview';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactNode {
  const { jobId } = route.params;
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => selectJob(state, jobId));
  const loadStatus = useAppSelector((state) => selectJobLoadStatus(state, jobId));

  useEffect(() => {
    dispatch(openJob(jobId));
  }, [dispatch, jobId]);

  if (job) return <JobOverview job={job} />;

  return (
    <Screen>
      <ScreenHeader title="Job" onBack={navigation.goBack} />
      {loadStatus === 'loading' && <LoadingState label="Opening the job" />}
      {loadStatus === 'unreadable' && (
        <StateMessage
          icon="file-alert-outline"
          tone="danger"
          title="This job cannot be read"
          message="Nothing has been deleted. You can export it for support from Jobs."
        >
          <Button label="Retry" icon="refresh" onPress={() => dispatch(openJob(jobId))} />
        </StateMessage>
      )}
    </Screen>
  );
}
