import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectEntitlement } from '@/redux/selectors/tables';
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

/** Sends one purchase or restore at a time. */
export function useStoreRequest(): StoreRequestState {
  const dispatch = useAppDispatch();
  const { isPro, product } = useAppSelector(selectEntitlement);
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);
  const [message, setMessage] = useState<StoreMessage | null>(null);

  const [sendRequest, isPending] = useExclusiveAction(async (request: StoreRequest) => {
    setLastRequest(request);
    setMessage(null);
    const newMessage =
      request === 'restore'
        ? RESTORE_MESSAGES[await dispatch(restorePurchases())]
        : PURCHASE_MESSAGES[await dispatch(purchaseProduct(request))];
    setMessage(newMessage);
    AccessibilityInfo.announceForAccessibility(newMessage.title);
  });

  // The entitlement decides, since a purchase can succeed after its request has timed out.
  const isPurchased = isPro && product === lastRequest && !isPending;

  return {
    pendingRequest: isPending ? lastRequest : null,
    message: isPurchased ? PURCHASE_MESSAGES.purchased : message,
    sendRequest,
  };
}
