import { selectJobCount } from '@/redux/selectors/jobs';
import {
  selectSaveStatus,
  selectStartupStatus,
  selectUnreadableTables,
} from '@/redux/selectors/storage';
import { selectRateCard, selectSettings } from '@/redux/selectors/tables';
import { setBoxSizes, setEntitlement, setRateCards, updateSettings } from '@/redux/slices/tables';
import { selectToast } from '@/redux/slices/toast';
import { reserveQuoteNumber } from '@/redux/thunks/quoteCounters';
import { issueQuote } from '@/redux/thunks/quotes';
import { retrySaves } from '@/redux/thunks/saves';
import { replaceUnreadableTables } from '@/redux/thunks/tables';
import { buildJob, buildRateCard, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { launchStore } from '@/test/support/launchStore';

const boxSizes = { small: 0.1, medium: 0.2, large: 0.3 };

it.each([
  [updateSettings({ companyName: 'Hart' }), { settings: { companyName: 'Hart' } }],
  [setRateCards([buildRateCard()]), { rateCards: [buildRateCard()] }],
  [setBoxSizes(boxSizes), { boxSizes }],
  [setEntitlement(LIFETIME_ENTITLEMENT), { entitlement: LIFETIME_ENTITLEMENT }],
])('keeps table change %# across a restart', async (action, expectedTables) => {
  const { store, restartStore } = await launchStore();

  store.dispatch(action);

  expect((await restartStore()).getState().tables).toMatchObject(expectedTables);
});

it('reports an invalid table value as a failed save, and keeps the stored table readable', async () => {
  const { store, restartStore } = await launchStore();

  store.dispatch(updateSettings({ depositPct: 101 }));

  expect(selectUnreadableTables((await restartStore()).getState())).toEqual({});
  expect(selectSaveStatus(store.getState())).toBe('failed');
});

it('prices a job whose rate card was deleted with the default card', async () => {
  const rateCards = [buildRateCard({ id: 'other', isDefault: false }), buildRateCard()];
  const { store } = await launchStore({ rateCards });

  expect(selectRateCard(store.getState(), 'deleted')).toEqual(rateCards[1]);
});

describe.each([
  ['invalid', '{"schemaVersion":1,"data":{"compa'],
  ['newer', '{"schemaVersion":2,"data":{}}'],
])('with %s settings', (reason, text) => {
  /** Quote 1 was issued before the settings became unreadable. */
  async function launchDamagedStore() {
    const { store, repository, restartStore } = await launchStore({ jobs: [buildJob()] });
    await store.dispatch(reserveQuoteNumber());
    repository.tables.set('settings', text);
    return { store: await restartStore(), repository, restartStore };
  }

  it('reports the table and loads the jobs', async () => {
    const state = (await launchDamagedStore()).store.getState();

    expect(selectStartupStatus(state)).toBe('ready');
    expect(selectUnreadableTables(state)).toEqual({ settings: reason });
    expect(selectJobCount(state)).toBe(1);
  });

  it('does not overwrite the table with a change', async () => {
    const { store, repository } = await launchDamagedStore();

    store.dispatch(updateSettings({ companyName: 'Hart' }));
    await store.dispatch(retrySaves());

    expect(repository.tables.get('settings')).toBe(text);
  });

  it('refuses a quote number, and reports why', async () => {
    const { store } = await launchDamagedStore();

    expect(await store.dispatch(reserveQuoteNumber())).toBeNull();
    expect(selectToast(store.getState())?.message).toMatch(/settings could not be read/);
  });

  it('archives the text and stores the values in use on a reset', async () => {
    const { store, repository, restartStore } = await launchDamagedStore();
    store.dispatch(updateSettings({ companyName: 'Hart' }));

    await store.dispatch(replaceUnreadableTables());

    expect([...repository.archives.values()]).toEqual([text]);
    expect(selectSettings((await restartStore()).getState()).companyName).toBe('Hart');
  });

  it('continues the quote numbers after a reset', async () => {
    const { store } = await launchDamagedStore();

    await store.dispatch(replaceUnreadableTables());

    expect(await store.dispatch(reserveQuoteNumber())).toBe(2);
  });

  it('keeps the table protected when archiving fails', async () => {
    const { store, repository } = await launchDamagedStore();
    repository.shouldFailWrites = true;

    expect(await store.dispatch(replaceUnreadableTables())).toBe(false);
    expect(selectUnreadableTables(store.getState())).toEqual({ settings: reason });
  });
});

it('continues above the quotes of the jobs after both counter tables are reset', async () => {
  const job = buildJob();
  const { store, repository, restartStore } = await launchStore({ jobs: [job] });
  await store.dispatch(issueQuote(job.id));
  repository.tables.set('settings', '{').set('lastQuoteNumber', '{');
  const nextStore = await restartStore();

  await nextStore.dispatch(replaceUnreadableTables());

  expect(await nextStore.dispatch(reserveQuoteNumber())).toBe(2);
});
