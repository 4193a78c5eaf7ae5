import { useEffect } from 'react';

import { selectStartupStatus } from '@/redux/selectors/storage';
import { refreshEntitlement } from '@/redux/thunks/billing';

import { useAppStateChange } from './useAppStateChange';
import { useAppDispatch, useAppSelector } from './useStore';

/** Refreshes the entitlement once the cache has loaded, and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector((state) => selectStartupStatus(state) === 'ready');

  useEffect(() => {
    if (isReady) dispatch(refreshEntitlement());
  }, [dispatch, isReady]);

  useAppStateChange('active', () => {
    if (isReady) dispatch(refreshEntitlement());
  });
}
