import { useQuery } from '@tanstack/react-query';

import { verifyPurchase } from '../api/purchases';
import { useApiClient } from '../providers/ApiProvider';
import { useServices } from '../providers/ServicesProvider';
import { useSetUser } from './me';

const STATUS_BY_ERROR_CODE = {
  purchase_pending: 'pending',
  purchase_refunded: 'refunded',
  purchase_invalid: 'invalid',
};

/** `data` is `{productId, displayPrice}`, or null when the store does not list the product. */
export function useRemoveAdsProduct() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['removeAdsProduct'], queryFn: () => billing.getProduct() });
}

/**
 * Returns a function that has the server verify a purchase, and only then finishes it with the
 * store. It resolves to 'verified', to a value of STATUS_BY_ERROR_CODE, or to 'unverified' when
 * the server neither accepted nor rejected the purchase.
 */
export function useCompletePurchase() {
  const apiClient = useApiClient();
  const { billing, crashReporter } = useServices();
  const setUser = useSetUser();

  return async function completePurchase(purchase) {
    let status = 'verified';
    try {
      setUser(await verifyPurchase(apiClient, purchase));
    } catch (error) {
      status = STATUS_BY_ERROR_CODE[error.code] ?? 'unverified';
    }
    // StoreKit replays a refunded transaction instead of selling again until it is finished.
    if (status === 'verified' || status === 'refunded') {
      // After a failure the store lists the purchase as unfinished, so it is resumed.
      await billing.finishPurchase(purchase).catch(crashReporter.recordError);
    }
    return status;
  };
}
