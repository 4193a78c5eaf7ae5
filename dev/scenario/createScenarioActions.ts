import { subDays } from 'date-fns/subDays';

import { createSampleJobs } from '@/dev/samples/createSampleJobs';
import { createRepository } from '@/lib/storage/createRepository';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { StoreEntitlement } from '@/types/billing';
import type { Services } from '@/types/services';

import type { ScenarioStore } from './loadScenarioStore';
import { SCENARIO_KEY } from './scenario';

/** Longer than the grace period. */
const EXPIRED_DAY_COUNT = 4;

/** Each action writes to storage directly, so the app must restart after it. */
export interface ScenarioActions {
  addSampleJobs(): Promise<void>;
  expirePro(): Promise<void>;
  /** Removes the app's data, and keeps the scenario with its store account. */
  reinstallApp(): Promise<void>;
}

export function createScenarioActions(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  storage: KeyValueStorage,
  { updateScenario }: ScenarioStore,
): ScenarioActions {
  return {
    async addSampleJobs() {
      const repository = createRepository(storage);
      for (const job of createSampleJobs(clock.getNow(), createId)) await repository.writeJob(job);
    },

    async expirePro() {
      const now = clock.getNow();
      const expiresAt = subDays(now, EXPIRED_DAY_COUNT).toISOString();
      const storeEntitlement: StoreEntitlement = { isPro: false, product: 'monthly', expiresAt };
      await updateScenario({ storeEntitlement });
      await createRepository(storage).writeTable('entitlement', {
        ...storeEntitlement,
        lastCheckedAt: now.toISOString(),
      });
    },

    async reinstallApp() {
      for (const key of await storage.getAllKeys()) {
        if (key !== SCENARIO_KEY) await storage.removeItem(key);
      }
    },
  };
}
