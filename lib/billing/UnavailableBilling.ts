import { BillingError, type Billing } from '@/types/billing';

async function rejectRequest(): Promise<never> {
  throw new BillingError('unavailable');
}

/** The `Billing` of a build that has no store adapter. See docs/release.md. */
export class UnavailableBilling implements Billing {
  getOffers: Billing['getOffers'] = rejectRequest;
  purchase: Billing['purchase'] = rejectRequest;
  restore: Billing['restore'] = rejectRequest;
  currentEntitlement: Billing['currentEntitlement'] = rejectRequest;
}
