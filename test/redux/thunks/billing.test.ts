import { FREE_ENTITLEMENT } from '@/data/defaults';
import { LATE_RESPONSE_DELAY_MS, NO_PURCHASE, type FakeBillingState } from '@/dev/FakeBilling';
import { selectEntitlement } from '@/redux/selectors/tables';
import { selectToast } from '@/redux/slices/toast';
import {
  loadOffers,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from '@/redux/thunks/billing';
import { retrySaves } from '@/redux/thunks/saves';
import { LIFETIME_ENTITLEMENT, TEST_NOW } from '@/test/builders';
import { buildBilling, buildSubscription } from '@/test/builders/entitlements';
import { createStoreServices, startStore } from '@/test/support/launchStore';
import { seedRepository } from '@/test/support/seedRepository';
import type { Entitlement } from '@/types/billing';

async function launchWithBilling(storeState: Partial<FakeBillingState>, entitlement?: Entitlement) {
  const billing = buildBilling(storeState);
  const haptics = { signalSelection() {}, signalSuccess() {}, signalWarning() {} };
  const services = createStoreServices({ billing, haptics });
  await seedRepository(services.repository, { entitlement });
  const store = await startStore(services);
  jest.useFakeTimers();
  return { ...store, services, billing, getCache: () => selectEntitlement(store.getState()) };
}

afterEach(() => jest.useRealTimers());

describe('purchaseProduct', () => {
  it('stores the purchased entitlement with the time of the check', async () => {
    const { dispatch, services } = await launchWithBilling({});

    expect(await dispatch(purchaseProduct('monthly'))).toBe('purchased');
    await dispatch(retrySaves());

    expect(await services.repository.readTable('entitlement')).toEqual({
      status: 'found',
      value: buildSubscription({ lastCheckedAt: TEST_NOW }),
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'refused'],
    ['offline', 'unreachable'],
    ['unavailable', 'unavailable'],
  ] as const)('changes nothing on %s, and resolves to %s', async (outcome, expectedResult) => {
    const { dispatch, getCache } = await launchWithBilling({ outcome }, buildSubscription());

    expect(await dispatch(purchaseProduct('lifetime'))).toBe(expectedResult);
    expect(getCache()).toEqual(buildSubscription());
  });

  it('times out after exactly 10 s', async () => {
    const { dispatch } = await launchWithBilling({ outcome: 'hang' });
    const onSettled = jest.fn();
    dispatch(purchaseProduct('yearly')).then(onSettled);

    await jest.advanceTimersByTimeAsync(9999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalledWith('unreachable');
  });

  it('applies and announces a purchase that succeeds after the timeout', async () => {
    const { dispatch, getState, getCache } = await launchWithBilling({ outcome: 'timeOut' });
    dispatch(purchaseProduct('lifetime'));

    await jest.advanceTimersByTimeAsync(LATE_RESPONSE_DELAY_MS - 1);
    expect(getCache()).toEqual(FREE_ENTITLEMENT);
    await jest.advanceTimersByTimeAsync(1);
    expect(getCache()).toEqual(LIFETIME_ENTITLEMENT);
    expect(selectToast(getState())?.message).toBe('Purchase complete');
  });
});

describe('refreshEntitlement', () => {
  it('replaces the cache with the response', async () => {
    const { dispatch, getCache } = await launchWithBilling({}, LIFETIME_ENTITLEMENT);

    await dispatch(refreshEntitlement());

    expect(getCache()).toEqual({ ...NO_PURCHASE, lastCheckedAt: TEST_NOW });
  });

  it('keeps the cache after an error', async () => {
    const { dispatch, getCache } = await launchWithBilling(
      { outcome: 'fail' },
      buildSubscription(),
    );

    await dispatch(refreshEntitlement());

    expect(getCache()).toEqual(buildSubscription());
  });

  it('discards a slow response that predates a purchase', async () => {
    const { dispatch, billing, getCache } = await launchWithBilling({ outcome: 'timeOut' });
    dispatch(refreshEntitlement());
    billing.state.outcome = 'succeed';

    await dispatch(purchaseProduct('lifetime'));
    await jest.advanceTimersByTimeAsync(LATE_RESPONSE_DELAY_MS);

    expect(getCache()).toEqual(LIFETIME_ENTITLEMENT);
  });
});

describe('restorePurchases', () => {
  it('finds nothing in an account whose subscription has ended', async () => {
    const entitlement = buildSubscription({ isPro: false });
    const { dispatch } = await launchWithBilling({ entitlement });

    expect(await dispatch(restorePurchases())).toBe('nothingToRestore');
  });

  it('applies Pro although a refresh reported Free during the request', async () => {
    const { dispatch, billing } = await launchWithBilling({});
    const refresh = dispatch(refreshEntitlement());
    billing.state.entitlement = LIFETIME_ENTITLEMENT;

    const [, outcome] = await Promise.all([refresh, dispatch(restorePurchases())]);

    expect(outcome).toBe('restored');
  });
});

it.each([
  ['restorePurchases', restorePurchases],
  ['loadOffers', loadOffers],
])('%s resolves to unreachable after the timeout', async (_name, createThunk) => {
  const { dispatch } = await launchWithBilling({ outcome: 'hang' });
  const request = dispatch<Promise<unknown>>(createThunk());

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await request).toBe('unreachable');
});
