import type { JobBundle } from '@/types/backup';
import type { Job } from '@/types/job';
import { hashText } from '@/utils/hashText';

import { appendNameSuffix } from './appendNameSuffix';

/**
 * Includes the creation time, which sorts a copy beside its original. With the hash it fits
 * `idSchema`.
 */
const ID_PREFIX_LENGTH = 60;

/** Returns the same id for the same version of a job, so a repeated restore finds its copy. */
export function getCopyId({ id, versionVector }: Job): string {
  const edits = Object.entries(versionVector).map(([launchId, count]) => `${launchId}:${count}`);
  return `${id.slice(0, ID_PREFIX_LENGTH)}-${hashText([id, ...edits.sort()].join(' '))}`;
}

export function copyBundle({ job, snapshots, signatures }: JobBundle): JobBundle {
  const jobId = getCopyId(job);
  return {
    job: { ...job, id: jobId, customerName: appendNameSuffix(job.customerName, 'restored copy') },
    snapshots: snapshots.map((snapshot) => ({ ...snapshot, jobId })),
    signatures: signatures.map((signature) => ({ ...signature, jobId })),
  };
}
