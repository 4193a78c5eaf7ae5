import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/components/format/useFormatter';
import type { PlanStatus } from '@/domain/entitlement/getPlanStatus';
import type { UpgradeReason } from '@/types/navigation';

import { REASON_MESSAGES } from './messages';
import { CANCELLATION_TEXT } from './plans';

const KEPT_DATA_TEXT = 'Your jobs and quotes are safe.';

interface PlanNoticeProps {
  status: PlanStatus;
  reason: UpgradeReason | undefined;
}

/** Explains the current entitlement or, without Pro, the limit that led here. */
export function PlanNotice({ status, reason }: PlanNoticeProps): ReactNode {
  const { formatTimestamp } = useFormatter();

  switch (status.kind) {
    case 'free':
      return reason && <Notice tone="neutral" icon="lock-outline" {...REASON_MESSAGES[reason]} />;
    case 'lapsed':
      return (
        <Notice
          tone="neutral"
          icon="timer-sand-complete"
          title="Your Pro plan has ended"
          message={reason ? `${KEPT_DATA_TEXT} ${REASON_MESSAGES[reason].title}.` : KEPT_DATA_TEXT}
        />
      );
    case 'gracePeriod':
      return (
        <Notice
          icon="wifi-off"
          title="Renewal not confirmed yet"
          message={`Go online by ${formatTimestamp(status.endsAt, 'long')} to keep Pro.`}
        />
      );
    case 'subscribed':
      return (
        <Notice
          tone="success"
          icon="check-decagram"
          title={`Paid until ${formatTimestamp(status.expiresAt, 'long')}`}
          message={`It renews then, unless you have cancelled. ${CANCELLATION_TEXT}`}
        />
      );
    case 'lifetime':
      return (
        <Notice
          tone="success"
          icon="check-decagram"
          title="Yours for life"
          message="There is nothing to renew. On a new device, tap Restore."
        />
      );
  }
}
