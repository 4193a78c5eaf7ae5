import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { loadOffers } from '@/redux/thunks/billing';
import type { BillingFailure, Offer } from '@/types/billing';

export type OffersState = Offer[] | 'loading' | BillingFailure;

export function useOffers(): [offers: OffersState, reloadOffers: () => void] {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<OffersState>('loading');
  const isLoading = offers === 'loading';

  useEffect(() => {
    if (isLoading) dispatch(loadOffers()).then(setOffers);
  }, [dispatch, isLoading]);

  return [offers, () => setOffers('loading')];
}
