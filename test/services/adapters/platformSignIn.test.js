import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { render, screen } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';

import { appleSignIn } from '../../../src/services/adapters/appleSignIn';
import { createGoogleSignIn } from '../../../src/services/adapters/googleSignIn';
import { createPlatformSignIn } from '../../../src/services/adapters/platformSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: () => null,
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  GoogleSigninButton: Object.assign(() => null, { Size: { Wide: 1 } }),
  isSuccessResponse: (response) => response.type === 'success',
}));

const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };
const REQUEST = { nonce: 'nonce-1' };

let platformSignIn;

beforeEach(() => {
  jest.resetAllMocks();
  platformSignIn = createPlatformSignIn({
    apple: appleSignIn,
    google: createGoogleSignIn(CLIENT_IDS),
  });
});

describe('getProviders', () => {
  test.each([
    [true, ['apple', 'google']],
    [false, ['google']],
  ])('with Apple availability %s lists %j', async (isAvailable, expected) => {
    Apple.isAvailableAsync.mockResolvedValue(isAvailable);
    GoogleSignin.hasPlayServices.mockResolvedValue(true);

    expect(await platformSignIn.getProviders()).toEqual(expected);
  });

  test('omits Google without Play services', async () => {
    Apple.isAvailableAsync.mockResolvedValue(false);
    GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Play services not available'));

    expect(await platformSignIn.getProviders()).toEqual([]);
  });
});

describe('Apple', () => {
  test('returns the token for the nonce, with the authorization code', async () => {
    Apple.signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token-for-${nonce}`,
      authorizationCode: 'code',
    }));

    expect(await platformSignIn.signIn('apple', REQUEST)).toEqual({
      provider: 'apple',
      idToken: 'token-for-nonce-1',
      nonce: 'nonce-1',
      authorizationCode: 'code',
    });
  });

  test('returns null when cancelled', async () => {
    Apple.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await platformSignIn.signIn('apple', REQUEST)).toBeNull();
  });

  test('rejects on another failure', async () => {
    Apple.signInAsync.mockRejectedValue(new Error('Authorization failed'));

    await expect(platformSignIn.signIn('apple', REQUEST)).rejects.toThrow('Authorization failed');
  });
});

describe('Google', () => {
  test('is configured with the client IDs', () => {
    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
  });

  test('returns the ID token without a nonce', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    expect(await platformSignIn.signIn('google', REQUEST)).toEqual({
      provider: 'google',
      idToken: 'token',
    });
  });

  test("ends Google's own session", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    await platformSignIn.signIn('google', REQUEST);

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('returns null when cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await platformSignIn.signIn('google', REQUEST)).toBeNull();
  });
});

test.each([
  ['apple', Apple.AppleAuthenticationButton],
  ['google', GoogleSigninButton],
])("Button forwards a press of %s's own button", (provider, VendorButton) => {
  const onPress = jest.fn();
  render(<platformSignIn.Button provider={provider} onPress={onPress} />);

  screen.UNSAFE_getByType(VendorButton).props.onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});
