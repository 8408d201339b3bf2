import { act, screen } from '@testing-library/react-native';

import {
  createCancellingBilling,
  createFailingBilling,
  createPendingBilling,
  createSucceedingBilling,
} from '../../fakeBilling';
import { NO_REPLY, refuse } from '../../support/apiStub';
import { BUY_LABEL, pressButton, renderWithStore, VERIFY_ROUTE } from '../../support/purchases';

const RESTORE_LABEL = 'Restore purchase';
const OWNED_PURCHASE = { ownedPurchaseToken: 'fake-owned' };

describe('buying', () => {
  test('removes the ads', async () => {
    const { user } = await renderWithStore();

    await pressButton(user, BUY_LABEL);

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', createCancellingBilling, 'Cancelled. You weren’t charged.'],
    ['pending', createPendingBilling, /Your payment is pending/],
    ['failed', createFailingBilling, /The store couldn’t complete the purchase/],
  ])('explains a %s purchase', async (_, createBilling, expectedText) => {
    const { user } = await renderWithStore({ services: { billing: createBilling() } });

    await pressButton(user, BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['purchase_pending', 409, /Your payment is pending/],
    ['purchase_refunded', 422, /This purchase was refunded/],
    ['purchase_invalid', 422, /The store doesn’t recognize this purchase/],
    ['store_unavailable', 503, /We couldn’t confirm your purchase yet/],
  ])("explains the server's %s", async (code, status, expectedText) => {
    const { user } = await renderWithStore({ api: { [VERIFY_ROUTE]: refuse(status, code) } });

    await pressButton(user, BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is not offered again during verification', async () => {
    const { user } = await renderWithStore({ api: { [VERIFY_ROUTE]: NO_REPLY } });

    await pressButton(user, BUY_LABEL);

    await screen.findByText('Confirming your purchase…');
    expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const { services } = await renderWithStore();

    await act(async () => services.network.setOnline(false));

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  test('is offered once Retry gets the price', async () => {
    const billing = createSucceedingBilling();
    const { product } = billing;
    billing.product = null;
    const { user } = await renderWithStore({ services: { billing } });
    await screen.findByText('Couldn’t get the price from the store.');
    billing.product = product;

    await pressButton(user, 'Retry');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('restoring', () => {
  test('brings the purchase back after a reinstall', async () => {
    const { user } = await renderWithStore({ fakeOptions: OWNED_PURCHASE });

    await pressButton(user, RESTORE_LABEL);

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });

  test('says when the store account owns nothing', async () => {
    const { user } = await renderWithStore();

    await pressButton(user, RESTORE_LABEL);

    expect(await screen.findByText(/No purchase to restore/)).toBeOnTheScreen();
  });

  test('says when the store fails', async () => {
    const restore = () => Promise.reject(new Error('sync failed'));
    const { user } = await renderWithStore({
      services: { billing: { ...createSucceedingBilling(), restore } },
    });

    await pressButton(user, RESTORE_LABEL);

    expect(await screen.findByText(/Couldn’t check your purchases/)).toBeOnTheScreen();
  });

  test('completes with Retry after an outage', async () => {
    const { user, recoverServer } = await renderWithStore({
      fakeOptions: OWNED_PURCHASE,
      api: { [VERIFY_ROUTE]: refuse(503, 'store_unavailable') },
    });
    await pressButton(user, RESTORE_LABEL);
    await screen.findByText(/We couldn’t confirm your purchase yet/);
    recoverServer();

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });
});
