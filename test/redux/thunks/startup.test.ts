import { DEFAULT_BOX_SIZES, EXAMPLE_RATE_CARD, FREE_ENTITLEMENT } from '@/data/defaults';
import { createRepository } from '@/lib/storage/createRepository';
import { createAppStore } from '@/redux/createAppStore';
import { selectJobCount, selectJobIds, selectJobListEntries } from '@/redux/selectors/jobs';
import { selectStartupStatus } from '@/redux/selectors/storage';
import { selectSettings } from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import { reloadJobs } from '@/redux/thunks/jobList';
import { deleteJob } from '@/redux/thunks/jobs';
import { loadApp } from '@/redux/thunks/startup';
import { buildJob, buildSettings } from '@/test/builders';
import { buildSnapshot } from '@/test/builders/quoteDocuments';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { createStoreServices, launchStore, startStore } from '@/test/support/launchStore';
import { seedRepository } from '@/test/support/seedRepository';

function buildJobs(jobCount: number) {
  return Array.from({ length: jobCount }, () => buildJob());
}

describe('a fresh install', () => {
  it('starts with no jobs, the example rates and the Free entitlement', async () => {
    const { store } = await launchStore();

    expect(selectJobCount(store.getState())).toBe(0);
    expect(store.getState().tables).toMatchObject({
      rateCards: [EXAMPLE_RATE_CARD],
      boxSizes: DEFAULT_BOX_SIZES,
      entitlement: FREE_ENTITLEMENT,
    });
  });

  it('keeps the currency of its first launch after the region changes', async () => {
    const services = createStoreServices();
    await startStore({ ...services, locale: { ...services.locale, currencyCode: 'USD' } });

    const store = await startStore(services);

    expect(selectSettings(store.getState()).currency).toBe('USD');
  });
});

it('refreshes the cached depth sensor flag', async () => {
  const { store } = await launchStore({ settings: buildSettings({ hasDepthSensor: false }) });

  expect(selectSettings(store.getState()).hasDepthSensor).toBe(true);
});

it('writes nothing on a launch that changes nothing', async () => {
  const { repository, restartStore } = await launchStore();
  const writeTable = jest.spyOn(repository, 'writeTable');

  await restartStore();

  expect(writeTable).not.toHaveBeenCalled();
});

it('never stores the defaults that precede start-up', async () => {
  const services = createStoreServices();
  await services.repository.writeTable('settings', buildSettings({ companyName: 'Kept' }));
  const store = createAppStore(services);

  store.dispatch(updateSettings({ taxName: 'VAT' }));
  await store.dispatch(loadApp());

  expect(selectSettings(store.getState()).companyName).toBe('Kept');
});

it('becomes ready after the first screen of summaries, then loads the rest', async () => {
  const services = createStoreServices();
  await seedRepository(services.repository, { jobs: buildJobs(130) });
  const store = createAppStore(services);
  const loadedCounts = new Set<number>();
  store.subscribe(() => {
    if (selectStartupStatus(store.getState()) !== 'ready') return;
    const entries = selectJobListEntries(store.getState());
    loadedCounts.add(entries.filter(({ status }) => status === 'ready').length);
  });

  await store.dispatch(loadApp());

  expect([...loadedCounts]).toEqual([20, 70, 120, 130]);
});

it('does not list a job again that was deleted while its summary loaded', async () => {
  const services = createStoreServices();
  const jobs = buildJobs(21);
  await seedRepository(services.repository, { jobs });
  const store = createAppStore(services);
  const readSummaries = services.repository.readJobSummaries.bind(services.repository);
  services.repository.readJobSummaries = async (jobIds) => {
    const results = await readSummaries(jobIds);
    if (jobIds.includes(jobs[0]!.id)) store.dispatch(deleteJob(jobs[0]!.id));
    return results;
  };

  await store.dispatch(loadApp());

  expect(store.getState().jobs.entries).not.toHaveProperty(jobs[0]!.id);
});

it('lists an unreadable job beside the readable ones', async () => {
  const { repository, restartStore } = await launchStore({ jobs: [buildJob()] });
  repository.jobs.set('damaged', '{');

  const store = await restartStore();

  expect(selectJobListEntries(store.getState())).toMatchObject([
    { id: 'damaged', status: 'unreadable', reason: 'invalid' },
    { status: 'ready' },
  ]);
});

it('deletes orphans', async () => {
  const { repository } = await launchStore({ snapshots: [buildSnapshot(buildJob())] });

  expect(repository.snapshots.size).toBe(0);
});

it('runs once when it is dispatched twice', async () => {
  const services = createStoreServices();
  const listJobIds = jest.spyOn(services.repository, 'listJobIds');
  const store = createAppStore(services);

  await Promise.all([store.dispatch(loadApp()), store.dispatch(loadApp())]);

  expect(listJobIds).toHaveBeenCalledTimes(1);
});

describe.each(['getAllKeys', 'getItem'])('when %s fails', (failingName) => {
  async function startFailingStore() {
    const storage = new FakeStorage();
    const repository = createRepository(storage);
    await repository.writeJob(buildJob());
    storage.chooseFault = ({ name }) => (name === failingName ? 'reject' : undefined);
    return { storage, store: await startStore(createStoreServices({ repository })) };
  }

  it('fails and writes nothing', async () => {
    const { storage, store } = await startFailingStore();

    expect(selectStartupStatus(store.getState())).toBe('failed');
    expect(storage.disk.size).toBe(1);
  });

  it('loads the jobs on a retry', async () => {
    const { storage, store } = await startFailingStore();
    storage.chooseFault = () => undefined;

    await store.dispatch(loadApp());

    expect(selectJobListEntries(store.getState())).toMatchObject([{ status: 'ready' }]);
  });
});

it('lists and refreshes jobs that were written to the repository directly', async () => {
  const [olderJob, job] = [buildJob(), buildJob()];
  const { store, repository } = await launchStore({ jobs: [job] });
  await seedRepository(repository, { jobs: [olderJob, { ...job, status: 'done' }] });

  await store.dispatch(reloadJobs([olderJob.id, job.id]));

  expect(selectJobIds(store.getState())).toEqual([job.id, olderJob.id]);
  expect(selectJobListEntries(store.getState())[0]).toMatchObject({ summary: { status: 'done' } });
});
