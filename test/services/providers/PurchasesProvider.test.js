import { act, screen, waitFor } from '@testing-library/react-native';

import { createPendingBilling } from '../../fakeBilling';
import { NO_REPLY, refuse } from '../../support/apiStub';
import { installFakeTimers } from '../../support/fakeTimers';
import { BUY_LABEL, pressButton, renderWithStore, VERIFY_ROUTE } from '../../support/purchases';

const UNFINISHED_PURCHASE = { unfinishedPurchaseToken: 'fake-unfinished' };
const STORE_OUTAGE = { [VERIFY_ROUTE]: refuse(503, 'store_unavailable') };
const UNVERIFIED_TEXT = /We couldn’t confirm your purchase yet/;

describe('a transaction', () => {
  test('is finished after verification', async () => {
    const { user, services } = await renderWithStore();

    await pressButton(user, BUY_LABEL);

    await waitFor(() => expect(services.billing.isFinished).toBe(true));
  });

  test.each([
    ['has not replied', NO_REPLY, 'Confirming your purchase…'],
    ['cannot reach the store', refuse(503, 'store_unavailable'), UNVERIFIED_TEXT],
    ['refuses it', refuse(422, 'purchase_invalid'), /doesn’t recognize this purchase/],
  ])('stays unfinished while the server %s', async (_, reply, notice) => {
    const { user, services } = await renderWithStore({ api: { [VERIFY_ROUTE]: reply } });

    await pressButton(user, BUY_LABEL);

    await screen.findByText(notice);
    expect(services.billing.isFinished).toBe(false);
  });

  test('is finished when the server reports its refund', async () => {
    const api = { [VERIFY_ROUTE]: refuse(422, 'purchase_refunded') };

    const { services } = await renderWithStore({ fakeOptions: UNFINISHED_PURCHASE, api });

    await waitFor(() => expect(services.billing.isFinished).toBe(true));
  });
});

describe('an unfinished purchase', () => {
  afterEach(() => jest.useRealTimers());

  test('is verified at launch', async () => {
    const { api } = await renderWithStore({ fakeOptions: UNFINISHED_PURCHASE });

    await screen.findByText('Ads removed');

    expect(api.getRequests(VERIFY_ROUTE).map(({ body }) => body)).toEqual([
      { platform: 'ios', productId: 'remove_ads', purchaseToken: 'fake-unfinished' },
    ]);
  });

  test.each([
    ['returning to the foreground', ({ appState }, value) => appState.setActive(value)],
    ['reconnecting', ({ network }, value) => network.setOnline(value)],
  ])('is verified again on %s', async (_, setCondition) => {
    const { services, recoverServer } = await renderWithStore({
      fakeOptions: UNFINISHED_PURCHASE,
      api: STORE_OUTAGE,
    });
    await screen.findByText(UNVERIFIED_TEXT);
    await act(async () => setCondition(services, false));
    recoverServer();

    await act(async () => setCondition(services, true));

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });

  test('is verified again after three minutes', async () => {
    installFakeTimers();
    const { recoverServer } = await renderWithStore({
      fakeOptions: UNFINISHED_PURCHASE,
      api: STORE_OUTAGE,
    });
    await screen.findByText(UNVERIFIED_TEXT);
    recoverServer();

    act(() => jest.advanceTimersByTime(3 * 60 * 1000));

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });
});

test('a pending payment removes the ads once the store approves it', async () => {
  const billing = createPendingBilling();
  const { user } = await renderWithStore({ services: { billing } });
  await pressButton(user, BUY_LABEL);

  await act(async () => billing.approvePendingPurchase());

  expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
});

test('a finished purchase is not taken from another account at launch', async () => {
  const { api, services } = await renderWithStore({
    fakeOptions: { ownedPurchaseToken: 'fake-owned' },
  });

  await waitFor(() => expect(services.ads.isInitialized).toBe(true));

  expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
});
