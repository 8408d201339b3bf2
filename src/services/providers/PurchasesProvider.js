import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '../api/connectivity';
import { useAdsInitialization } from '../queries/ads';
import { useCompletePurchase } from '../queries/purchases';
import { useServices } from './ServicesProvider';
import { useSession } from './SessionProvider';

const VERIFICATION_RETRY_MS = 3 * 60 * 1000;
// The store has taken the payment, and the server has not confirmed it yet.
const PAID_STATUSES = ['verifying', 'unverified'];

const PurchasesContext = createContext({ canShowAds: false });

function MemberPurchasesProvider({ user, children }) {
  const { billing, appState, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const completePurchase = useCompletePurchase();
  const [status, setStatus] = useState('idle');
  const [hasCheckedStore, setHasCheckedStore] = useState(false);
  const unverifiedPurchaseRef = useRef(null);
  const isStoreOpenRef = useRef(false);
  const isVerifyingRef = useRef(false);

  async function verifyPurchase(purchase) {
    if (isVerifyingRef.current) {
      return;
    }
    isVerifyingRef.current = true;
    setStatus('verifying');
    const nextStatus = await completePurchase(purchase);
    unverifiedPurchaseRef.current = nextStatus === 'unverified' ? purchase : null;
    isVerifyingRef.current = false;
    setStatus(nextStatus);
  }

  /** Skips finished purchases: verifying one would transfer it from another account. */
  function resumePurchase() {
    billing
      .getUnfinishedPurchases()
      // A device without a store, or without a connection, has nothing to resume.
      .catch(() => [])
      .then(([unfinishedPurchase]) => {
        const purchase = unverifiedPurchaseRef.current ?? unfinishedPurchase;
        if (purchase && !isStoreOpenRef.current) {
          verifyPurchase(purchase);
        }
        setHasCheckedStore(true);
      });
  }

  async function openStore(requestPurchase, { activeStatus, failedStatus }) {
    if (isStoreOpenRef.current) {
      return;
    }
    isStoreOpenRef.current = true;
    setStatus(activeStatus);
    try {
      const result = await requestPurchase();
      if (result?.status === 'purchased') {
        await verifyPurchase(result);
      } else {
        setStatus(result?.status ?? 'nothingToRestore');
      }
    } catch (error) {
      crashReporter.recordError(error);
      setStatus(failedStatus);
    } finally {
      isStoreOpenRef.current = false;
    }
  }

  const handlePurchase = useEffectEvent(verifyPurchase);
  const handleResume = useEffectEvent(resumePurchase);

  useEffect(() => billing.subscribe((purchase) => handlePurchase(purchase)), [billing]);
  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    handleResume();
    return appState.subscribe((isActive) => isActive && handleResume());
  }, [appState, isOnline]);
  useEffect(() => {
    if (status !== 'unverified') {
      return undefined;
    }
    const timer = setTimeout(() => handleResume(), VERIFICATION_RETRY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const hasPaid = user.adFree || PAID_STATUSES.includes(status);
  // The consent form waits until the member has chosen a username.
  const canShowAds = useAdsInitialization(hasCheckedStore && !hasPaid && Boolean(user.username));

  const value = {
    status,
    canShowAds,
    buy: () =>
      openStore(() => billing.purchase({ userId: user.id }), {
        activeStatus: 'purchasing',
        failedStatus: 'purchaseFailed',
      }),
    restore: () =>
      openStore(() => billing.restore(), {
        activeStatus: 'restoring',
        failedStatus: 'restoreFailed',
      }),
    retryVerification: resumePurchase,
  };
  return <PurchasesContext value={value}>{children}</PurchasesContext>;
}

/** Sells "Remove ads", resumes an interrupted purchase, and decides whether ads may be shown. */
export function PurchasesProvider({ children }) {
  const { user } = useSession();
  return user ? (
    <MemberPurchasesProvider user={user}>{children}</MemberPurchasesProvider>
  ) : (
    children
  );
}

/** Returns `{status, canShowAds, buy, restore, retryVerification}`; a guest has only `canShowAds`. */
export function usePurchases() {
  return useContext(PurchasesContext);
}
