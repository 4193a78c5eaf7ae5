import { addMonths } from 'date-fns/addMonths';
import * as z from 'zod/mini';

import {
  BillingError,
  type Billing,
  type Offer,
  type Product,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/types/billing';
import type { Clock } from '@/types/services';

import { waitForDuration } from './waitForDuration';

/**
 * `cancel` affects purchases. `timeOut` and `fail` affect every request but `getOffers`, so that a
 * purchase can be started. `offline`, `hang` and `unavailable` affect every request.
 */
export const billingOutcomeSchema = z.enum([
  'succeed',
  'cancel',
  'timeOut',
  'fail',
  'offline',
  'hang',
  'unavailable',
]);

export interface FakeBillingState {
  outcome: z.infer<typeof billingOutcomeSchema>;
  /** What the store account owns. It outlives the app's data. */
  entitlement: StoreEntitlement;
}

export const NO_PURCHASE: StoreEntitlement = { isPro: false, product: null, expiresAt: null };

/** With `timeOut`, a request succeeds after this delay, which exceeds the app's timeout. */
export const LATE_RESPONSE_DELAY_MS = 15_000;

const OFFERS: Offer[] = [
  { product: 'monthly', price: '€9.99' },
  { product: 'yearly', price: '€79.99' },
  { product: 'lifetime', price: '€199.00' },
];

const PERIOD_MONTH_COUNTS = { monthly: 1, yearly: 12 };

export class FakeBilling implements Billing {
  constructor(
    private readonly clock: Clock,
    readonly state: FakeBillingState = { outcome: 'succeed', entitlement: NO_PURCHASE },
  ) {}

  async getOffers(): Promise<Offer[]> {
    await this.connectToStore();
    return OFFERS;
  }

  async purchase(product: Product): Promise<PurchaseResult> {
    if (this.state.outcome === 'cancel') return { status: 'cancelled' };
    await this.waitForResponse();

    const expiresAt =
      product === 'lifetime'
        ? null
        : addMonths(this.clock.getNow(), PERIOD_MONTH_COUNTS[product]).toISOString();
    this.state.entitlement = { isPro: true, product, expiresAt };
    return { status: 'purchased', entitlement: this.state.entitlement };
  }

  restore(): Promise<StoreEntitlement> {
    return this.currentEntitlement();
  }

  /** A late response holds the entitlement at the time of the request. */
  async currentEntitlement(): Promise<StoreEntitlement> {
    const { entitlement } = this.state;
    await this.waitForResponse();
    return entitlement;
  }

  private async connectToStore(): Promise<void> {
    if (this.state.outcome === 'unavailable') throw new BillingError('unavailable');
    if (this.state.outcome === 'offline') throw new BillingError('unreachable');
    if (this.state.outcome === 'hang') await new Promise(() => {});
  }

  private async waitForResponse(): Promise<void> {
    const { outcome } = this.state;
    await this.connectToStore();
    if (outcome === 'fail') throw new BillingError('refused');
    if (outcome === 'timeOut') await waitForDuration(LATE_RESPONSE_DELAY_MS);
  }
}
