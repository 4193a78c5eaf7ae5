import type { JobBundle, Omissions } from '@/types/backup';
import { formatCount } from '@/utils/formatCount';

export const NO_OMISSIONS: Omissions = {
  jobCount: 0,
  snapshotCount: 0,
  signatureCount: 0,
  isLogoOmitted: false,
  areTablesOmitted: false,
};

/** Adds the snapshots and signatures that the job references and the bundle lacks. */
export function addOmissions(
  omissions: Omissions,
  { job, snapshots, signatures }: JobBundle,
): Omissions {
  const signedCount = job.quotes.filter((quote) => quote.signedAt).length;
  return {
    ...omissions,
    snapshotCount: omissions.snapshotCount + job.quotes.length - snapshots.length,
    signatureCount: omissions.signatureCount + signedCount - signatures.length,
  };
}

/** Returns a phrase such as "2 jobs and 1 signature", or null when nothing was left out. */
export function describeOmissions(omissions: Omissions): string | null {
  const parts = [
    omissions.jobCount > 0 && formatCount(omissions.jobCount, 'job'),
    omissions.snapshotCount > 0 && formatCount(omissions.snapshotCount, 'issued quote'),
    omissions.signatureCount > 0 && formatCount(omissions.signatureCount, 'signature'),
    omissions.isLogoOmitted && 'your logo',
    omissions.areTablesOmitted && 'some settings',
  ].filter((part) => part !== false);
  const lastPart = parts.pop();
  if (!lastPart) return null;
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}
