import pTimeout from 'p-timeout';

import { selectAccess, selectEntitlement } from '@/redux/selectors/tables';
import { setEntitlement } from '@/redux/slices/tables';
import { showToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import {
  BillingError,
  type BillingFailure,
  type Offer,
  type Product,
  type StoreEntitlement,
} from '@/types/billing';

const BILLING_TIMEOUT_MS = 10_000;

export type PurchaseOutcome = 'purchased' | 'cancelled' | BillingFailure;
export type PurchaseRestoreOutcome = 'restored' | 'nothingToRestore' | BillingFailure;

/** Resolves to the result of `request`, or to its failure. A timeout leaves `request` running. */
async function settleRequest<Result>(request: Promise<Result>): Promise<Result | BillingFailure> {
  try {
    return await pTimeout(request, { milliseconds: BILLING_TIMEOUT_MS });
  } catch (error) {
    return error instanceof BillingError ? error.failure : 'unreachable';
  }
}

function cacheEntitlement(entitlement: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(setEntitlement({ ...entitlement, lastCheckedAt: clock.getNow().toISOString() }));
  };
}

/** Caches the response of `method`, unless Pro was confirmed while the request was pending. */
function queryEntitlement(method: 'currentEntitlement' | 'restore'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const cacheAtRequest = selectEntitlement(getState());
    const entitlement = await billing[method]();
    const cache = selectEntitlement(getState());
    const isStale = cache !== cacheAtRequest && cache.isPro;
    if (!isStale) dispatch(cacheEntitlement(entitlement));
  };
}

/** A failed request leaves the cache, which `getAccess` trusts until its grace period ends. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(queryEntitlement('currentEntitlement')).catch(() => undefined);
}

export function loadOffers(): AppThunk<Promise<Offer[] | BillingFailure>> {
  return (_dispatch, _getState, { billing }) => settleRequest(billing.getOffers());
}

/** A purchase that succeeds after the timeout is still applied, because the customer has paid. */
export function purchaseProduct(product: Product): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing, haptics }) => {
    let hasTimedOut = false;
    const purchase = billing.purchase(product).then((result) => {
      if (result.status === 'purchased') {
        dispatch(cacheEntitlement(result.entitlement));
        haptics.signalSuccess();
        // The user may have left the screen that started the purchase.
        if (hasTimedOut) dispatch(showToast({ message: 'Purchase complete', tone: 'success' }));
      }
      return result.status;
    });

    const outcome = await settleRequest(purchase);
    hasTimedOut = outcome === 'unreachable';
    return outcome;
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseRestoreOutcome>> {
  return async (dispatch, getState, { clock }) => {
    const failure = await settleRequest(dispatch(queryEntitlement('restore')));
    if (failure) return failure;

    const { isPro } = selectAccess(getState(), clock.getNow());
    return isPro ? 'restored' : 'nothingToRestore';
  };
}
