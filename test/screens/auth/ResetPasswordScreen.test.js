import { screen } from '@testing-library/react-native';

import { OFFLINE, refuse } from '../../support/apiStub';
import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { getRequestBodies, submitForm } from '../accountForms';

const EMAIL = 'ana@example.com';
const NEW_PASSWORD_FIELDS = { '6-digit code': '123456', 'New password': 'battery staple' };

async function requestCode(api) {
  const app = await renderApp({
    member: null,
    route: ['ResetPassword', { email: EMAIL }],
    api: { 'POST /auth/password-reset': null, ...api },
  });
  await submitForm(app.user, {}, 'Send code');
  return app;
}

test('the code and a new password sign the member in', async () => {
  const session = { token: 'new-token', user: buildUser() };
  const { api, user } = await requestCode({ 'POST /auth/password-reset/confirm': session });

  await submitForm(user, NEW_PASSWORD_FIELDS, 'Save and sign in');

  await screen.findByRole('heading', { name: 'Shorten' });
  expect(getRequestBodies(api, 'POST /auth/password-reset/confirm')).toEqual([
    { email: EMAIL, code: '123456', password: 'battery staple' },
  ]);
});

test('an expired code says to ask for a new one', async () => {
  const refusal = refuse(422, 'code_expired', { field: 'code' });
  const { user } = await requestCode({ 'POST /auth/password-reset/confirm': refusal });

  await submitForm(user, NEW_PASSWORD_FIELDS, 'Save and sign in');

  expect(await screen.findByText(/Ask for a new one/)).toBeOnTheScreen();
});

test('Send a new code mails the same address', async () => {
  const { api, user } = await requestCode();

  await user.press(await screen.findByRole('button', { name: 'Send a new code' }));

  await screen.findByText('We sent a new code');
  expect(getRequestBodies(api, 'POST /auth/password-reset')).toEqual([
    { email: EMAIL },
    { email: EMAIL },
  ]);
});

test('a refused new code gives the time of the next attempt', async () => {
  const { api, user } = await requestCode();
  api.stub('POST /auth/password-reset', refuse(429, 'rate_limited', { resetAt: Date.now() }));

  await user.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/Try again after \d/)).toBeOnTheScreen();
});

test('Use another e-mail returns to the typed address', async () => {
  const { user } = await requestCode();

  await user.press(await screen.findByRole('button', { name: 'Use another e-mail' }));

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

test('a failed request stays on the address step', async () => {
  await requestCode({ 'POST /auth/password-reset': OFFLINE });

  await screen.findByText('Needs connection');
  expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen();
});
