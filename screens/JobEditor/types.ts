import type { JobDetails } from '@/types/job';

export interface JobFieldsProps {
  job: JobDetails;
  /** Returns false when the change is refused. */
  onChange(changes: Partial<JobDetails>): boolean;
}
