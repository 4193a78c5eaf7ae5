import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { selectQuoteStatus } from '@/redux/selectors/quotes';
import { setBoxSizes, updateSettings } from '@/redux/slices/tables';
import { editJob } from '@/redux/thunks/editJob';
import type { AppStore } from '@/redux/types';
import {
  changeItem,
  changeRates,
  getStatus,
  issueRevision,
  JOB_ID,
  launchWithJob,
} from '@/test/support/quoteFlow';
import type { Job } from '@/types/job';

function changeJob(store: AppStore, changes: Partial<Job>) {
  store.dispatch(editJob(JOB_ID, (job) => Object.assign(job, changes)));
}

describe('selectQuoteStatus', () => {
  type Change = [description: string, applyChange: (store: AppStore) => void];

  async function getStatusAfter(applyChange: Change[1]) {
    const { store } = await launchWithJob();
    await issueRevision(store);
    applyChange(store);
    return getStatus(store);
  }

  it('is none before the first quote', async () => {
    expect(getStatus((await launchWithJob()).store)).toBe('none');
  });

  it.each<Change>([
    ['an address', (store) => changeJob(store, { destAddress: 'Truro' })],
    ['an item name', (store) => changeItem(store, { name: 'Bed' })],
    ['a rate in use', (store) => changeRates(store, { pricePerM3: 31 })],
    ['the company name', (store) => store.dispatch(updateSettings({ companyName: 'Harbour' }))],
    [
      'a box size in use',
      (store) => store.dispatch(setBoxSizes({ ...DEFAULT_BOX_SIZES, medium: 0.071 })),
    ],
  ])('is changed after an edit of %s', async (_description, applyChange) => {
    expect(await getStatusAfter(applyChange)).toBe('changed');
  });

  it.each<Change>([
    ['the crew notes', (store) => changeJob(store, { crewNotes: 'Dog' })],
    ['the status', (store) => changeJob(store, { status: 'done' })],
    ['empty handling fields', (store) => changeItem(store, { handling: [], note: '' })],
    ['an unused rate', (store) => changeRates(store, { packingPerM3: 99 })],
    [
      'an unused box size',
      (store) => store.dispatch(setBoxSizes({ ...DEFAULT_BOX_SIZES, small: 0.05 })),
    ],
  ])('stays current after an edit of %s', async (_description, applyChange) => {
    expect(await getStatusAfter(applyChange)).toBe('current');
  });

  it('is expired after the last valid day', async () => {
    const { store } = await launchWithJob();
    await issueRevision(store);

    expect(selectQuoteStatus(store.getState(), JOB_ID, new Date(2027, 1, 11))).toBe('expired');
  });

  it('is changed when the snapshot is unreadable', async () => {
    const { store, repository, restartStore } = await launchWithJob();
    await issueRevision(store);
    repository.snapshots.clear();

    expect(getStatus(await restartStore(JOB_ID))).toBe('changed');
  });
});
