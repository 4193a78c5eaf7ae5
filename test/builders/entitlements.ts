import { FakeBilling, NO_PURCHASE, type FakeStoreState } from '@/dev/FakeBilling';
import type { Entitlement } from '@/types/billing';

import { TEST_NOW } from '.';

/** Returns a monthly subscription that is active at `TEST_NOW`. */
export function buildSubscription(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    isPro: true,
    product: 'monthly',
    expiresAt: '2027-02-11T10:00:00.000Z',
    lastCheckedAt: TEST_NOW,
    ...overrides,
  };
}

export function buildBilling(overrides: Partial<FakeStoreState> = {}): FakeBilling {
  const state: FakeStoreState = { outcome: 'succeed', entitlement: NO_PURCHASE, ...overrides };
  return new FakeBilling({ getNow: () => new Date(TEST_NOW) }, state);
}
