import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import mobileAds, { AdsConsent, BannerAd } from 'react-native-google-mobile-ads';

import { createAds } from '../../../src/services/adapters/ads';

jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { initialize: jest.fn() };
  return {
    __esModule: true,
    default: () => sdk,
    AdsConsent: {
      gatherConsent: jest.fn(),
      getConsentInfo: jest.fn(),
      showPrivacyOptionsForm: jest.fn(),
    },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: () => null,
    BannerAdSize: { INLINE_ADAPTIVE_BANNER: 'INLINE_ADAPTIVE_BANNER' },
  };
});

let ads;

function renderBanner() {
  render(
    <ads.Banner style={{ marginTop: 12 }}>
      <Text>Report ad</Text>
    </ads.Banner>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 358.5 } } });
  return screen.UNSAFE_getByType(BannerAd).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: true });
  ads = createAds({ bannerUnitId: 'ca-app-pub-1/2' });
});

test('creating the adapter starts nothing', () => {
  expect(AdsConsent.gatherConsent).not.toHaveBeenCalled();
  expect(mobileAds().initialize).not.toHaveBeenCalled();
});

test('initialize resolves to true with consent', async () => {
  expect(await ads.initialize()).toBe(true);
});

test('initialize starts the SDK once', async () => {
  await Promise.all([ads.initialize(), ads.initialize()]);

  expect(mobileAds().initialize).toHaveBeenCalledTimes(1);
});

test('initialize does not start the SDK without consent', async () => {
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: false });

  expect(await ads.initialize()).toBe(false);
  expect(mobileAds().initialize).not.toHaveBeenCalled();
});

test('initialize uses the stored consent when the update fails', async () => {
  AdsConsent.gatherConsent.mockRejectedValue(new Error('Offline'));
  AdsConsent.getConsentInfo.mockResolvedValue({ canRequestAds: true });

  expect(await ads.initialize()).toBe(true);
});

test('initialize can be retried after a failure', async () => {
  mobileAds().initialize.mockRejectedValueOnce(new Error('SDK failure'));
  await ads.initialize().catch(() => {});

  expect(await ads.initialize()).toBe(true);
});

test('Banner requests a non-personalized ad of its own width', () => {
  expect(renderBanner()).toMatchObject({
    unitId: 'ca-app-pub-1/2',
    width: 358,
    requestOptions: { requestNonPersonalizedAdsOnly: true },
  });
});

test('Banner takes no space without an ad', () => {
  renderBanner();

  expect(screen.root).toHaveStyle({ position: 'absolute' });
  expect(screen.queryByText('Report ad')).toBeNull();
});

test('Banner takes its space once an ad has loaded', () => {
  const { onAdLoaded } = renderBanner();

  act(() => onAdLoaded({ width: 358, height: 56 }));

  expect(screen.root).toHaveStyle({ marginTop: 12 });
  expect(screen.getByText('Report ad')).toBeOnTheScreen();
});

test.each([
  ['REQUIRED', true],
  ['NOT_REQUIRED', false],
  ['UNKNOWN', false],
])('isPrivacyOptionsRequired maps %s to %s', async (status, expected) => {
  AdsConsent.getConsentInfo.mockResolvedValue({ privacyOptionsRequirementStatus: status });

  expect(await ads.isPrivacyOptionsRequired()).toBe(expected);
});

test("showPrivacyOptions opens Google's form", async () => {
  await ads.showPrivacyOptions();

  expect(AdsConsent.showPrivacyOptionsForm).toHaveBeenCalled();
});
