import { selectJob, selectJobListEntries, selectJobSummary } from '@/redux/selectors/jobs';
import { selectSaveStatus } from '@/redux/selectors/storage';
import { selectToast } from '@/redux/slices/toast';
import { editJob } from '@/redux/thunks/editJob';
import { retrySaves } from '@/redux/thunks/saves';
import { buildItem, buildJob, buildRoom } from '@/test/builders';
import { launchStore } from '@/test/support/launchStore';
import type { Job } from '@/types/job';

const item = buildItem({ qty: 2 });
const job = buildJob({
  rooms: [buildRoom({ items: [item] })],
  ticks: {
    [item.id]: [
      [0, 1],
      [1, 1],
    ],
  },
});

function getItem(draft: Job) {
  return draft.rooms[0]!.items[0]!;
}

function setPhone(phone: string) {
  return editJob(job.id, (draft) => (draft.phone = phone));
}

it('saves a change at once', async () => {
  const { store, repository } = await launchStore({ jobs: [job] });

  store.dispatch(setPhone('0171'));

  expect(await repository.readJob(job.id)).toMatchObject({ value: { phone: '0171' } });
});

describe('after a failed save', () => {
  async function failSave() {
    const app = await launchStore({ jobs: [job] });
    app.repository.shouldFailWrites = true;
    app.store.dispatch(setPhone('0171'));
    await app.store.dispatch(retrySaves());
    return app;
  }

  it('keeps the change in memory', async () => {
    const { store } = await failSave();

    expect(selectSaveStatus(store.getState())).toBe('failed');
    expect(selectJob(store.getState(), job.id)?.phone).toBe('0171');
  });

  it('stores the change on a retry', async () => {
    const { store, repository, restartStore } = await failSave();
    repository.shouldFailWrites = false;

    await store.dispatch(retrySaves());

    expect(selectSaveStatus(store.getState())).toBe('saved');
    expect(selectJob((await restartStore(job.id)).getState(), job.id)?.phone).toBe('0171');
  });
});

it('stamps the time of the edit', async () => {
  const { store, clock } = await launchStore({ jobs: [job] });
  clock.now = new Date('2027-02-01T08:00:00.000Z');

  store.dispatch(setPhone('0171'));

  expect(selectJob(store.getState(), job.id)?.updatedAt).toBe('2027-02-01T08:00:00.000Z');
});

it('counts edits per launch in the version vector', async () => {
  const { store, restartStore } = await launchStore({ jobs: [job] });
  store.dispatch(setPhone('0'));
  store.dispatch(setPhone('01'));
  const nextStore = await restartStore(job.id);

  nextStore.dispatch(setPhone('017'));

  expect(Object.values(selectJob(nextStore.getState(), job.id)!.versionVector)).toEqual([2, 1]);
});

it('leaves the state untouched when the edit changes nothing', async () => {
  const { store } = await launchStore({ jobs: [job] });
  const state = store.getState();

  expect(store.dispatch(setPhone(job.phone))).toBe(true);
  expect(store.getState()).toBe(state);
});

it('refuses to edit an unreadable job', async () => {
  const { repository, restartStore } = await launchStore();
  repository.jobs.set(job.id, '{');
  const store = await restartStore(job.id);

  expect(store.dispatch(setPhone('0171'))).toBe(false);
  expect(repository.jobs.get(job.id)).toBe('{');
});

it.each<[string, (draft: Job) => void, Job['ticks']]>([
  ['its quantity is lowered', (draft) => (getItem(draft).qty = 1), { [item.id]: [[0, 1]] }],
  ['its item is switched off', (draft) => (getItem(draft).included = false), {}],
  ['its item is deleted', (draft) => draft.rooms[0]!.items.pop(), {}],
  ['its room is deleted', (draft) => draft.rooms.pop(), {}],
])('removes the tick of a unit when %s', async (_description, edit, expectedTicks) => {
  const { store } = await launchStore({ jobs: [job] });

  store.dispatch(editJob(job.id, edit));

  expect(selectJob(store.getState(), job.id)?.ticks).toEqual(expectedTicks);
});

it.each<[string, (draft: Job) => void, string]>([
  ['NaN', (draft) => (draft.distanceKm = NaN), 'That value is not valid.'],
  ['an impossible date', (draft) => (draft.moveDate = '2027-02-30'), 'That value is not valid.'],
  ['a quantity of 0', (draft) => (getItem(draft).qty = 0), 'That number must be at least 1.'],
  ['1001 cm', (draft) => (getItem(draft).widthCm = 1001), 'That number can be at most 1,000.'],
  ['1000 boxes', (draft) => (draft.rooms[0]!.boxesLarge = 1000), 'That number can be at most 999.'],
  [
    'a fractional tick',
    (draft) => draft.ticks[item.id]!.push([0, 0.5]),
    'That value is not valid.',
  ],
])('refuses %s, which a read would reject', async (_description, edit, message) => {
  const { store } = await launchStore({ jobs: [job] });

  expect(store.dispatch(editJob(job.id, edit))).toBe(false);
  expect(selectToast(store.getState())).toMatchObject({ message, tone: 'error' });
  expect(selectJob(store.getState(), job.id)).toEqual(job);
});

it('updates the summary of the job', async () => {
  const { store } = await launchStore({ jobs: [job] });

  store.dispatch(editJob(job.id, (draft) => (getItem(draft).qty = 5)));

  expect(selectJobSummary(store.getState(), job.id)).toMatchObject({ pieceCount: 5 });
});

it('keeps the identity of the job index and of the other list entries', async () => {
  const { store } = await launchStore({ jobs: [job, buildJob()] });
  const previousState = store.getState();
  const [otherEntry] = selectJobListEntries(previousState);

  store.dispatch(setPhone('0171'));

  expect(store.getState().jobs.ids).toBe(previousState.jobs.ids);
  expect(store.getState().jobs.entries).toBe(previousState.jobs.entries);
  expect(selectJobListEntries(store.getState())[0]).toBe(otherEntry);
});
