import { createRepository } from '@/lib/storage/createRepository';
import { selectJob, selectJobSummary } from '@/redux/selectors/jobs';
import { selectSignature, selectSnapshot } from '@/redux/selectors/quoteDocuments';
import { openJob } from '@/redux/thunks/jobs';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import documents from '@/test/fixtures/storage-version-1.json';
import { createStoreServices, startStore } from '@/test/support/launchStore';

// The fixture is what installed phones hold. When a test here fails, migrate; never edit the fixture.
const jobId = '0001799661600000-hartmann';

async function startOnFixture() {
  const disk = new Map(
    Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return startStore(createStoreServices({ repository: createRepository(new FakeStorage(disk)) }));
}

async function openFixtureJob() {
  const store = await startOnFixture();
  await store.dispatch(openJob(jobId));
  return store.getState();
}

it('loads every table', async () => {
  const store = await startOnFixture();

  expect(store.getState().tables).toMatchObject({
    settings: documents.settings.data,
    rateCards: documents.rateCards.data,
    boxSizes: documents.boxSizes.data,
    entitlement: documents.entitlement.data,
    lastQuoteNumber: 7,
  });
});

it('lists the job', async () => {
  const store = await startOnFixture();

  expect(selectJobSummary(store.getState(), jobId)).toMatchObject({
    pieceCount: 4,
    loadedCount: 2,
  });
});

it('opens the job with every stored field', async () => {
  expect(selectJob(await openFixtureJob(), jobId)).toMatchObject(documents[`job:${jobId}`].data);
});

it('opens the signed quote', async () => {
  const state = await openFixtureJob();
  const reference = { jobId, quoteId: documents[`job:${jobId}`].data.quotes[0]!.id };

  expect(selectSnapshot(state, reference)?.content.price.total).toBe(519.6);
  expect(selectSignature(state, reference)?.path).toBe('M10 10 L90 40');
});
