import { createEmitter } from './createEmitter';
import { createFakeRandom } from './fakeRandom';

const PRODUCT = { productId: 'remove_ads', displayPrice: '$2.99' };

/** The dev server accepts any token that starts with `fake-`. */
function createPurchase(purchaseToken = `fake-${createFakeRandom().createUuid()}`) {
  return { status: 'purchased', platform: 'ios', productId: PRODUCT.productId, purchaseToken };
}

/**
 * @param {object} [options]
 * @param {'purchased' | 'cancelled' | 'pending' | 'failed'} [options.purchaseOutcome]
 * @param {string} [options.ownedPurchaseToken] A finished purchase that `restore` finds.
 * @param {string} [options.unfinishedPurchaseToken] A purchase that was paid and not finished.
 */
export function createFakeBilling({
  purchaseOutcome = 'purchased',
  ownedPurchaseToken,
  unfinishedPurchaseToken,
} = {}) {
  const emitter = createEmitter();
  const initialToken = unfinishedPurchaseToken ?? ownedPurchaseToken;

  function completePayment() {
    billing.ownedPurchase = createPurchase();
    billing.isFinished = false;
    return billing.ownedPurchase;
  }

  const billing = {
    outcome: purchaseOutcome,
    product: PRODUCT,
    ownedPurchase: initialToken ? createPurchase(initialToken) : null,
    isFinished: Boolean(ownedPurchaseToken),
    getProduct: async () => billing.product,
    async purchase() {
      if (billing.outcome === 'failed') {
        throw new Error('The fake store failed the purchase');
      }
      if (billing.outcome !== 'purchased') {
        return { status: billing.outcome };
      }
      return billing.ownedPurchase ?? completePayment();
    },
    restore: async () => billing.ownedPurchase,
    getUnfinishedPurchases: async () =>
      billing.ownedPurchase && !billing.isFinished ? [billing.ownedPurchase] : [],
    async finishPurchase() {
      billing.isFinished = true;
    },
    subscribe: emitter.subscribe,
    approvePendingPurchase: () => emitter.emit(completePayment()),
  };
  return billing;
}
