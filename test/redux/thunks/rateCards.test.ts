import { EXAMPLE_RATE_CARD } from '@/data/defaults';
import { selectJobRateCard } from '@/redux/selectors/price';
import { selectRateCardJobCount } from '@/redux/selectors/rateCards';
import { selectRateCards } from '@/redux/selectors/tables';
import { selectToast } from '@/redux/slices/toast';
import {
  addRateCard,
  deleteRateCard,
  duplicateRateCard,
  setDefaultRateCard,
  updateRateCard,
} from '@/redux/thunks/rateCards';
import type { AppThunk } from '@/redux/types';
import { buildJob, buildRateCard, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { launchStore } from '@/test/support/launchStore';
import type { StoredData } from '@/test/support/seedRepository';
import { MAX_LENGTHS, SETTINGS_LIMITS } from '@/types/limits';

const RATE_CARDS = [
  buildRateCard(),
  buildRateCard({ id: 'weekend', name: 'Weekend', isDefault: false, pricePerM3: 45 }),
  buildRateCard({ id: 'office', name: 'Office', isDefault: false }),
];

function launchAsPro(data: StoredData = {}) {
  return launchStore({ rateCards: RATE_CARDS, entitlement: LIFETIME_ENTITLEMENT, ...data });
}

it('keeps the example rates when they are confirmed', async () => {
  const { store } = await launchStore();

  store.dispatch(updateRateCard(EXAMPLE_RATE_CARD.id, { isExample: false }));

  expect(selectRateCards(store.getState())).toEqual([{ ...EXAMPLE_RATE_CARD, isExample: false }]);
});

describe('deleteRateCard', () => {
  const job = buildJob({ rateCardId: 'weekend' });

  it('keeps the jobs on the default of that time after the default changes', async () => {
    const { store, restartStore } = await launchAsPro({ jobs: [job] });

    store.dispatch(deleteRateCard('weekend'));
    store.dispatch(setDefaultRateCard('office'));

    expect(selectJobRateCard((await restartStore(job.id)).getState(), job.id).id).toBe('standard');
  });

  it('moves the jobs again when their second card is deleted', async () => {
    const { store } = await launchAsPro({ jobs: [job] });
    store.dispatch(deleteRateCard('weekend'));
    store.dispatch(setDefaultRateCard('office'));

    store.dispatch(deleteRateCard('standard'));
    store.dispatch(setDefaultRateCard(store.dispatch(addRateCard())!));

    expect(selectJobRateCard(store.getState(), job.id).id).toBe('office');
  });

  it('counts the moved jobs for the default card', async () => {
    const { store } = await launchAsPro({ jobs: [job, buildJob()] });

    store.dispatch(deleteRateCard('weekend'));

    expect(selectRateCardJobCount(store.getState(), 'standard')).toBe(2);
  });

  it('refuses to delete the default card', async () => {
    const { store } = await launchAsPro();

    store.dispatch(deleteRateCard('standard'));

    expect(selectRateCards(store.getState())).toEqual(RATE_CARDS);
  });
});

describe('duplicateRateCard', () => {
  it('copies the rates under a unique name', async () => {
    const { store } = await launchAsPro();

    store.dispatch(duplicateRateCard('weekend'));
    store.dispatch(duplicateRateCard('weekend'));

    expect(selectRateCards(store.getState()).slice(3)).toMatchObject([
      { name: 'Weekend copy', pricePerM3: 45 },
      { name: 'Weekend copy 2', pricePerM3: 45 },
    ]);
  });

  it('copies neither the default flag nor the moved jobs', async () => {
    const { store } = await launchAsPro();
    store.dispatch(deleteRateCard('weekend'));

    store.dispatch(duplicateRateCard('standard'));

    expect(selectRateCards(store.getState()).at(-1)).toMatchObject({
      isDefault: false,
      replacedCardIds: [],
    });
  });

  it('stores the copy of a card whose name has the maximum length', async () => {
    const rateCards = [buildRateCard({ name: 'n'.repeat(MAX_LENGTHS.name) })];
    const { store, restartStore } = await launchAsPro({ rateCards });

    store.dispatch(duplicateRateCard('standard'));

    expect(selectRateCards((await restartStore()).getState())).toHaveLength(2);
  });
});

it('refuses a card past the limit with a message that names it', async () => {
  const rateCards = Array.from({ length: SETTINGS_LIMITS.rateCardCount }, (_, index) =>
    buildRateCard({ id: `card-${index}`, isDefault: index === 0 }),
  );
  const { store } = await launchAsPro({ rateCards });

  expect(store.dispatch(addRateCard())).toBeNull();
  expect(selectToast(store.getState())?.message).toContain('up to 100 rate cards');
});

it.each<[string, AppThunk<unknown>]>([
  ['addRateCard', addRateCard()],
  ['duplicateRateCard', duplicateRateCard('standard')],
  ['deleteRateCard', deleteRateCard('weekend')],
  ['setDefaultRateCard', setDefaultRateCard('weekend')],
  ['updateRateCard of an extra card', updateRateCard('weekend', { pricePerM3: 1 })],
])('ignores %s without Pro', async (_name, thunk) => {
  const { store } = await launchStore({ rateCards: RATE_CARDS });

  store.dispatch(thunk);

  expect(selectRateCards(store.getState())).toEqual(RATE_CARDS);
});
