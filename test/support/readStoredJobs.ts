import type { Repository } from '@/types/repository';

/** Returns the readable stored jobs, newest first. */
export async function readStoredJobs(repository: Repository) {
  const results = await Promise.all(
    (await repository.listJobIds()).map((jobId) => repository.readJob(jobId)),
  );
  return results.flatMap((result) => (result.status === 'found' ? result.value : []));
}

/** Returns a job as the next launch would read it. Rejects when it is missing or unreadable. */
export async function readStoredJob(repository: Repository, jobId: string) {
  const result = await repository.readJob(jobId);
  if (result.status !== 'found') throw new Error(`Job ${jobId} is ${result.status}`);
  return result.value;
}
