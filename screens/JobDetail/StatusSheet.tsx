import type { ReactNode } from 'react';

import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { JOB_STATUSES } from '@/data/jobStatuses';
import { useAppDispatch } from '@/hooks/useStore';
import { updateJobDetails } from '@/redux/thunks/jobDetails';
import { jobStatusSchema, type Job } from '@/types/job';

interface StatusSheetProps {
  job: Job;
  onClose(): void;
}

export function StatusSheet({ job, onClose }: StatusSheetProps): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <ChoiceSheet
      title="Status"
      onClose={onClose}
      choices={jobStatusSchema.options.map((status) => ({
        title: JOB_STATUSES[status].label,
        icon: JOB_STATUSES[status].icon,
        isSelected: status === job.status,
        onSelect: () => dispatch(updateJobDetails(job.id, { status })),
      }))}
    />
  );
}
