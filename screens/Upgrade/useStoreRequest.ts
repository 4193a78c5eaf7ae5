import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch } from '@/hooks/useStore';
import { purchaseProduct, restorePurchases } from '@/redux/thunks/billing';
import type { Product } from '@/types/billing';

import { PURCHASE_MESSAGES, RESTORE_MESSAGES, type StoreMessage } from './messages';

export type StoreRequest = Product | 'restore';

interface StoreRequestState {
  pendingRequest: StoreRequest | null;
  /** The outcome of the last request. */
  message: StoreMessage | null;
  sendRequest(request: StoreRequest): void;
}

/** Sends one purchase or restore at a time. `activeProduct` is null without Pro. */
export function useStoreRequest(activeProduct: Product | null): StoreRequestState {
  const dispatch = useAppDispatch();
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);
  const [productAtRequest, setProductAtRequest] = useState(activeProduct);
  const [message, setMessage] = useState<StoreMessage | null>(null);

  const [sendRequest, isPending] = useExclusiveAction(async (request: StoreRequest) => {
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
