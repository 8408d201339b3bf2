import { screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, OFFLINE, refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { getRequestBodies, submitForm } from '../accountForms';

const CREDENTIALS = { email: 'ana@example.com', password: 'correct horse' };
const SESSION = { token: 'new-token', user: buildUser() };
const NEW_ACCOUNT_API = {
  'POST /auth/login': refuse(401, 'account_not_found'),
  'POST /auth/signup': { token: 'new-token', user: buildUser({ username: null }) },
  'GET /me': buildUser({ username: null }),
};

function renderSignIn(api, fakeOptions) {
  return renderApp({ member: null, api, fakeOptions });
}

function submitCredentials(user, overrides) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  return submitForm(user, { 'E-mail': email, Password: password }, 'Continue');
}

async function pressProvider(user, name) {
  await user.press(await screen.findByRole('button', { name: `Continue with ${name}` }));
}

describe('with a password', () => {
  test('a member reaches Shorten', async () => {
    const { user } = await renderSignIn({ 'POST /auth/login': SESSION });

    await submitCredentials(user);

    expect(await screen.findByRole('heading', { name: 'Shorten' })).toBeOnTheScreen();
  });

  test('an unknown address signs up in the language of the app', async () => {
    const { api, user } = await renderSignIn(NEW_ACCOUNT_API);

    await submitCredentials(user);

    await screen.findByText('Pick a username');
    expect(getRequestBodies(api, 'POST /auth/signup')).toEqual([{ ...CREDENTIALS, locale: 'en' }]);
  });

  test.each([
    ['wrong_password', 401, 'That password is wrong'],
    ['sign_in_with_apple', 409, 'This e-mail’s account signs in with Apple.'],
    ['account_suspended', 403, /suspended\. Write to help@atajo\.example/],
    ['account_deletion_pending', 403, /To cancel, write to help@atajo\.example/],
  ])('the refusal %s is explained', async (code, status, expectedText) => {
    const refusal = refuse(status, code, { email: 'help@atajo.example' });
    const { user } = await renderSignIn({ 'POST /auth/login': refusal });

    await submitCredentials(user);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [{ email: 'ana' }, 'Enter a valid e-mail address'],
    [{ password: 'short' }, 'Use 8 to 128 characters'],
  ])('%j is refused without a request', async (overrides, expectedText) => {
    const { api, user } = await renderSignIn();

    await submitCredentials(user, overrides);

    await screen.findByText(expectedText);
    expect(api.getRequests('POST /auth/login')).toEqual([]);
  });

  test('a failed call keeps what was typed', async () => {
    const { user } = await renderSignIn({ 'POST /auth/login': OFFLINE });

    await submitCredentials(user);

    await screen.findByText('Needs connection');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  test('the return key sends no second request while one is pending', async () => {
    const { api, user } = await renderSignIn({ 'POST /auth/login': NO_REPLY });
    await submitCredentials(user);

    await user.type(screen.getByLabelText('Password'), '', { submitEditing: true });

    expect(api.getRequests('POST /auth/login')).toHaveLength(1);
  });

  test('Show password reveals the password', async () => {
    const { user } = await renderSignIn();

    await user.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('Forgot password carries the address over', async () => {
    const { user } = await renderSignIn();

    await submitForm(user, { 'E-mail': CREDENTIALS.email }, 'Forgot password?');

    expect(getCurrentRoute()).toEqual({
      name: 'ResetPassword',
      params: { email: CREDENTIALS.email },
    });
  });
});

describe('with a provider', () => {
  test('Apple sign-in sends the credential with a nonce', async () => {
    const { api, user } = await renderSignIn({ 'POST /auth/platform': SESSION });

    await pressProvider(user, 'Apple');

    await screen.findByRole('heading', { name: 'Shorten' });
    expect(getRequestBodies(api, 'POST /auth/platform')).toEqual([
      {
        provider: 'apple',
        idToken: 'fake:dev-member:dev-member@apple.example',
        nonce: expect.stringMatching(/^[\w-]{36}$/),
        authorizationCode: 'fake-code',
        locale: 'en',
      },
    ]);
  });

  test('only the providers of the device are offered', async () => {
    await renderSignIn({}, { signInProviders: ['google'] });

    await screen.findByText('Continue with Google');
    expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
  });

  test('cancelling shows no error', async () => {
    const { services, user } = await renderSignIn();
    services.platformSignIn.outcome = 'cancelled';

    await pressProvider(user, 'Google');

    await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('a failure of the provider suggests e-mail', async () => {
    const { services, user } = await renderSignIn();
    services.platformSignIn.outcome = 'failed';

    await pressProvider(user, 'Google');

    expect(await screen.findByText(/Try again, or use your e-mail/)).toBeOnTheScreen();
  });

  test('an address with a password account is told to use its password', async () => {
    const { user } = await renderSignIn({
      'POST /auth/platform': refuse(409, 'sign_in_with_password'),
    });

    await pressProvider(user, 'Google');

    expect(await screen.findByText(/Sign in with its password/)).toBeOnTheScreen();
  });
});

test('a revoked session is explained', async () => {
  await renderApp({ api: { 'GET /me': refuse(401, 'unauthorized') } });

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('Browse public links opens the public timeline', async () => {
  const { user } = await renderSignIn();

  await user.press(screen.getByRole('button', { name: 'Browse public links' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('GuestExplore'));
});

test.each([
  ['Terms', '/app/terms'],
  ['Privacy Policy', '/app/privacy'],
])('the %s link opens %s', async (name, path) => {
  const { services, user } = await renderSignIn();

  await user.press(screen.getByRole('link', { name }));

  expect(services.browser.openedUrls).toEqual([services.config.apiBaseUrl + path]);
});
