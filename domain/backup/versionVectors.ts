import type { Job } from '@/types/job';

type VersionVector = Job['versionVector'];

/** The last group of a UUID: 48 random bits. */
const LAUNCH_ID_LENGTH = 12;

/** Returns a short id, because a job keeps one vector entry for each launch that edited it. */
export function createLaunchId(uuid: string): string {
  return uuid.slice(-LAUNCH_ID_LENGTH);
}

function hasEditNotIn(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(vector).some(([launchId, count]) => count > (other[launchId] ?? 0));
}

/** Returns how `vector` relates to `other`. */
export function compareVectors(
  vector: VersionVector,
  other: VersionVector,
): 'equal' | 'older' | 'newer' | 'concurrent' {
  const isBehind = hasEditNotIn(other, vector);
  if (hasEditNotIn(vector, other)) return isBehind ? 'concurrent' : 'newer';
  return isBehind ? 'older' : 'equal';
}

/**
 * Returns a vector that is newer than both. The merge counts as an edit of `launchId`, so two
 * phones that resolve one conflict differently do not end with equal vectors.
 */
export function mergeVectors(
  vector: VersionVector,
  other: VersionVector,
  launchId: string,
): VersionVector {
  const merged = { ...vector };
  for (const [id, count] of Object.entries(other)) merged[id] = Math.max(count, merged[id] ?? 0);
  return { ...merged, [launchId]: (merged[launchId] ?? 0) + 1 };
}
