import { FakeBilling, NO_PURCHASE, type FakeBillingState } from '@/dev/FakeBilling';
import type { Entitlement } from '@/types/billing';

import { TEST_NOW, toTimestamp } from '.';

/** Returns a monthly subscription that is active at `TEST_NOW`. */
export function buildSubscription(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    isPro: true,
    product: 'monthly',
    expiresAt: toTimestamp('2027-02-11T10:00'),
    lastCheckedAt: TEST_NOW,
    ...overrides,
  };
}

export function buildBilling(overrides: Partial<FakeBillingState> = {}): FakeBilling {
  const state: FakeBillingState = { outcome: 'succeed', entitlement: NO_PURCHASE, ...overrides };
  return new FakeBilling({ getNow: () => new Date(TEST_NOW) }, state);
}
