import type { Entitlement, Product } from '@/types/billing';

import { getAccess, getGracePeriodEnd } from './getAccess';

export type PlanStatus =
  | { kind: 'free' }
  | { kind: 'lifetime' }
  | { kind: 'subscribed'; product: Product | null; expiresAt: Date }
  /** The subscription has expired, and the store has not yet confirmed a renewal. */
  | { kind: 'gracePeriod'; product: Product | null; endsAt: Date }
  | { kind: 'lapsed' };

export function getPlanStatus(entitlement: Entitlement, now: Date): PlanStatus {
  const { product, expiresAt } = entitlement;
  if (!getAccess(entitlement, now).isPro) return { kind: expiresAt ? 'lapsed' : 'free' };
  if (expiresAt === null) return { kind: 'lifetime' };

  return now.getTime() > Date.parse(expiresAt)
    ? { kind: 'gracePeriod', product, endsAt: getGracePeriodEnd(expiresAt) }
    : { kind: 'subscribed', product, expiresAt: new Date(expiresAt) };
}
