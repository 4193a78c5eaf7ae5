import { createAppStore } from '@/redux/createAppStore';
import { openJob } from '@/redux/thunks/jobs';
import { retrySaves } from '@/redux/thunks/saves';
import { loadApp } from '@/redux/thunks/startup';
import type { AppStore } from '@/redux/types';
import { createBaseServices } from '@/test/fakes/createBaseServices';
import type { Services } from '@/types/services';

import { seedRepository, type StoredData } from './seedRepository';

/** Returns the services that the store itself uses. They run in Node, without React Native. */
export function createStoreServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const services = { ...createBaseServices(), roomScanner: { isSupported: () => true } };
  return { ...services, ...overrides } as Services &
    Omit<Pick<typeof services, 'repository' | 'files' | 'clock'>, keyof Overrides> &
    Overrides;
}

/** Returns a store that has finished its start-up and its start-up writes. */
export async function startStore(services: Services): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(loadApp());
  await store.dispatch(retrySaves());
  return store;
}

/** Stores `data`, starts the real store on it, and opens each of its jobs. */
export async function launchStore(data: StoredData = {}) {
  const services = createStoreServices();
  await seedRepository(services.repository, data);
  const store = await startStore(services);
  for (const job of data.jobs ?? []) await store.dispatch(openJob(job.id));

  /** Waits for pending writes, and returns the store of the next launch with `jobId` open. */
  async function restartStore(jobId?: string) {
    await store.dispatch(retrySaves());
    const nextStore = await startStore(services);
    if (jobId) await nextStore.dispatch(openJob(jobId));
    return nextStore;
  }

  return { ...services, store, restartStore };
}

/** Resolves after every promise callback that is already queued, and those that they queue. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
