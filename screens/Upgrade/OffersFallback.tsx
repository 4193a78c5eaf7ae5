import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { LoadingState, StateMessage } from '@/components/common/StateMessage';
import type { BillingFailure } from '@/types/billing';

import { FAILURE_MESSAGES } from './messages';

interface OffersFallbackProps {
  state: 'loading' | BillingFailure;
  onRetry(): void;
}

export function OffersFallback({ state, onRetry }: OffersFallbackProps): ReactNode {
  if (state === 'loading') return <LoadingState label="Loading prices" />;

  return (
    <StateMessage icon="alert-circle-outline" {...FAILURE_MESSAGES[state]}>
      {state !== 'unavailable' && <Button icon="refresh" label="Retry" onPress={onRetry} />}
    </StateMessage>
  );
}
