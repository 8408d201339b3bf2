import { createVariant } from '../../config/variants';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

describe('release variant', () => {
  test.each(Object.keys(RELEASE_ENVIRONMENT))('refuses a missing %s', (name) => {
    expect(() => createVariant({ ...RELEASE_ENVIRONMENT, [name]: '' })).toThrow(
      `${name} is missing`,
    );
  });

  test('lists every missing setting at once', () => {
    expect(() => createVariant({})).toThrow(/API_BASE_URL[^]*GOOGLE_WEB_CLIENT_ID/);
  });

  test.each([
    'http://api.atajo.example',
    'api.atajo.example',
    'https://api.atajo.example/api',
    'https://user:password@api.atajo.example',
  ])('refuses the API address %s', (address) => {
    expect(() => createVariant({ ...RELEASE_ENVIRONMENT, API_BASE_URL: address })).toThrow(
      'API_BASE_URL must look like https://',
    );
  });

  test('refuses an ad unit ID given as an app ID', () => {
    const environment = { ...RELEASE_ENVIRONMENT, ADMOB_IOS_APP_ID: 'ca-app-pub-1/22' };

    expect(() => createVariant(environment)).toThrow('ADMOB_IOS_APP_ID must look like');
  });

  test('uses the default of an empty optional setting', () => {
    const variant = createVariant({ ...RELEASE_ENVIRONMENT, REMOVE_ADS_PRODUCT_ID: '' });

    expect(variant.extra.release.removeAdsProductId).toBe('remove_ads');
  });

  test('drops the trailing slash of the API address', () => {
    const variant = createVariant({ ...RELEASE_ENVIRONMENT, API_BASE_URL: 'https://a.example/' });

    expect(variant.extra.release.apiBaseUrl).toBe('https://a.example');
  });
});

test('the development variant needs no setting', () => {
  expect(createVariant({ APP_VARIANT: 'development' }).identifier).toBe('com.example.atajo.dev');
});
