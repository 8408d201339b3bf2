import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createBilling } from '../../../src/services/adapters/billing';

jest.mock('expo-iap', () => {
  const { EventEmitter } = require('node:events');
  const events = new EventEmitter();
  const createListenerFunction = (type) => (listener) => {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
  };
  return {
    events,
    ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
    fetchProducts: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    getPendingTransactionsIOS: jest.fn(),
    initConnection: jest.fn(),
    purchaseErrorListener: createListenerFunction('error'),
    purchaseUpdatedListener: createListenerFunction('update'),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
  };
});

const { ErrorCode, events } = Iap;
const USER = { userId: '7d0c5c1e-58a4-4d0b-9c57-0d2d6f1c9a11' };
const STORE_PURCHASE = { productId: 'remove_ads', purchaseState: 'purchased', purchaseToken: 't1' };
const PENDING_PURCHASE = { ...STORE_PURCHASE, purchaseState: 'pending' };
const EXPECTED_PURCHASE = {
  status: 'purchased',
  platform: Platform.OS,
  productId: 'remove_ads',
  purchaseToken: 't1',
};

let billing;

function answerRequestWith(type, payload) {
  Iap.requestPurchase.mockImplementation(async () => events.emit(type, payload));
}

function createStoreError(code) {
  return Object.assign(new Error(`Store error ${code}`), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  events.removeAllListeners();
  Iap.initConnection.mockResolvedValue(true);
  Iap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
  billing = createBilling({ productId: 'remove_ads' });
});

describe('getProduct', () => {
  test("returns the store's price", async () => {
    Iap.fetchProducts.mockResolvedValue([{ id: 'remove_ads', displayPrice: '2,99 €' }]);

    expect(await billing.getProduct()).toEqual({ productId: 'remove_ads', displayPrice: '2,99 €' });
  });

  test('returns null for an unlisted product', async () => {
    Iap.fetchProducts.mockResolvedValue([]);

    expect(await billing.getProduct()).toBeNull();
  });

  test('rejects when the store declines the connection', async () => {
    Iap.initConnection.mockResolvedValue(false);

    await expect(billing.getProduct()).rejects.toThrow('not available');
  });

  test('connects again after a failed connection', async () => {
    Iap.fetchProducts.mockResolvedValue([]);
    Iap.initConnection.mockRejectedValueOnce(createStoreError(ErrorCode.InitConnection));
    await billing.getProduct().catch(() => {});

    await expect(billing.getProduct()).resolves.toBeNull();
  });
});

describe('purchase', () => {
  test('returns the paid purchase', async () => {
    answerRequestWith('update', STORE_PURCHASE);

    expect(await billing.purchase(USER)).toEqual(EXPECTED_PURCHASE);
  });

  test('leaves the transaction unfinished', async () => {
    answerRequestWith('update', STORE_PURCHASE);

    await billing.purchase(USER);

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('attaches the user ID for both stores', async () => {
    answerRequestWith('update', STORE_PURCHASE);

    await billing.purchase(USER);

    expect(Iap.requestPurchase.mock.lastCall[0].request).toEqual({
      apple: { sku: 'remove_ads', appAccountToken: USER.userId },
      google: { skus: ['remove_ads'], obfuscatedAccountId: USER.userId },
    });
  });

  test.each([
    ['pending', 'update', PENDING_PURCHASE],
    ['pending', 'error', { code: ErrorCode.DeferredPayment }],
    ['cancelled', 'error', { code: ErrorCode.UserCancelled }],
  ])('returns %s for the %s event %j', async (status, type, payload) => {
    answerRequestWith(type, payload);

    expect(await billing.purchase(USER)).toEqual({ status });
  });

  test('returns cancelled when the request itself rejects with that code', async () => {
    Iap.requestPurchase.mockRejectedValue(createStoreError(ErrorCode.UserCancelled));

    expect(await billing.purchase(USER)).toEqual({ status: 'cancelled' });
  });

  test('returns the existing purchase of an owned product', async () => {
    answerRequestWith('error', { code: ErrorCode.AlreadyOwned });

    expect(await billing.purchase(USER)).toEqual(EXPECTED_PURCHASE);
  });

  test('rejects on a store failure', async () => {
    answerRequestWith('error', { code: ErrorCode.NetworkError, message: 'No connection' });

    await expect(billing.purchase(USER)).rejects.toThrow('No connection');
  });

  test('removes its listeners', async () => {
    answerRequestWith('update', STORE_PURCHASE);

    await billing.purchase(USER);

    expect(events.eventNames()).toEqual([]);
  });
});

describe('restore', () => {
  test('returns the owned purchase', async () => {
    expect(await billing.restore()).toEqual(EXPECTED_PURCHASE);
  });

  test.each([
    ['no purchase', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['another product', [{ ...STORE_PURCHASE, productId: 'other' }]],
  ])('returns null for %s', async (_description, storePurchases) => {
    Iap.getAvailablePurchases.mockResolvedValue(storePurchases);

    expect(await billing.restore()).toBeNull();
  });

  test('skips the password prompt when the store already lists the purchase', async () => {
    await billing.restore();

    expect(Iap.restorePurchases).not.toHaveBeenCalled();
  });

  test('returns a purchase that the store lists only after synchronizing', async () => {
    Iap.getAvailablePurchases.mockResolvedValueOnce([]);

    expect(await billing.restore()).toEqual(EXPECTED_PURCHASE);
  });

  test('rejects when synchronizing fails', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([]);
    Iap.restorePurchases.mockRejectedValue(createStoreError('ERR_UNEXPECTED'));

    await expect(billing.restore()).rejects.toThrow('ERR_UNEXPECTED');
  });
});

describe('getUnfinishedPurchases', () => {
  test('lists a paid purchase that was not finished', async () => {
    Iap.getPendingTransactionsIOS.mockResolvedValue([STORE_PURCHASE]);

    expect(await billing.getUnfinishedPurchases()).toEqual([EXPECTED_PURCHASE]);
  });

  test('omits a finished purchase', async () => {
    Iap.getPendingTransactionsIOS.mockResolvedValue([]);
    Iap.getAvailablePurchases.mockResolvedValue([
      { ...STORE_PURCHASE, isAcknowledgedAndroid: Platform.OS === 'android' },
    ]);

    expect(await billing.getUnfinishedPurchases()).toEqual([]);
  });
});

test("finishPurchase finishes the store's transaction as non-consumable", async () => {
  await billing.finishPurchase(await billing.restore());

  expect(Iap.finishTransaction).toHaveBeenCalledWith({
    purchase: STORE_PURCHASE,
    isConsumable: false,
  });
});

describe('subscribe', () => {
  test('reports a pending payment once it is approved', () => {
    const onPurchase = jest.fn();
    billing.subscribe(onPurchase);

    events.emit('update', PENDING_PURCHASE);
    events.emit('update', STORE_PURCHASE);

    expect(onPurchase.mock.calls).toEqual([[EXPECTED_PURCHASE]]);
  });

  test('does not repeat the result of purchase', async () => {
    const onPurchase = jest.fn();
    billing.subscribe(onPurchase);
    answerRequestWith('update', STORE_PURCHASE);

    await billing.purchase(USER);

    expect(onPurchase).not.toHaveBeenCalled();
  });
});
