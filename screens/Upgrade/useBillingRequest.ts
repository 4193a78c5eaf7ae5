import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch } from '@/hooks/useStore';
import { purchaseProduct, restorePurchases } from '@/redux/thunks/billing';
import type { Product } from '@/types/billing';

import { PURCHASE_MESSAGES, RESTORE_MESSAGES, type BillingMessage } from './messages';

export type BillingRequest = Product | 'restore';

interface BillingRequestState {
  pendingRequest: BillingRequest | null;
  /** The outcome of the last request. */
  message: BillingMessage | null;
  sendRequest(request: BillingRequest): void;
}

/** Sends one purchase or restore at a time. `activeProduct` is null without Pro. */
export function useBillingRequest(activeProduct: Product | null): BillingRequestState {
  const dispatch = useAppDispatch();
  const [lastRequest, setLastRequest] = useState<BillingRequest | null>(null);
  const [productAtRequest, setProductAtRequest] = useState(activeProduct);
  const [message, setMessage] = useState<BillingMessage | null>(null);

  const [sendRequest, isPending] = useExclusiveAction(async (request: BillingRequest) => {
    setLastRequest(request);
    setProductAtRequest(activeProduct);
    setMessage(null);
    const newMessage =
      request === 'restore'
        ? RESTORE_MESSAGES[await dispatch(restorePurchases())]
        : PURCHASE_MESSAGES[await dispatch(purchaseProduct(request))];
    setMessage(newMessage);
    AccessibilityInfo.announceForAccessibility(newMessage.title);
  });

  // A request can succeed after its timeout, so a new product replaces the message of the outcome.
  const hasNewProduct = activeProduct !== null && activeProduct !== productAtRequest;
  const successMessage =
    lastRequest === 'restore' ? RESTORE_MESSAGES.restored : PURCHASE_MESSAGES.purchased;

  return {
    pendingRequest: isPending ? lastRequest : null,
    message: lastRequest && hasNewProduct ? successMessage : message,
    sendRequest,
  };
}
