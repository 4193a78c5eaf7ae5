import type { Job } from '@/types/job';
import type { QuoteSnapshot, Signature } from '@/types/quote';
import { TABLE_NAMES, type Repository, type Tables } from '@/types/repository';

/** The documents that exist before a test launches the app. */
export interface StoredData extends Partial<Tables> {
  jobs?: Job[];
  snapshots?: QuoteSnapshot[];
  signatures?: Signature[];
}

export async function seedRepository(repository: Repository, data: StoredData) {
  for (const name of TABLE_NAMES) {
    const table = data[name];
    if (table) await repository.writeTable(name, table);
  }
  for (const snapshot of data.snapshots ?? []) await repository.writeSnapshot(snapshot);
  for (const signature of data.signatures ?? []) await repository.writeSignature(signature);
  for (const job of data.jobs ?? []) await repository.writeJob(job);
}
