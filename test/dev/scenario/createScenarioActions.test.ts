import { createSampleJobs } from '@/dev/samples/createSampleJobs';
import { createScenarioActions } from '@/dev/scenario/createScenarioActions';
import { loadScenarioStore } from '@/dev/scenario/loadScenarioStore';
import { DEFAULT_SCENARIO } from '@/dev/scenario/scenario';
import { getPlanStatus } from '@/domain/entitlement/getPlanStatus';
import { createRepository } from '@/lib/storage/createRepository';
import { buildJob, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { createStoreServices } from '@/test/support/launchStore';
import { jobSchema } from '@/types/job';

const services = createStoreServices();
const now = services.clock.getNow();

async function createFixture() {
  const storage = new FakeStorage();
  const store = await loadScenarioStore(storage);
  const actions = createScenarioActions(services, storage, store);
  return { storage, store, actions, repository: createRepository(storage) };
}

it('starts with the default scenario', async () => {
  const { store } = await createFixture();

  expect(store.getScenario()).toEqual(DEFAULT_SCENARIO);
});

it('creates sample jobs that the schema accepts', () => {
  const jobs = createSampleJobs(now, services.createId);

  expect(jobs.map((job) => jobSchema.parse(job))).toEqual(jobs);
});

it('adds sample jobs without replacing a stored job', async () => {
  const { actions, repository } = await createFixture();
  await repository.writeJob(buildJob());

  await actions.addSampleJobs();
  await actions.addSampleJobs();

  expect(await repository.listJobIds()).toHaveLength(9);
});

it('removes app data and keeps the store account in a reinstall', async () => {
  const { storage, store, actions, repository } = await createFixture();
  await repository.writeJob(buildJob());
  await store.updateScenario({ storeEntitlement: LIFETIME_ENTITLEMENT });

  await actions.reinstallApp();

  expect(await repository.listJobIds()).toEqual([]);
  expect((await loadScenarioStore(storage)).getScenario().storeEntitlement.isPro).toBe(true);
});

it('expires Pro in the cache and in the store account', async () => {
  const { store, actions, repository } = await createFixture();
  await repository.writeTable('entitlement', LIFETIME_ENTITLEMENT);

  await actions.expirePro();

  const cache = await repository.readTable('entitlement');
  expect(cache.status === 'found' && getPlanStatus(cache.value, now).kind).toBe('lapsed');
  expect(store.getScenario().storeEntitlement.isPro).toBe(false);
});
