import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

/**
 * @typedef {{ status: 'purchased', platform: string, productId: string, purchaseToken: string }} Purchase
 */

const STATUS_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

async function openConnection() {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false: the store is not available on this device');
  }
}

/** Sells one non-consumable product through the App Store or Google Play. */
export function createBilling({ productId }) {
  // `finishTransaction` needs the store's own object, which stays inside this adapter.
  const storePurchasesByToken = new Map();
  let connection = null;
  let isPurchasing = false;

  function connect() {
    connection ??= openConnection().catch((error) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  function isPaid(storePurchase) {
    return storePurchase.productId === productId && storePurchase.purchaseState === 'purchased';
  }

  /** @returns {Purchase} */
  function toPurchase(storePurchase) {
    const { purchaseToken } = storePurchase;
    storePurchasesByToken.set(purchaseToken, storePurchase);
    return { status: 'purchased', platform: Platform.OS, productId, purchaseToken };
  }

  async function findOwnedPurchase() {
    const storePurchase = (await getAvailablePurchases()).find(isPaid);
    return storePurchase ? toPurchase(storePurchase) : null;
  }

  /** The outcome arrives as an event; `requestPurchase` itself may only report a failure. */
  function requestStorePurchase(userId) {
    const subscriptions = [];
    return new Promise((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener((item) => item.productId === productId && resolve(item), {
          // Buying an owned product again replays its transaction, which the default drops.
          dedupeTransactionIOS: false,
        }),
        purchaseErrorListener(({ code, message }) =>
          reject(Object.assign(new Error(message), { code })),
        ),
      );
      requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: productId, appAccountToken: userId },
          google: { skus: [productId], obfuscatedAccountId: userId },
        },
      }).catch(reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  return {
    /** Resolves to `{ productId, displayPrice }`, or to null when the store does not list it. */
    async getProduct() {
      await connect();
      const [product] = await fetchProducts({ skus: [productId], type: 'in-app' });
      return product ? { productId, displayPrice: product.displayPrice } : null;
    },

    /** @returns {Promise<Purchase | { status: 'cancelled' | 'pending' }>} Rejects on failure. */
    async purchase({ userId }) {
      await connect();
      isPurchasing = true;
      try {
        const storePurchase = await requestStorePurchase(userId);
        return isPaid(storePurchase) ? toPurchase(storePurchase) : { status: 'pending' };
      } catch (error) {
        if (error.code === ErrorCode.AlreadyOwned) {
          // Google Play also answers this while an earlier payment is pending.
          return (await findOwnedPurchase()) ?? { status: 'pending' };
        }
        if (error.code in STATUS_BY_ERROR_CODE) {
          return { status: STATUS_BY_ERROR_CODE[error.code] };
        }
        throw error;
      } finally {
        isPurchasing = false;
      }
    },

    /** @returns {Promise<Purchase | null>} Null when none is owned. */
    async restore() {
      await connect();
      const ownedPurchase = await findOwnedPurchase();
      if (ownedPurchase) {
        return ownedPurchase;
      }
      // On iOS this asks for the Apple Account's password. A dismissed prompt rejects with the same
      // error code as a failure.
      await restorePurchases();
      return findOwnedPurchase();
    },

    /** @returns {Promise<Purchase[]>} Paid purchases that `finishPurchase` has not completed. */
    async getUnfinishedPurchases() {
      await connect();
      const storePurchases =
        Platform.OS === 'ios'
          ? await getPendingTransactionsIOS()
          : (await getAvailablePurchases()).filter((item) => !item.isAcknowledgedAndroid);
      return storePurchases.filter(isPaid).map(toPurchase);
    },

    async finishPurchase({ purchaseToken }) {
      const storePurchase = storePurchasesByToken.get(purchaseToken);
      if (!storePurchase.isAcknowledgedAndroid) {
        await finishTransaction({ purchase: storePurchase, isConsumable: false });
      }
    },

    /** Reports purchases that complete outside `purchase`, such as an approved pending payment. */
    subscribe(onPurchase) {
      const subscription = purchaseUpdatedListener((storePurchase) => {
        if (!isPurchasing && isPaid(storePurchase)) {
          onPurchase(toPurchase(storePurchase));
        }
      });
      return () => subscription.remove();
    },
  };
}
