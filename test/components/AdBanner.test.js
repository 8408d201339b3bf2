import { screen } from '@testing-library/react-native';

import { createFakeAds } from '../../dev/fakes/fakeAds';
import { OFFLINE, refuse } from '../support/apiStub';
import { buildLink, buildUser } from '../support/factories';
import { BUY_LABEL, pressButton, renderWithStore, VERIFY_ROUTE } from '../support/purchases';
import { getCurrentRoute, navigateTo, restartApp } from '../support/renderApp';

const AD_TEXT = 'Advertisement';

/** Shortens a link, because the banner is part of the result. */
async function renderResult({ api, ...options } = {}) {
  const link = buildLink();
  const app = await renderWithStore({
    route: 'Shorten',
    settings: { clipboardAuto: false },
    api: { 'POST /links': link, 'GET /links/:id': link, ...api },
    ...options,
  });
  await app.user.paste(await screen.findByLabelText('Long link'), link.longUrl);
  await app.user.press(screen.getByRole('button', { name: 'Shorten' }));
  await screen.findByRole('button', { name: 'Share' });
  return app;
}

test('shows an ad below a new link', async () => {
  await renderResult();

  expect(await screen.findByText(AD_TEXT)).toBeOnTheScreen();
});

test('disappears after a purchase', async () => {
  const { user } = await renderResult();
  await screen.findByText(AD_TEXT);
  await pressButton(user, 'Remove ads');
  await pressButton(user, BUY_LABEL);
  await screen.findByText('Ads removed');

  await navigateTo('Shorten');

  expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
});

test('lets the member report an ad', async () => {
  const { user } = await renderResult();

  await pressButton(user, 'Report ad');

  expect(getCurrentRoute().name).toBe('Support');
});

test.each([
  ['no ad loads', { hasAd: false }],
  ['consent is missing', { canRequestAds: false }],
])('shows nothing when %s', async (_, adsState) => {
  await renderResult({ services: { ads: Object.assign(createFakeAds(), adsState) } });

  expect(screen.queryByText(/Advertisement|Report ad/)).not.toBeOnTheScreen();
});

describe('the ads library is not initialized', () => {
  test.each([
    ['an ad-free member', { member: buildUser({ adFree: true }) }],
    ['a purchase made on another device', { api: { 'GET /me': buildUser({ adFree: true }) } }],
    [
      'a purchase that awaits verification',
      {
        fakeOptions: { unfinishedPurchaseToken: 'fake-unfinished' },
        api: { [VERIFY_ROUTE]: refuse(503, 'store_unavailable') },
      },
    ],
  ])('for %s', async (_, options) => {
    const { services } = await renderResult(options);

    expect(services.ads.isInitialized).toBe(false);
  });

  test('for a buyer who starts the app offline', async () => {
    const { user, services, api } = await renderWithStore();
    await pressButton(user, BUY_LABEL);
    await screen.findByText('Ads removed');
    api.stub('GET /me', OFFLINE);
    const ads = createFakeAds();

    await restartApp({ services: { ...services, ads }, route: 'Settings' });

    await screen.findByText('Ads removed');
    expect(ads.isInitialized).toBe(false);
  });
});
