import * as z from 'zod/mini';

import { timestampSchema } from './primitives';

const productSchema = z.enum(['monthly', 'yearly', 'lifetime']);
export type Product = z.infer<typeof productSchema>;

/** What the store reports. An ended subscription keeps its `product` and `expiresAt`. */
export const storeEntitlementSchema = z.object({
  isPro: z.boolean(),
  product: z.nullable(productSchema),
  /** Null for lifetime, and for an account that never subscribed. */
  expiresAt: z.nullable(timestampSchema),
});
export type StoreEntitlement = z.infer<typeof storeEntitlementSchema>;

export const entitlementSchema = z.extend(storeEntitlementSchema, {
  /** Null until the store has responded once. */
  lastCheckedAt: z.nullable(timestampSchema),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Offer {
  product: Product;
  /** Formatted by the store, in the currency of the store account. */
  price: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' };

export type BillingFailure = 'unavailable' | 'unreachable' | 'refused';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing request failed: ${failure}`);
  }
}

/** The app store's billing. Every method rejects with a `BillingError`. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(product: Product): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  currentEntitlement(): Promise<StoreEntitlement>;
}
