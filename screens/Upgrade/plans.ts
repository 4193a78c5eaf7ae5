import type { Offer, Product } from '@/types/billing';

export const PLANS: Record<Product, { name: string; billingPeriod: string }> = {
  yearly: { name: 'Yearly', billingPeriod: 'Billed once a year' },
  monthly: { name: 'Monthly', billingPeriod: 'Billed every month' },
  lifetime: { name: 'Lifetime', billingPeriod: 'Pay once' },
};

export const CANCELLATION_TEXT =
  'To cancel, open Subscriptions in your store account at least 24 hours before a renewal.';

/** Returns `offers` in the order of `PLANS`, without the plan that the user has. */
export function listOtherOffers(offers: Offer[], currentProduct: Product | null): Offer[] {
  return Object.keys(PLANS)
    .filter((product) => product !== currentProduct)
    .flatMap((product) => offers.filter((offer) => offer.product === product));
}

export function describePayment({ product, price }: Offer, isSubscribed: boolean): string {
  if (product === 'lifetime') {
    const reminder = isSubscribed ? ' Your subscription continues until you cancel it.' : '';
    return `One payment of ${price}, with no renewal.${reminder}`;
  }
  const period = product === 'yearly' ? 'year' : 'month';
  return `Renews automatically at ${price} a ${period}. ${CANCELLATION_TEXT}`;
}
