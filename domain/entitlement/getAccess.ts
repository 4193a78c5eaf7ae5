import type { Entitlement } from '@/types/billing';
import type { RateCard } from '@/types/price';

export const FREE_JOB_LIMIT = 2;

/**
 * A renewal cannot be confirmed offline, so a cached subscription is trusted this long past expiry.
 */
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export interface Access {
  isPro: boolean;
  jobLimit: number;
  printsLogo: boolean;
  printsFooterLine: boolean;
  /** Add, duplicate and delete rate cards, and change the default. */
  canManageRateCards: boolean;
}

const FREE_ACCESS: Access = {
  isPro: false,
  jobLimit: FREE_JOB_LIMIT,
  printsLogo: false,
  printsFooterLine: true,
  canManageRateCards: false,
};

const PRO_ACCESS: Access = {
  isPro: true,
  jobLimit: Infinity,
  printsLogo: true,
  printsFooterLine: false,
  canManageRateCards: true,
};

export function getGracePeriodEnd(expiresAt: string): Date {
  return new Date(Date.parse(expiresAt) + GRACE_PERIOD_MS);
}

/** Returns one of two constant objects, so the result is a stable reference for selectors. */
export function getAccess({ isPro, expiresAt }: Entitlement, now: Date): Access {
  const isExpired = expiresAt !== null && now > getGracePeriodEnd(expiresAt);
  return isPro && !isExpired ? PRO_ACCESS : FREE_ACCESS;
}

export function canAddJob(access: Access, jobCount: number): boolean {
  return jobCount < access.jobLimit;
}

/** Without Pro, every card but the default is read-only. */
export function canEditRateCard(access: Access, rateCard: RateCard): boolean {
  return access.canManageRateCards || rateCard.isDefault;
}
