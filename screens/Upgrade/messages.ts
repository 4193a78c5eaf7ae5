import type { Tone } from '@/components/theme';
import { FREE_JOB_LIMIT } from '@/domain/entitlement/getAccess';
import type { PurchaseOutcome, PurchaseRestoreOutcome } from '@/redux/thunks/billing';
import type { BillingFailure } from '@/types/billing';
import type { IconName } from '@/types/icon';
import type { UpgradeReason } from '@/types/navigation';

export interface BillingMessage {
  title: string;
  message: string;
  tone: Tone;
  icon?: IconName;
}

export const FAILURE_MESSAGES: Record<BillingFailure, BillingMessage> = {
  unreachable: {
    title: 'Needs a connection',
    message: 'The store did not answer.',
    tone: 'warning',
    icon: 'wifi-off',
  },
  refused: {
    title: 'The store declined',
    message: 'Nothing has changed. Check your store account and try again.',
    tone: 'danger',
  },
  unavailable: {
    title: 'Purchases are not available in this build',
    message: 'Everything in Free keeps working.',
    tone: 'info',
    icon: 'store-off-outline',
  },
};

export const PURCHASE_MESSAGES: Record<PurchaseOutcome, BillingMessage> = {
  ...FAILURE_MESSAGES,
  unreachable: {
    ...FAILURE_MESSAGES.unreachable,
    message: 'If you have paid, Pro starts as soon as the store confirms it.',
  },
  purchased: {
    title: 'Welcome to Pro',
    message: 'Thank you. Everything is unlocked.',
    tone: 'success',
  },
  cancelled: {
    title: 'Purchase cancelled',
    message: 'You have not been charged.',
    tone: 'info',
    icon: 'information-outline',
  },
};

export const RESTORE_MESSAGES: Record<PurchaseRestoreOutcome, BillingMessage> = {
  ...FAILURE_MESSAGES,
  restored: { title: 'Pro restored', message: 'Everything is unlocked.', tone: 'success' },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Pro purchase.',
    tone: 'info',
    icon: 'information-outline',
  },
};

export const REASON_MESSAGES: Record<UpgradeReason, Pick<BillingMessage, 'title' | 'message'>> = {
  jobLimit: {
    title: `Free keeps ${FREE_JOB_LIMIT} jobs`,
    message: 'Get Pro, or delete a job to make room.',
  },
  logo: {
    title: 'Your logo comes with Pro',
    message: 'It prints on every quote, earlier ones too.',
  },
  rateCards: {
    title: 'More rate cards come with Pro',
    message: 'On Free you can edit the default card.',
  },
};
