import type { IconName } from '@/types/icon';
import type { JobStatus } from '@/types/job';

export const JOB_STATUSES = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
  quoted: { label: 'Quoted', tone: 'info', icon: 'file-document-outline' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'handshake-outline' },
  done: { label: 'Done', tone: 'warning', icon: 'truck-check-outline' },
} as const satisfies Record<JobStatus, { label: string; tone: string; icon: IconName }>;
