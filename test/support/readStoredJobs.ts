import type { Repository } from '@/types/repository';

/** Returns the readable stored jobs, newest first. */
export async function readStoredJobs(repository: Repository) {
  const results = await Promise.all(
    (await repository.listJobIds()).map((jobId) => repository.readJob(jobId)),
  );
  return results.flatMap((result) => (result.status === 'found' ? result.value : []));
}
