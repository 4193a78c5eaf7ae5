import type { Offer, Product } from '@/types/billing';

export const PLANS: Record<Product, { name: string; billingPeriod: string; priceSuffix: string }> =
  {
    yearly: { name: 'Yearly', billingPeriod: 'Billed once a year', priceSuffix: 'a year' },
    monthly: { name: 'Monthly', billingPeriod: 'Billed every month', priceSuffix: 'a month' },
    lifetime: { name: 'Lifetime', billingPeriod: 'Pay once', priceSuffix: 'once' },
  };

export const CANCELLATION_TEXT =
  'To cancel, open Subscriptions in your store account at least 24 hours before a renewal.';

/** Returns `offers` in the order of `PLANS`, without the plan that the user has. */
export function listOtherOffers(offers: Offer[], currentProduct: Product | null): Offer[] {
  return Object.keys(PLANS)
    .filter((product) => product !== currentProduct)
    .flatMap((product) => offers.filter((offer) => offer.product === product));
}

export function describePrice({ product, price }: Offer): string {
  return `${PLANS[product].name} · ${price} ${PLANS[product].priceSuffix}`;
}

export function describeRenewal({ product }: Offer, isSubscribed: boolean): string {
  if (product !== 'lifetime') return `Renews automatically. ${CANCELLATION_TEXT}`;
  return isSubscribed
    ? `Your subscription continues until you cancel it. ${CANCELLATION_TEXT}`
    : 'One payment, with no renewal.';
}
