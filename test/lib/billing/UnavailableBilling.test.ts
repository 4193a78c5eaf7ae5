import { UnavailableBilling } from '@/lib/billing/UnavailableBilling';

it.each(['getOffers', 'purchase', 'restore', 'currentEntitlement'] as const)(
  'rejects %s as unavailable',
  async (methodName) => {
    await expect(new UnavailableBilling()[methodName]('lifetime')).rejects.toMatchObject({
      failure: 'unavailable',
    });
  },
);
